import type { BookValues, ListEntry } from '@spinehound/logic';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { BookFields } from '../books/BookFields';
import { useBookForm } from '../books/useBookForm';

interface Props {
  entry: ListEntry;
  onSubmit: (values: BookValues) => void;
  onClose: () => void;
}

export function CorrectionSheet({ entry, onSubmit, onClose }: Props) {
  const { t } = useTranslation('listImport');
  const form = useBookForm(entry);
  const { unsplitText } = entry;

  function setFields(title: string, author: string): void {
    form.setTitle(title);
    form.setAuthor(author);
  }

  function submitValues(): void {
    const values = form.validateValues();
    if (!values) return;
    if (form.isDirty) onSubmit(values);
    onClose();
  }

  return (
    <FormSheet title={t('correction.title')} isDirty={form.isDirty} onClose={onClose}>
      <BookFields form={form} onSubmit={submitValues} />
      {form.author !== '' && (
        <Panel>
          {unsplitText !== undefined && (
            <PanelRow
              icon={Merge}
              title={t('correction.joinLine')}
              subtitle={unsplitText}
              onPress={() => setFields(unsplitText, '')}
            />
          )}
          <PanelRow
            icon={ArrowUpDown}
            title={t('correction.swap')}
            onPress={() => setFields(form.author, form.title)}
          />
        </Panel>
      )}
      <Button label={t('correction.done')} onPress={submitValues} />
    </FormSheet>
  );
}
