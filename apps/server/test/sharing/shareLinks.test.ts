import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { seedLibrary, shareLibrary } from '../../../../dev/libraries/seedLibrary';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { pullAllRows, seedRows } from '../../../../dev/simulation/seedRows';

const PUBLIC_URL = 'https://books.example.com';

let server, owner, library, sharePath, link;
beforeAll(async () => {
  server = await startTemporaryServer({ environment: { PUBLIC_URL } });
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await insertTestAccount(server);
  library = await seedLibrary(owner, 'Home', {
    Study: ['The Hobbit', { title: 'Emma', author: 'Jane Austen' }],
    Hall: ['Dune'],
  });
  sharePath = `/libraries/${library.libraryId}/share`;
  link = await shareLibrary(owner, library.libraryId);
});

function fetchSharedLibrary(token = link.token) {
  return fetch(`${server.url}/shared/${token}`);
}

async function fetchSharedTitles() {
  const { shelves } = await (await fetchSharedLibrary()).json();
  return shelves.flatMap((shelf) => shelf.books.map((book) => book.title));
}

function editRow(entity, entityId, fields) {
  return seedRows(server.url, owner.tokens.accessToken, [{ entity, entityId, fields }]);
}

describe('the owner', () => {
  it('gets a 22-character token in a link under PUBLIC_URL', () => {
    expect(link.token).toMatch(/^[\w-]{22}$/);
    expect(link.url).toBe(`${PUBLIC_URL}/s/${link.token}`);
  });

  it('reads the current link', async () => {
    expect(await owner.requestJson('GET', sharePath)).toEqual(link);
  });

  it('reads no link after revoking', async () => {
    await owner.request('DELETE', sharePath);
    expect((await owner.request('GET', sharePath)).status).toBe(404);
  });

  it('gets one token from concurrent share requests', async () => {
    const { libraryId } = await seedLibrary(owner, 'Office', {});
    const links = await Promise.all([1, 2, 3].map(() => shareLibrary(owner, libraryId)));
    expect(new Set(links.map(({ token }) => token)).size).toBe(1);
  });

  it('gets a new token by sharing after revoking', async () => {
    await owner.request('DELETE', sharePath);
    const newLink = await shareLibrary(owner, library.libraryId);
    expect((await fetchSharedLibrary(newLink.token)).status).toBe(200);
    expect((await fetchSharedLibrary(link.token)).status).toBe(404);
  });

  it('deletes the token by revoking', async () => {
    await owner.request('DELETE', sharePath);
    const rows = await pullAllRows(server.url, owner.tokens.accessToken);
    expect(rows.find((row) => row.entity === 'library').fields).toMatchObject({
      shared: false,
      shareToken: null,
    });
  });

  it('cannot share a deleted library', async () => {
    await editRow('library', library.libraryId, { deleted: true });
    expect((await owner.request('POST', sharePath)).status).toBe(404);
  });

  it('cannot share an unknown library', async () => {
    expect((await owner.request('POST', `/libraries/${randomUUID()}/share`)).status).toBe(404);
  });
});

describe.each(['GET', 'POST', 'DELETE'])('%s /libraries/:id/share', (method) => {
  it('answers 401 without an access token', async () => {
    expect((await fetch(server.url + sharePath, { method })).status).toBe(401);
  });

  it('answers 404 to another user, and leaves the link working', async () => {
    const otherUser = await insertTestAccount(server);
    expect((await otherUser.request(method, sharePath)).status).toBe(404);
    expect((await fetchSharedLibrary()).status).toBe(200);
  });
});

describe('a viewer', () => {
  it('sees only names, titles and authors, with shelves in order', async () => {
    expect(await (await fetchSharedLibrary()).json()).toStrictEqual({
      name: 'Home',
      shelves: [
        {
          name: 'Study',
          books: [
            { title: 'Emma', author: 'Jane Austen' },
            { title: 'The Hobbit', author: null },
          ],
        },
        { name: 'Hall', books: [{ title: 'Dune', author: null }] },
      ],
    });
  });

  it('sees no deleted book', async () => {
    await editRow('ownedBook', library.bookIds.Emma, { deleted: true });
    expect(await fetchSharedTitles()).toEqual(['The Hobbit', 'Dune']);
  });

  it('sees no book of a deleted shelf', async () => {
    await editRow('shelf', library.shelfIds.Study, { deleted: true });
    expect(await fetchSharedTitles()).toEqual(['Dune']);
  });

  it('sees no book that moved to a private library', async () => {
    const { libraryId, shelfIds } = await seedLibrary(owner, 'Private', { Desk: ['Ulysses'] });
    await editRow('ownedBook', library.bookIds.Dune, { libraryId, shelfId: shelfIds.Desk });
    expect(await fetchSharedTitles()).toEqual(['Emma', 'The Hobbit']);
  });

  it("sees nothing of another user's library that has the same ids", async () => {
    const otherUser = await insertTestAccount(server);
    const { libraryId } = library;
    const shelfId = library.shelfIds.Hall;
    await seedRows(server.url, otherUser.tokens.accessToken, [
      { entity: 'library', entityId: libraryId, fields: { name: 'Other' } },
      { entity: 'shelf', entityId: shelfId, fields: { libraryId, name: 'Other' } },
      {
        entity: 'ownedBook',
        entityId: randomUUID(),
        fields: { libraryId, shelfId, title: 'Other' },
      },
    ]);
    expect(await (await fetchSharedLibrary()).text()).not.toContain('Other');
  });

  it.each([
    ['the link is revoked', () => owner.request('DELETE', sharePath)],
    ['the library is deleted', () => editRow('library', library.libraryId, { deleted: true })],
    ['the account is deleted', () => owner.request('DELETE', '/me')],
  ])('gets the answer of an unknown token after %s', async (_description, endSharing) => {
    await endSharing();
    const response = await fetchSharedLibrary();
    const unknownTokenResponse = await fetchSharedLibrary('a'.repeat(22));
    expect(response.status).toBe(404);
    expect(await response.json()).toEqual(await unknownTokenResponse.json());
  });

  it('gets 404 after a deletion of the library is undone', async () => {
    await editRow('library', library.libraryId, { deleted: true });
    await editRow('library', library.libraryId, { deleted: false });
    expect((await fetchSharedLibrary()).status).toBe(404);
  });

  it.each(['short', '%00'])('gets 404 for the malformed token %s', async (token) => {
    expect((await fetchSharedLibrary(token)).status).toBe(404);
  });

  it('gets data that is neither indexed nor cached', async () => {
    const { headers } = await fetchSharedLibrary();
    expect(headers.get('X-Robots-Tag')).toContain('noindex');
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('leaves no token in the log', async () => {
    await fetchSharedLibrary();
    expect(server.logLines.join('')).not.toContain(link.token);
  });
});
