import { parseFields } from '@spinehound/logic';
import { editSchema, type Edit, type RejectionCode } from '@spinehound/types';

export function parseEdit(input: unknown): { edit: Edit } | { code: RejectionCode } {
  const { data: edit } = editSchema.safeParse(input);
  if (!edit) return { code: 'invalid_edit' };
  const parsedFields = parseFields(edit.entity, edit.fields);
  return 'code' in parsedFields ? parsedFields : { edit: { ...edit, ...parsedFields } };
}
