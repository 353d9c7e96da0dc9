import {
  isStorableText,
  writableFieldSchemas,
  type EntityName,
  type Fields,
  type RejectionCode,
} from '@spinehound/types';

export type ParsedFields = { fields: Fields } | { code: RejectionCode };

/** Validates and normalizes the fields that a client writes. Undefined values are dropped. */
export function parseFields(entity: EntityName, input: Partial<Fields>): ParsedFields {
  // The server derives these two, whatever a client sends.
  const { normTitle, updatedAt, ...writtenFields } = input;
  const result = writableFieldSchemas[entity].safeParse(writtenFields);
  if (!result.success) {
    const hasInvalidText = Object.values(writtenFields).some(
      (value) => typeof value === 'string' && !isStorableText(value),
    );
    return { code: hasInvalidText ? 'invalid_text' : 'invalid_edit' };
  }
  const fields: Fields = {};
  for (const [field, value] of Object.entries<Fields[string] | undefined>(result.data)) {
    if (value !== undefined) fields[field] = value;
  }
  return { fields };
}
