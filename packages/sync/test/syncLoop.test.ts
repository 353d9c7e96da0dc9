import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addBook, listTitles } from '../../../test/support/syncClient';
import { launchSignedInApp } from './launchSignedInApp';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launchRunningApp() {
  const context = await launchSignedInApp();
  context.app.session.resume();
  await vi.advanceTimersByTimeAsync(0);
  context.api.requestLog.length = 0;
  return context;
}

async function addRemoteBook(api, title: string) {
  const updatedAt = new Date().toISOString();
  api.applyEdits([{ entity: 'wantedBook', entityId: title, updatedAt, fields: { title } }]);
  await vi.advanceTimersByTimeAsync(0);
}

test('a saved edit is pushed while the long poll waits', async () => {
  const { api, app } = await launchRunningApp();
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(0);
  expect(api.listRows()).toHaveLength(1);
  expect(app.state.syncStatus).toMatchObject({ pendingEditCount: 0, failure: null });
});

test("another device's edit arrives through the long poll", async () => {
  const { api, app } = await launchRunningApp();
  await vi.advanceTimersByTimeAsync(60_000);
  await addRemoteBook(api, 'Emma');
  expect(listTitles(app)).toEqual(['Emma']);
});

test.each([
  ['offline', 'unreachable'],
  ['timeout', 'timeout'],
  [500, 'server'],
])('a failure of kind %s is reported as %s, and the edit waits', async (failureMode, failure) => {
  const { api, app } = await launchRunningApp();
  api.failureMode = failureMode;
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(60_000);
  expect(app.state.syncStatus).toMatchObject({ pendingEditCount: 1, failure });
});

test('syncing recovers by itself when the server does', async () => {
  const { api, app } = await launchRunningApp();
  api.failureMode = 500;
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(600_000);
  api.failureMode = null;
  await vi.advanceTimersByTimeAsync(30_000);
  expect(app.state.syncStatus).toMatchObject({ pendingEditCount: 0, failure: null });
});

test('an automatic retry does not request an unchanged account', async () => {
  const { api, app } = await launchRunningApp();
  api.failureMode = 500;
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(0);
  api.failureMode = null;
  await vi.advanceTimersByTimeAsync(1000);
  expect(api.listRows()).toHaveLength(1);
  expect(api.requestLog).not.toContain('GET /me');
});

test('retries back off to at most one in 15 seconds', async () => {
  const { api, app } = await launchRunningApp();
  api.failureMode = 500;
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(60_000);
  api.requestLog.length = 0;
  await vi.advanceTimersByTimeAsync(600_000);
  expect(api.requestLog.length).toBeLessThanOrEqual(40);
});

test('a retry abandons a hanging request', async () => {
  const { api, app } = await launchRunningApp();
  api.failureMode = 'timeout';
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(0);
  api.failureMode = null;
  app.session.retrySync();
  await vi.advanceTimersByTimeAsync(0);
  expect(api.listRows()).toHaveLength(1);
});

test('an edit that a closed tab left behind is pushed by an open tab', async () => {
  const { api, app, launchApp } = await launchRunningApp();
  await addBook(await launchApp(), 'Dune');
  await vi.advanceTimersByTimeAsync(25_000);
  expect(api.listRows()).toHaveLength(1);
  expect(listTitles(app)).toEqual(['Dune']);
});

test('a suspended app sends no polls', async () => {
  const { api, app } = await launchRunningApp();
  app.session.suspend();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(api.requestLog).toEqual([]);
});

test('a suspended app still pushes its edits', async () => {
  const { api, app } = await launchRunningApp();
  app.session.suspend();
  await addBook(app, 'Dune');
  await vi.advanceTimersByTimeAsync(0);
  expect(api.listRows()).toHaveLength(1);
});

test('a resumed app catches up at once', async () => {
  const { api, app } = await launchRunningApp();
  app.session.suspend();
  await addRemoteBook(api, 'Emma');
  app.session.resume();
  await vi.advanceTimersByTimeAsync(0);
  expect(listTitles(app)).toEqual(['Emma']);
});

test('signing out ends the loop', async () => {
  const { api, app } = await launchRunningApp();
  await app.manager.signOut();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(api.requestLog).toEqual(['POST /auth/logout']);
});
