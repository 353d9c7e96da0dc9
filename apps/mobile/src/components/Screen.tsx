import { size, space } from '@spinehound/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScreenPadding } from './useScreenPadding';

interface Props extends Partial<ScreenHeaderProps> {
  /** `scroll` and `form` scroll and pad their children; `list` leaves both to a FlashList. */
  layout?: 'scroll' | 'form' | 'list';
  /** Stays below the content, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  layout = 'scroll',
  title,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const padding = useScreenPadding();
  const column = [styles.column, layout === 'form' && styles.formColumn];
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.fill, padding]}>
        {title !== undefined && (
          <View style={column}>
            <ScreenHeader title={title} {...headerProps} />
          </View>
        )}
        {layout === 'list' ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <ScreenFooter style={column}>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.content },
  formColumn: { maxWidth: size.form },
  scrollContent: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
}));
