import { space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledInput } from '../../components/LabeledInput';
import { useBookErrorMessage } from './useBookErrorMessage';
import type { BookForm } from './useBookForm';

interface Props {
  form: BookForm;
  onSubmit: () => void;
  autoFocus?: boolean;
  /** Lays the fields side by side, and submits on Enter in either one. */
  inline?: boolean;
}

export function BookFields({ form, onSubmit, autoFocus, inline }: Props) {
  const { t } = useTranslation('bookList');
  const { title, author, setTitle, setAuthor, titleInputRef, authorInputRef } = form;
  const titleError = useBookErrorMessage(form.titleError);
  const authorError = useBookErrorMessage(form.authorError);
  return (
    <View style={[styles.fields, inline && styles.inlineFields]}>
      <View style={inline && styles.inlineTitle}>
        <LabeledInput
          ref={titleInputRef}
          label={t('form.title')}
          value={title}
          onChangeText={setTitle}
          error={titleError}
          autoFocus={autoFocus}
          {...BOOK_INPUT_PROPS}
          enterKeyHint={inline ? 'done' : 'next'}
          onSubmitEditing={inline ? onSubmit : () => authorInputRef.current?.focus()}
        />
      </View>
      <View style={inline && styles.inlineAuthor}>
        <LabeledInput
          ref={authorInputRef}
          label={t('form.author')}
          value={author}
          onChangeText={setAuthor}
          error={authorError}
          {...BOOK_INPUT_PROPS}
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      </View>
    </View>
  );
}

const BOOK_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  submitBehavior: 'submit',
  // react-native-web does not implement `submitBehavior`.
  blurOnSubmit: false,
} as const;

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  inlineFields: { flex: 1, flexDirection: 'row', gap: space.md },
  inlineTitle: { flex: 3 },
  inlineAuthor: { flex: 2 },
});
