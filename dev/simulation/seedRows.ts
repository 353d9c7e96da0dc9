import { randomUUID } from 'node:crypto';
import { formatStamp } from '@spinehound/logic';
import {
  accountSchema,
  MAX_EDITS_PER_BATCH,
  pullResponseSchema,
  pushResponseSchema,
  type RowChange,
  type SyncedRow,
  type WritableFields,
} from '@spinehound/types';
import { readJson, sendRequest } from '../logins/TestAccount';

async function requestJson(url: string, accessToken: string, body?: unknown): Promise<unknown> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return readJson(await sendRequest(body ? 'POST' : 'GET', url, body, headers));
}

async function pushChanges(
  url: string,
  accessToken: string,
  changes: RowChange[],
  stampIntervalMs: number,
): Promise<void> {
  const { serverTime } = accountSchema.parse(await requestJson(`${url}/me`, accessToken));
  const firstStampMs = Date.parse(serverTime) - (changes.length - 1) * stampIntervalMs;
  const edits = changes.map((change, index) => ({
    id: randomUUID(),
    updatedAt: formatStamp(firstStampMs + index * stampIntervalMs),
    ...change,
  }));
  while (edits.length > 0) {
    const batch = { edits: edits.splice(0, MAX_EDITS_PER_BATCH) };
    const response = await requestJson(`${url}/sync`, accessToken, batch);
    const [rejection] = pushResponseSchema.parse(response).rejected;
    if (rejection) throw new Error(`The server rejected a seeded edit: ${rejection.code}.`);
  }
}

/** Pushes `changes` over HTTP, stamped with the server's time. Throws if one is rejected. */
export function seedRows(url: string, accessToken: string, changes: RowChange[]): Promise<void> {
  return pushChanges(url, accessToken, changes, 0);
}

/** Adds `books`, created and activated in array order, and returns their ids. */
export async function seedWantedBooks(
  url: string,
  accessToken: string,
  books: (WritableFields<'wantedBook'> & { title: string })[],
): Promise<string[]> {
  const changes = books.map((fields): RowChange => ({
    entity: 'wantedBook',
    entityId: randomUUID(),
    fields,
  }));
  await pushChanges(url, accessToken, changes, 1);
  return changes.map((change) => change.entityId);
}

/** Returns every row of the account, deleted ones included. */
export async function pullAllRows(url: string, accessToken: string): Promise<SyncedRow[]> {
  const rows: SyncedRow[] = [];
  for (let cursor = '', more = true; more;) {
    const response = await requestJson(`${url}/sync?since=${cursor}`, accessToken);
    const page = pullResponseSchema.parse(response);
    rows.push(...page.changes);
    ({ cursor, more } = page);
  }
  return rows;
}
