import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import type { BookFilter } from './filterBooks';

interface Props {
  filter: BookFilter;
  hasQuery: boolean;
  onAddQuery: () => void;
  onClearFilter: () => void;
}

export function NoMatchingBooks({ filter, hasQuery, onAddQuery, onClearFilter }: Props) {
  const { t } = useTranslation('bookList');
  const cause = hasQuery && filter !== 'all' ? 'filteredQuery' : filter;
  return (
    <MessagePanel
      icon={SearchX}
      tone="muted"
      title={t(`noResults.${cause}.title`)}
      message={t(`noResults.${cause}.message`)}
    >
      {filter === 'all' ? (
        <Button icon={Plus} label={t('noResults.addQuery')} onPress={onAddQuery} />
      ) : (
        <Button variant="secondary" label={t('noResults.showAll')} onPress={onClearFilter} />
      )}
    </MessagePanel>
  );
}
