import { getNextShelfPosition, type ShelfLocation } from '@spinehound/logic';
import type { Library, RowChange } from '@spinehound/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useLibraries, useShelves } from '../../../session/useRows';
import { useSession } from '../../../session/useSession';
import { useNameField } from '../useNameField';

export type NewShelfForm = ReturnType<typeof useNewShelfForm>;

/** The state of the form in which `ShelfPicker` creates a shelf, and its library if that is new. */
export function useNewShelfForm() {
  const { t } = useTranslation('libraries');
  const { createId } = useSession();
  const saveChanges = useSaveChanges();
  const shelves = useShelves();
  // With no library there is nothing to pick, so the form starts open and filled in.
  const [isFirstLibrary] = useState(useLibraries().length === 0);
  const [parent, setParent] = useState<Library | 'new' | null>(isFirstLibrary ? 'new' : null);
  const libraryField = useNameField(isFirstLibrary ? t('picker.firstLibraryName') : '');
  const shelfField = useNameField(isFirstLibrary ? t('picker.firstShelfName') : '');

  /** Returns null when a name is invalid or the save fails. */
  async function saveShelf(): Promise<ShelfLocation | null> {
    const library = parent === 'new' ? null : parent;
    const libraryName = library?.name ?? libraryField.validateName();
    const shelfName = shelfField.validateName();
    if (!libraryName || !shelfName) return null;

    const libraryId = library?.id ?? createId();
    const shelfId = createId();
    const position = getNextShelfPosition(shelves, libraryId);
    const changes: RowChange[] = library
      ? []
      : [{ entity: 'library', entityId: libraryId, fields: { name: libraryName } }];
    changes.push({
      entity: 'shelf',
      entityId: shelfId,
      fields: { libraryId, name: shelfName, position },
    });
    return (await saveChanges(changes)) ? { libraryId, libraryName, shelfId, shelfName } : null;
  }

  function closeForm(): void {
    setParent(null);
    libraryField.resetField();
    shelfField.resetField();
  }

  return {
    /** The library of the new shelf, or null while the form is closed. */
    parent,
    setParent,
    libraryField,
    shelfField,
    isDirty: parent !== null && (libraryField.isDirty || shelfField.isDirty),
    saveShelf,
    closeForm,
  };
}
