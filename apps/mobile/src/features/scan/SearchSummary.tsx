import { space } from '@spinehound/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { floatingSurface } from './floatingSurface';
import type { ScanDisplayStore } from './scanDisplay';
import { useBookCounts } from './useBookCounts';
import { useOpenBookList } from './useOpenBookList';

/** Names the paused books too, so that nobody takes a paused book for an absent one. */
export function SearchSummary({ displayStore }: { displayStore: ScanDisplayStore }) {
  const { t } = useTranslation('scan');
  const readCount = useStore(displayStore, (display) => display?.readCount);
  const counts = useBookCounts();
  const openBookList = useOpenBookList();
  return (
    <Touchable
      accessibilityHint={t('openBookList')}
      onPress={openBookList}
      style={[floatingSurface, styles.summary]}
    >
      <View style={styles.text}>
        <AppText variant="strong">
          {t(counts.pausedCount > 0 ? 'searchingWithPaused' : 'searching', counts)}
        </AppText>
        {readCount !== undefined && (
          <AppText variant="mono" color="muted">
            {t('spinesRead', { count: readCount })}
          </AppText>
        )}
      </View>
      <Icon glyph={ChevronRight} size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    maxWidth: '100%',
    padding: space.sm,
    paddingStart: space.md,
  },
  text: { flexShrink: 1 },
});
