import type { RowChange } from '@spinehound/types';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/FormSheet';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { NameInput } from '../NameInput';
import { useNameField } from '../useNameField';

interface Props {
  entity: 'library' | 'shelf';
  title: string;
  submitLabel: string;
  initialName?: string;
  createChange: (name: string) => RowChange;
  onSaved?: (row: { id: string; name: string }) => void;
  onClose: () => void;
}

/** Creates or renames a library or a shelf. */
export function NameSheet({
  entity,
  title,
  submitLabel,
  initialName,
  createChange,
  onSaved,
  onClose,
}: Props) {
  const saveChanges = useSaveChanges();
  const field = useNameField(initialName);
  const save = usePendingAction(async () => {
    const name = field.validateName();
    if (!name) return;
    // Saving an unchanged name would overwrite another device's rename.
    if (!field.isDirty) return onClose();
    const change = createChange(name);
    if (!(await saveChanges([change]))) return;
    onClose();
    onSaved?.({ id: change.entityId, name });
  });

  return (
    <FormSheet title={title} isDirty={field.isDirty} onClose={onClose}>
      <NameInput entity={entity} field={field} autoFocus onSubmitEditing={save.run} />
      <Button label={submitLabel} loading={save.isPending} onPress={save.run} />
    </FormSheet>
  );
}
