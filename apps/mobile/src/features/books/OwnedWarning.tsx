import { findOwnedLocations } from '@spinehound/logic';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useInventory } from './useInventory';

const MAX_NAMED_LOCATIONS = 3;

/** Names the shelves that already hold `title`. Renders nothing when there are none. */
export function OwnedWarning({ title, editedBookId }: { title: string; editedBookId?: string }) {
  const { t } = useTranslation('bookList');
  const inventory = useInventory();
  const deferredTitle = useDeferredValue(title);
  const locations = useMemo(
    () => findOwnedLocations(deferredTitle, inventory, editedBookId),
    [deferredTitle, inventory, editedBookId],
  );
  if (locations.length === 0) return null;

  const labels: string[] = locations
    .slice(0, MAX_NAMED_LOCATIONS)
    .map(({ libraryName, shelfName }) => t('warnings.location', { libraryName, shelfName }));
  const omittedCount = locations.length - labels.length;
  if (omittedCount > 0) labels.push(t('warnings.moreLocations', { count: omittedCount }));
  return <Notice tone="warning" message={t('warnings.owned', { locations: labels.join(', ') })} />;
}
