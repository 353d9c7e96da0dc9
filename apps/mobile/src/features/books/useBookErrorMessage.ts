import type { BookError } from '@spinehound/logic';
import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@spinehound/types';
import { useTranslation } from 'react-i18next';

export function useBookErrorMessage(error: BookError | undefined): string | undefined {
  const { t } = useTranslation('bookList');
  const maxLength = error === 'authorTooLong' ? MAX_AUTHOR_LENGTH : MAX_TITLE_LENGTH;
  return error && t(`form.errors.${error}`, { maxLength });
}
