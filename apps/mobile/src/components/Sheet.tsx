import { radius, size, space } from '@spinehound/tokens';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowClass } from '../responsive/useWindowClass';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { ToastStack } from './toast/ToastStack';
import { useEntranceAnimation } from './useEntranceAnimation';

interface Props {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, Android's Back and Escape. */
  onClose: () => void;
}

/** A bottom sheet on phones and a dialog on wider windows. It is open while it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowClass() !== 'compact';
  const entrance = useEntranceAnimation(isDialog ? 12 : 120);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isDialog && styles.dialogBackdrop, { paddingTop: insets.top }]}
      >
        {/* Not a Pressable, which would take the dialog's initial focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isDialog ? styles.dialog : { paddingBottom: insets.bottom },
            entrance,
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
            </View>
            <IconAction label={t('close')} icon={X} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastStack isOverSheet />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  dialogBackdrop: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    marginTop: space.xxl,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dialog: {
    width: size.dialog,
    marginBottom: space.xxl,
    borderWidth: 1,
    borderRadius: radius.large,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.md,
    paddingStart: space.xl,
  },
  titles: { flex: 1, gap: space.xxs, paddingTop: space.sm },
  content: { gap: space.md, padding: space.xl, paddingTop: space.xs },
}));
