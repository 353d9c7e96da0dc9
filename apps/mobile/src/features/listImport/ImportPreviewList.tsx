import { FlashList } from '@shopify/flash-list';
import { space } from '@spinehound/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FilterChip } from '../../components/FilterChip';
import { LIST_PROPS } from '../../components/listProps';
import { Notice } from '../../components/Notice';
import type { DraftRow } from './draftRows';
import { ImportPreviewRow } from './ImportPreviewRow';
import { ImportSummary } from './ImportSummary';

const TABS = ['new', 'skipped'] as const;

interface Props {
  rows: DraftRow[];
  isEncodingAssumed?: boolean;
  onToggle: (row: DraftRow) => void;
  onCorrect: (row: DraftRow) => void;
}

export function ImportPreviewList({ rows, isEncodingAssumed, onToggle, onCorrect }: Props) {
  const { t } = useTranslation('listImport');
  const rowsByTab = {
    new: rows.filter(({ entry }) => !entry.skipReason),
    skipped: rows.filter(({ entry }) => entry.skipReason),
  };
  const [selectedTab, setSelectedTab] = useState<keyof typeof rowsByTab>(
    rowsByTab.new.length > 0 ? 'new' : 'skipped',
  );

  const header = (
    <View style={styles.header}>
      {isEncodingAssumed && (
        <Notice
          tone="warning"
          message={t('preview.encodingAssumed')}
          detail={t('preview.encodingAssumedDetail')}
        />
      )}
      <ImportSummary rows={rows} />
      <View role="radiogroup" aria-label={t('preview.tabs.label')} style={styles.tabs}>
        {TABS.map((tab) => (
          <FilterChip
            key={tab}
            label={t(`preview.tabs.${tab}`)}
            count={rowsByTab[tab].length}
            selected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <FlashList
      {...LIST_PROPS}
      data={rowsByTab[selectedTab]}
      renderItem={({ item }) => (
        <ImportPreviewRow row={item} onToggle={onToggle} onCorrect={onCorrect} />
      )}
      keyExtractor={(row) => String(row.index)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText color="muted" centered style={styles.emptyTab}>
          {t(`preview.emptyTab.${selectedTab}`)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.xl },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  emptyTab: { padding: space.xxl },
});
