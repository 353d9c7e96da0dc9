import { findBookErrors, type BookList } from '@spinehound/logic';
import { space } from '@spinehound/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { Screen } from '../../components/Screen';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CorrectionSheet } from './CorrectionSheet';
import type { DraftRow } from './draftRows';
import { ImportPreviewList } from './ImportPreviewList';
import { useImportDraft } from './useImportDraft';
import { useSaveImport } from './useSaveImport';

interface Props {
  bookList: BookList;
  onImported: () => void;
  onBack: () => void;
}

export function ImportPreviewStep({ bookList, onImported, onBack }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('listImport');
  const saveImport = useSaveImport();
  const [correctedRow, setCorrectedRow] = useState<DraftRow | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const draft = useImportDraft(bookList, isSaving);
  const selectedRows = draft.rows.filter((row) => row.isSelected);

  function toggleRow(row: DraftRow): void {
    const errors = findBookErrors(row.entry);
    if (errors.title || errors.author) setCorrectedRow(row);
    else draft.setRowSelected(row.index, !row.isSelected);
  }

  async function addSelectedBooks(): Promise<void> {
    setIsSaving(true);
    if (await saveImport(selectedRows)) onImported();
    else setIsSaving(false);
  }

  return (
    <Screen
      layout="list"
      title={t('preview.title')}
      subtitle={t(`formats.${bookList.format}`)}
      onBack={draft.isModified ? () => setIsConfirmingDiscard(true) : onBack}
      footer={
        <View style={styles.footer}>
          <Button
            label={t('preview.confirm', { count: selectedRows.length })}
            disabled={selectedRows.length === 0}
            loading={isSaving}
            onPress={() => void addSelectedBooks()}
          />
        </View>
      }
    >
      <ImportPreviewList
        rows={draft.rows}
        isEncodingAssumed={bookList.isEncodingAssumed}
        onToggle={toggleRow}
        onCorrect={setCorrectedRow}
      />
      {correctedRow && (
        <CorrectionSheet
          entry={correctedRow.entry}
          onSubmit={(values) => draft.correctRow(correctedRow.index, values)}
          onClose={() => setCorrectedRow(null)}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onBack} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    marginHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
