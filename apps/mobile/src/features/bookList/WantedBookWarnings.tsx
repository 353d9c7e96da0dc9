import { findDuplicates, findTitleIssue } from '@spinehound/logic';
import { MAX_TITLE_LENGTH } from '@spinehound/types';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useWantedBooks } from '../../session/useRows';
import { OwnedWarning } from '../books/OwnedWarning';

/** Every title is too short while its first letters are typed. */
const TITLE_ISSUE_DEBOUNCE_MS = 600;

interface Props {
  title: string;
  editedBookId?: string;
}

function ListedWarning({ title, editedBookId }: Props) {
  const { t } = useTranslation('bookList');
  const books = useWantedBooks();
  const deferredTitle = useDeferredValue(title);
  const [duplicate] = useMemo(
    () => findDuplicates(deferredTitle, books, editedBookId),
    [deferredTitle, books, editedBookId],
  );
  if (!duplicate) return null;

  const { author } = duplicate;
  const detail = author ? t('warnings.listedBook', { title: duplicate.title, author }) : undefined;
  return <Notice tone="warning" message={t('warnings.listed')} detail={detail} />;
}

function TitleIssueNotice({ title }: { title: string }) {
  const { t } = useTranslation('bookList');
  const [debouncedTitle, setDebouncedTitle] = useState(title);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTitle(title), TITLE_ISSUE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [title]);
  if (title === '' || debouncedTitle === '') return null;

  const issue = findTitleIssue(title);
  if (!issue || issue !== findTitleIssue(debouncedTitle)) return null;
  return <Notice message={t(`warnings.${issue}.message`)} detail={t(`warnings.${issue}.detail`)} />;
}

/** None of these warnings blocks saving. */
export function WantedBookWarnings({ title, editedBookId }: Props) {
  return (
    <>
      <OwnedWarning title={title} />
      <ListedWarning title={title} editedBookId={editedBookId} />
      <TitleIssueNotice title={title.trim().slice(0, MAX_TITLE_LENGTH)} />
    </>
  );
}
