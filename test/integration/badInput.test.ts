import { editSchema, writableFieldSchemas } from '@spinehound/types';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { seedLibrary } from '../../dev/libraries/seedLibrary';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import { pullAllRows, seedWantedBooks } from '../../dev/simulation/seedRows';
import { createInputArbitrary } from '../support/createInputArbitrary';

const PRIVATE_TEXT = 'Private text';
const RUNS_PER_ROUTE = 100;

const server = await startTemporaryServer();
afterAll(() => server.close());

const otherAccount = await insertTestAccount(server);
const otherToken = otherAccount.tokens.accessToken;
const otherLibrary = await seedLibrary(otherAccount, PRIVATE_TEXT, {
  [PRIVATE_TEXT]: [PRIVATE_TEXT],
});
const otherIds = [
  otherAccount.id,
  otherLibrary.libraryId,
  otherLibrary.shelfIds[PRIVATE_TEXT],
  otherLibrary.bookIds[PRIVATE_TEXT],
  ...(await seedWantedBooks(server.url, otherToken, [{ title: PRIVATE_TEXT }])),
];
const otherRows = await pullAllRows(server.url, otherToken);

// The route validates each edit separately, so its own schema does not describe them.
const pushSchema = z.toJSONSchema(
  z.object({
    edits: z.array(
      z.union(
        Object.entries(writableFieldSchemas).map(([entity, fields]) =>
          editSchema.omit({ stamps: true }).extend({ entity: z.enum([entity]), fields }),
        ),
      ),
    ),
  }),
);

const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

function encodeParameter(value): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.toWellFormed().slice(0, 1000).toWellFormed());
}

function createRequestArbitrary({ method, path, parameters = [], requestBody }) {
  // `wait` would make the request a long poll.
  const names = parameters.map(({ name }) => name).filter((name) => name !== 'wait');
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const bodySchema = path === '/sync' ? pushSchema : (content?.schema ?? {});
  const parameterValues = fc.tuple(
    ...names.map(() => createInputArbitrary({}, otherIds).map(encodeParameter)),
  );

  return fc
    .tuple(parameterValues, createInputArbitrary(bodySchema, otherIds))
    .map(([values, body]) => {
      const query = names.map((name, index) => `${name}=${values[index]}`).join('&');
      return {
        url: `${path.replace(/\{(\w+)\}/g, (_, name) => values[names.indexOf(name)])}?${query}`,
        mediaType: mediaType ?? 'application/json',
        body: method === 'GET' ? undefined : JSON.stringify(body),
      };
    });
}

describe.each(operations)('$method $path', (operation) => {
  it("answers generated input with no 500 and no access to another user's data", async () => {
    const account = await insertTestAccount(server);
    const property = fc.asyncProperty(
      createRequestArbitrary(operation),
      async ({ url, mediaType, body }) => {
        await server.context.db.execute('delete from rate_limit_counters');
        const headers = { ...account.headers, 'Content-Type': mediaType };
        const response = await fetch(server.url + url, {
          method: operation.method,
          headers,
          body,
          redirect: 'manual',
        });
        const text = await response.text();
        expect(response.status, text).toBeLessThan(500);
        expect(text).not.toContain(PRIVATE_TEXT);
        expect(text).not.toContain(otherAccount.email);
      },
    );
    const takesInput = operation.parameters?.length || operation.requestBody;
    await fc.assert(property, { seed: 1, numRuns: takesInput ? RUNS_PER_ROUTE : 1 });
    expect(await pullAllRows(server.url, otherToken)).toEqual(otherRows);
  });
});

it.each(operations.filter(({ security }) => security))(
  '$method $path needs a token',
  async ({ method, path }) => {
    const response = await fetch(server.url + path.replace(/\{\w+\}/, otherLibrary.libraryId), {
      method,
    });
    expect(response.status).toBe(401);
  },
);

describe('a JSON body', () => {
  async function postBody(body) {
    const { headers } = await insertTestAccount(server);
    return fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body,
      duplex: 'half',
    });
  }
  const oversizedBody = 'x'.repeat(2 * 1024 * 1024 + 1);

  it('is refused with 400 when malformed', async () => {
    expect((await postBody('{"edits": [')).status).toBe(400);
  });

  it('is refused with 413 when its declared length is over the limit', async () => {
    expect((await postBody(oversizedBody)).status).toBe(413);
  });

  it('is refused with 413 when streamed past the limit', async () => {
    expect((await postBody(new Blob([oversizedBody]).stream())).status).toBe(413);
  });

  it('has a deeply nested edit rejected by id', async () => {
    const nestedValue = '['.repeat(100_000) + ']'.repeat(100_000);
    const response = await postBody(`{"edits": [{"id": "1", "fields": ${nestedValue}}]}`);
    expect(await response.json()).toEqual({ rejected: [{ id: '1', code: 'invalid_edit' }] });
  });
});
