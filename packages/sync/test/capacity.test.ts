import { formatStamp, incrementStamp, RENEWAL_GRACE_MS } from '@spinehound/logic';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addBook } from '../../../test/support/syncClient';
import { launchSignedInApp } from './launchSignedInApp';

const EXPIRY_MS = Date.UTC(2027, 1, 1);

beforeEach(() => void vi.useFakeTimers({ now: Date.UTC(2027, 0, 1) }));
afterEach(() => void vi.useRealTimers());

async function launchWithFourActiveBooks(accountOverrides?: object) {
  const context = await launchSignedInApp(accountOverrides);
  for (const title of 'ABCD') {
    await addBook(context.app, title, { active: true });
    vi.advanceTimersByTime(1);
  }
  await context.app.session.flush();
  return context;
}

function joinActiveTitlesAt(app, timeMs: number): string {
  vi.advanceTimersByTime(timeMs - Date.now());
  return app.state.capacity.activeBooks.map((book) => book.title).join('');
}

test('the newest book stops being searched at the moment its bonus expires', async () => {
  const bonus = {
    id: crypto.randomUUID(),
    grantedAt: formatStamp(0),
    expiresAt: formatStamp(EXPIRY_MS),
  };
  const { app } = await launchWithFourActiveBooks({ bonuses: [bonus] });
  expect(joinActiveTitlesAt(app, EXPIRY_MS - 1)).toBe('ABCD');
  expect(joinActiveTitlesAt(app, EXPIRY_MS)).toBe('ABC');
});

test('offline, a renewing tier lapses at the end of the grace period', async () => {
  const tier = { tier: 't10', tierExpiresAt: formatStamp(EXPIRY_MS), tierAutoRenews: true };
  const { app } = await launchWithFourActiveBooks(tier);
  expect(joinActiveTitlesAt(app, EXPIRY_MS + RENEWAL_GRACE_MS - 1)).toBe('ABCD');
  expect(joinActiveTitlesAt(app, EXPIRY_MS + RENEWAL_GRACE_MS)).toBe('ABC');
});

test('the device derives a deactivation without writing it', async () => {
  const { app } = await launchWithFourActiveBooks();
  expect(app.state.capacity.deactivations).toMatchObject([{ book: { title: 'D', active: true } }]);
  expect(app.state.syncStatus.pendingEditCount).toBe(0);
});

test('a deactivation keeps its key when the server writes it', async () => {
  const { api, app } = await launchWithFourActiveBooks();
  const [{ key, book }] = app.state.capacity.deactivations;
  const fields = { active: false, deactivatedAt: formatStamp(Date.now()) };
  const updatedAt = incrementStamp(book.activeChangedAt);
  api.applyEdits([{ entity: 'wantedBook', entityId: book.id, updatedAt, fields }]);
  await app.session.flush();
  expect(app.state.capacity.deactivations).toMatchObject([{ key, book: { active: false } }]);
});
