import { expect, it, vi } from 'vitest';
import {
  applyPendingActivation,
  savePendingActivation,
} from '../../src/features/billing/pendingActivation';

const PAUSED_BOOK = { id: 'middlemarch', active: false };

/** Returns a session that has started to buy `t25` for `PAUSED_BOOK`. */
async function createSession({ tier = 't25', activeCount = 10, wantedBooks = [PAUSED_BOOK] } = {}) {
  const values = new Map<string, string>();
  const capacity = { tier, capacity: 25, activeBookIds: { size: activeCount } };
  const session = {
    readValue: async (key) => values.get(key) ?? null,
    writeValue: async (key, value) => void values.set(key, value),
    saveChanges: vi.fn(),
    state: { getState: () => ({ capacity, wantedBooks }) },
  };
  await savePendingActivation(session, { wantedBookId: PAUSED_BOOK.id, tier: 't25' });
  return session;
}

it('activates the book only once', async () => {
  const session = await createSession();
  await applyPendingActivation(session);
  await applyPendingActivation(session);
  expect(session.saveChanges).toHaveBeenCalledExactlyOnceWith([
    { entity: 'wantedBook', entityId: PAUSED_BOOK.id, fields: { active: true } },
  ]);
});

it.each([
  ['before the account has the purchased tier', { tier: 't10' }],
  ['when other books have filled the new capacity', { activeCount: 25 }],
  ['when the book has been deleted', { wantedBooks: [] }],
])('activates nothing %s', async (_name, state) => {
  const session = await createSession(state);
  await applyPendingActivation(session);
  expect(session.saveChanges).not.toHaveBeenCalled();
});
