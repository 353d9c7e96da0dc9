import type { ColorRole } from '@spinehound/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '../theme/usePalette';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorRole;
}

export function Icon({ glyph: GlyphComponent, size = 20, color = 'text' }: Props) {
  const colors = usePalette();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}
