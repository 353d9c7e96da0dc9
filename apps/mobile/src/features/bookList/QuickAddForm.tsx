import { space, typeScale } from '@spinehound/tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useWindowClass } from '../../responsive/useWindowClass';
import { BookFields } from '../books/BookFields';
import { useAddBookForm } from './useAddBookForm';
import { WantedBookWarnings } from './WantedBookWarnings';

/** The wide window's entry form: Enter adds a book and returns the focus to the title. */
export function QuickAddForm({ onAdded }: { onAdded: () => void }) {
  const { t } = useTranslation('bookList');
  const isWide = useWindowClass() !== 'compact';
  const { form, submitAndClear } = useAddBookForm();

  async function submitBook(): Promise<void> {
    if (await submitAndClear()) onAdded();
  }

  // Rotating a phone to portrait must not hide what was typed.
  if (!isWide && !form.isDirty) return null;
  return (
    <Panel padded role="form" aria-label={t('addBook')} style={styles.panel}>
      <View style={[styles.controls, isWide && styles.inlineControls]}>
        <BookFields form={form} inline={isWide} onSubmit={() => void submitBook()} />
        <Button
          icon={Plus}
          label={t('form.add')}
          onPress={() => void submitBook()}
          style={isWide && styles.inlineButton}
        />
      </View>
      <WantedBookWarnings title={form.title} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: space.xl, marginBottom: space.md },
  controls: { gap: space.md },
  inlineControls: { flexDirection: 'row', alignItems: 'flex-start' },
  // Aligns the button with the inputs, below their labels.
  inlineButton: { marginTop: typeScale.label.lineHeight + space.sm },
});
