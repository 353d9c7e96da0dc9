import type { RowChange, WritableFields } from '@spinehound/types';

export function createBookChange(bookId: string, fields: WritableFields<'wantedBook'>): RowChange {
  return { entity: 'wantedBook', entityId: bookId, fields };
}
