import { space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCapacity } from '../../session/useCapacity';
import { SyncStatus } from '../sync/SyncStatus';

/** The header's second line: "Searching X of Y" and the sync status. */
export function BookListStatus() {
  const { t } = useTranslation('bookList');
  const { capacity, activeBookIds } = useCapacity();
  const activeCount = activeBookIds.size;
  return (
    <View style={styles.status}>
      <AppText aria-live="polite" variant="strong" color="accent" style={styles.count}>
        {capacity === Infinity
          ? t('searchingUnlimited', { activeCount })
          : t('searching', { activeCount, capacity })}
      </AppText>
      <SyncStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    marginTop: -space.md,
    paddingHorizontal: space.xl,
  },
  count: { flexShrink: 0, maxWidth: '60%' },
});
