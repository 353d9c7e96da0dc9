import { EPOCH_CHANGED_CODE } from '@spinehound/types';
import { ApiError } from '../http/ApiError';

export interface Cursor {
  epoch: string;
  sequence: number;
}

export function formatCursor({ epoch, sequence }: Cursor): string {
  return `${epoch}.${sequence}`;
}

export function parseCursor(text: string | undefined): Cursor | undefined {
  if (!text) return undefined;
  const [, epoch, sequence] = /^(\w{1,32})\.(\d{1,15})$/.exec(text) ?? [];
  if (!epoch) throw new ApiError(400, 'invalid_request', 'The cursor is malformed.');
  return { epoch, sequence: Number(sequence) };
}

/** A `cursor` beyond `head` also proves a restore, after which nobody started a new epoch. */
export function assertSameEpoch(cursor: Cursor | undefined, head: Cursor): void {
  if (cursor && (cursor.epoch !== head.epoch || cursor.sequence > head.sequence)) {
    const message = 'The database was restored. Resend your rows and pull without a cursor.';
    throw new ApiError(409, EPOCH_CHANGED_CODE, message);
  }
}
