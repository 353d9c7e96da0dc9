import { radius, size, space } from '@spinehound/tokens';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconAction } from '../IconAction';
import { useAnnouncement } from '../useAnnouncement';
import { useEntranceAnimation } from '../useEntranceAnimation';
import { dismissToast, type QueuedToast } from './toastQueue';

export function ToastMessage({ toast }: { toast: QueuedToast }) {
  const { id, message, tone = 'neutral', action } = toast;
  const styles = useStyles();
  const { t } = useTranslation();
  const entrance = useEntranceAnimation(space.md);
  useAnnouncement(message);

  function runAction() {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, entrance]}>
      {tone !== 'neutral' && <Icon glyph={TriangleAlert} size={18} color={tone} />}
      <AppText numberOfLines={6} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" label={action.label} onPress={runAction} />}
      <IconAction label={t('dismiss')} icon={X} onPress={() => dismissToast(id)} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.large,
    backgroundColor: colors.fill,
    boxShadow: `0 8px 24px -12px ${colors.scrim}`,
  },
  message: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.md },
}));
