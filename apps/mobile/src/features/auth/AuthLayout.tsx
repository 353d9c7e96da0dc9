import { radius, space } from '@spinehound/tokens';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWindowClass } from '../../responsive/useWindowClass';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ProductPitch } from './ProductPitch';

interface Props {
  title: string;
  /** Absent on the first screen, where a narrow window shows the pitch in place of a header. */
  onBack?: () => void;
}

/**
 * Lays out a signed-out form, beside the pitch on a wide window. `children` keep their position in
 * the tree at every width, so that rotating a tablet does not clear the form.
 */
export function AuthLayout({ title, onBack, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const isWide = useWindowClass() === 'expanded';
  const showsPitch = isWide || !onBack;
  return (
    <Screen
      layout={isWide ? 'scroll' : 'form'}
      title={showsPitch ? undefined : title}
      onBack={onBack}
    >
      <View style={isWide ? styles.twoColumns : styles.stack}>
        {showsPitch && (
          <View style={isWide ? styles.pitchColumn : styles.pitchHeader}>
            <ProductPitch />
          </View>
        )}
        <View style={isWide && styles.formCard}>
          {isWide && <ScreenHeader title={title} onBack={onBack} />}
          <View style={[styles.stack, isWide && styles.cardContent]}>{children}</View>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: space.lg },
  twoColumns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2 * space.xl,
    paddingTop: space.xl,
  },
  pitchColumn: { flex: 1 },
  pitchHeader: { paddingTop: space.md },
  formCard: { width: 370, borderWidth: 1, borderColor: colors.border, borderRadius: radius.large },
  cardContent: { padding: space.xl, paddingTop: space.xs },
}));
