import { space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Tag } from '../../components/Tag';
import type { MatchedPhoto } from './useMatchedPhotos';

/** Returns the interpolation values that list the photos for which `predicate` holds. */
function listPhotos(photos: readonly MatchedPhoto[], predicate: (photo: MatchedPhoto) => boolean) {
  const numbers = photos.flatMap((photo, index) => (predicate(photo) ? [index + 1] : []));
  return { count: numbers.length, numbers: numbers.join(', ') };
}

/** Shows the progress of a scan, and then which of its photos to look at. */
export function BatchStatus({ photos }: { photos: readonly MatchedPhoto[] }) {
  const { t } = useTranslation('photoScan');
  const photoCount = photos.length;
  const finishedCount = photos.filter(({ status }) => status !== 'pending').length;

  if (finishedCount < photoCount) {
    return (
      <View style={styles.status}>
        <View style={styles.meter}>
          <ProgressMeter label={t('progress')} fraction={finishedCount / photoCount} />
        </View>
        <AppText variant="mono" color="muted">
          {t('progressCount', { finishedCount, photoCount })}
        </AppText>
      </View>
    );
  }
  if (photoCount === 1) return null;

  const matched = listPhotos(photos, ({ matches }) => matches.length > 0);
  const failed = listPhotos(photos, ({ status }) => status === 'failed');
  return (
    <View style={styles.status}>
      {failed.count < photoCount && (
        <Tag color={matched.count > 0 ? 'match' : 'muted'} label={t('matchedPhotos', matched)} />
      )}
      {failed.count > 0 && <Tag color="danger" label={t('failedPhotos', failed)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 24,
  },
  meter: { flex: 1 },
});
