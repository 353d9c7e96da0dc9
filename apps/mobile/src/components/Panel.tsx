import { radius, space } from '@spinehound/tokens';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

interface Props extends ViewProps {
  /** Leave this off when the children are rows, which pad themselves. */
  padded?: boolean;
}

export function Panel({ padded, style, ...props }: Props) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, padded && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.medium,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { gap: space.md, padding: space.lg },
}));
