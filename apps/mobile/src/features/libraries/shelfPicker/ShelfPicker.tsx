import { type ShelfLocation, sortLibraries } from '@spinehound/logic';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useLibraries } from '../../../session/useRows';
import { NewShelfFields } from './NewShelfFields';
import { ShelfOptions } from './ShelfOptions';
import type { NewShelfForm } from './useNewShelfForm';

interface Props {
  form: NewShelfForm;
  createLabel: string;
  currentShelfId?: string;
  onSelect: (location: ShelfLocation) => void | Promise<void>;
}

/** The content of a sheet that picks a shelf of any library, or creates one. */
export function ShelfPicker({ form, createLabel, currentShelfId, onSelect }: Props) {
  const { t } = useTranslation(['libraries', 'common']);
  const libraries = sortLibraries(useLibraries());
  const selection = usePendingAction(async (location: ShelfLocation) => onSelect(location));
  const creation = usePendingAction(async () => {
    const location = await form.saveShelf();
    if (!location) return;
    await onSelect(location);
    form.closeForm();
  });

  if (form.parent) {
    return (
      <>
        <NewShelfFields form={form} parent={form.parent} onSubmit={creation.run} />
        <Button label={createLabel} loading={creation.isPending} onPress={creation.run} />
        {libraries.length > 0 && (
          <Button
            variant="secondary"
            label={t('common:back')}
            onPress={() => form.setParent(null)}
          />
        )}
      </>
    );
  }

  return (
    <>
      {libraries.map((library) => (
        <ShelfOptions
          key={library.id}
          library={library}
          currentShelfId={currentShelfId}
          onSelect={selection.run}
          onNewShelf={() => form.setParent(library)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('library.new')}
        onPress={() => form.setParent('new')}
      />
    </>
  );
}
