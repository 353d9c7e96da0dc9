import { space } from '@spinehound/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { MatchedPhoto } from './useMatchedPhotos';

interface Props {
  photos: readonly MatchedPhoto[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

function usePhotoCaption(photo: MatchedPhoto | undefined): string {
  const { t } = useTranslation(['photoScan', 'scan']);
  if (!photo || photo.status === 'pending') return t('reading');
  if (photo.status === 'failed') return t('notRead');
  if (photo.reads.length === 0) return t('noSpines');
  return t('result', {
    matches: t('matchCount', { count: photo.matches.length }),
    spines: t('scan:spinesRead', { count: photo.reads.length }),
  });
}

export function PagerControls({ photos, currentIndex, onSelect }: Props) {
  const { t } = useTranslation('photoScan');
  const caption = usePhotoCaption(photos[currentIndex]);
  const hasSeveralPhotos = photos.length > 1;
  useAnnouncement(caption);
  return (
    <View style={styles.controls}>
      {hasSeveralPhotos && (
        <IconAction
          variant="filled"
          icon={ChevronLeft}
          label={t('previous')}
          disabled={currentIndex === 0}
          onPress={() => onSelect(currentIndex - 1)}
        />
      )}
      <View role="status" style={styles.caption}>
        {hasSeveralPhotos && (
          <AppText variant="strong" centered>
            {t('position', { number: currentIndex + 1, photoCount: photos.length })}
          </AppText>
        )}
        <AppText variant="small" color="muted" centered>
          {caption}
        </AppText>
      </View>
      {hasSeveralPhotos && (
        <IconAction
          variant="filled"
          icon={ChevronRight}
          label={t('next')}
          disabled={currentIndex === photos.length - 1}
          onPress={() => onSelect(currentIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  caption: { flex: 1, gap: space.xxs },
});
