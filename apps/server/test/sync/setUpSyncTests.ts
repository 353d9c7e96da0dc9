import { randomUUID } from 'node:crypto';
import { pullResponseSchema, pushResponseSchema } from '@spinehound/types';
import { afterAll, beforeAll } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';

/** Returns a stamp in the past. A larger `seconds` gives a later one. */
export function createStamp(seconds: number): string {
  return new Date(Date.UTC(2025, 0, 1, 0, 0, seconds)).toISOString();
}

export function createEdit(fields: object, overrides: object = {}) {
  return {
    id: randomUUID(),
    entity: 'wantedBook',
    entityId: randomUUID(),
    updatedAt: createStamp(0),
    fields,
    ...overrides,
  };
}

/** Returns another edit of the row that `edit` names. */
export function createUpdate({ entity, entityId }, fields: object, updatedAt = createStamp(100)) {
  return createEdit(fields, { entity, entityId, updatedAt });
}

/** Starts a server for a test file, and returns a factory of clients with new accounts. */
export function setUpSyncTests() {
  let server: Awaited<ReturnType<typeof startTemporaryServer>>;
  beforeAll(async () => {
    server = await startTemporaryServer();
  });
  afterAll(() => server.close());

  return async function createClient() {
    const account = await insertTestAccount(server);
    const pushEdits = async (...edits: object[]) =>
      pushResponseSchema.parse(await account.requestJson('POST', '/sync', { edits })).rejected;
    const pullPage = async (since = '', wait = 0) =>
      pullResponseSchema.parse(
        await account.requestJson('GET', `/sync?since=${since}&wait=${wait}`),
      );
    const pullRow = async ({ entityId }) =>
      (await pullPage()).changes.find((row) => row.entityId === entityId);
    return { server, db: server.context.db, account, pushEdits, pullPage, pullRow };
  };
}
