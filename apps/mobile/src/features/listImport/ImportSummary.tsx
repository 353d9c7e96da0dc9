import { space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import type { DraftRow } from './draftRows';

export function ImportSummary({ rows }: { rows: DraftRow[] }) {
  const { t } = useTranslation('listImport');
  const selectedCount = rows.filter((row) => row.isSelected).length;
  const activeCount = rows.filter((row) => row.isActive).length;
  const pausedCount = selectedCount - activeCount;
  const skippedCount = rows.length - selectedCount;
  return (
    <Panel padded role="status">
      <AppText variant="subheading">{t('preview.added', { count: selectedCount })}</AppText>
      <View style={styles.counts}>
        {selectedCount > 0 && (
          <Tag color="accent" label={t('preview.searched', { count: activeCount })} />
        )}
        {pausedCount > 0 && <Tag label={t('preview.paused', { count: pausedCount })} />}
        {skippedCount > 0 && <Tag label={t('preview.skipped', { count: skippedCount })} />}
      </View>
      <AppText variant="small" color="muted">
        {t('preview.hint')}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
