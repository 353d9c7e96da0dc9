import { radius, space } from '@spinehound/tokens';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { PhotoFailure } from './PhotoBatch';

export function RetryCard({ failure, onRetry }: { failure: PhotoFailure; onRetry: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('photoScan');
  return (
    <Touchable onPress={onRetry} style={styles.card}>
      <Icon glyph={RotateCw} size={28} color="accent" />
      <AppText variant="strong" color="accent" centered>
        {t('retry')}
      </AppText>
      <AppText variant="small" color="muted" centered>
        {t(`failures.${failure}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.medium,
    backgroundColor: colors.surface,
  },
}));
