import type { Session } from '@spinehound/sync';
import { compareTiers, paidTierSchema } from '@spinehound/types';
import { z } from 'zod';
import { createBookChange } from '../books/createBookChange';
import { getFreeCapacity } from '../capacity/getFreeCapacity';

const STORAGE_KEY = 'pendingActivation.v1';

const activationSchema = z.object({ wantedBookId: z.string(), tier: paidTierSchema }).nullable();

/** The book to activate when the account reaches `tier`, or null for none. */
type PendingActivation = z.infer<typeof activationSchema>;

/** Stored on the device, because a purchase can complete after the sheet or the app has closed. */
export function savePendingActivation(
  session: Session,
  activation: PendingActivation,
): Promise<void> {
  return session.writeValue(STORAGE_KEY, JSON.stringify(activation));
}

/** Activates the stored book, once, if the account has the purchased tier. */
export async function applyPendingActivation(session: Session): Promise<void> {
  const storedValue = await session.readValue(STORAGE_KEY);
  const activation = activationSchema.parse(JSON.parse(storedValue ?? 'null'));
  const { capacity, wantedBooks } = session.state.getState();
  if (!activation || compareTiers(capacity.tier, activation.tier) < 0) return;

  const book = wantedBooks.find(({ id }) => id === activation.wantedBookId);
  if (book && !book.active && getFreeCapacity(capacity) > 0) {
    await session.saveChanges([createBookChange(book.id, { active: true })]);
  }
  await savePendingActivation(session, null);
}
