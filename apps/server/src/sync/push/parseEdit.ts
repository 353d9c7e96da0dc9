import { parseFields } from '@spinehound/logic';
import { editSchema, idSchema, type Edit, type RejectionCode } from '@spinehound/types';

type EditContent = { edit: Edit } | { code: RejectionCode };

/** `editId` is the normalized `sentId`, or undefined if that is no UUID. */
export type ParsedEdit = { sentId: string; editId: string | undefined } & EditContent;

function parseContent(input: unknown): EditContent {
  const { data: edit } = editSchema.safeParse(input);
  if (!edit) return { code: 'invalid_edit' };
  const parsedFields = parseFields(edit.entity, edit.fields);
  return 'code' in parsedFields ? parsedFields : { edit: { ...edit, ...parsedFields } };
}

export function parseEdit(input: { id: string }): ParsedEdit {
  return { sentId: input.id, editId: idSchema.safeParse(input.id).data, ...parseContent(input) };
}
