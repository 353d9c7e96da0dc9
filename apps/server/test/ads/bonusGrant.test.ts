import { randomUUID } from 'node:crypto';
import { BONUS_DURATION_MS } from '@spinehound/logic';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { CallbackSigner } from '../../../../dev/adNetwork/CallbackSigner';
import { createAdViewer } from '../../../../dev/adNetwork/createAdViewer';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { seedWantedBooks } from '../../../../dev/simulation/seedRows';
import { editBook, getActiveTitles, getBonusCount } from '../../../../test/support/adViewer';
import { TICKET_RATE_LIMIT } from '../../src/ads/feature';
import { TICKET_LIFETIME_MS } from '../../src/ads/issueTicket';
import { users } from '../../src/users/schema';

let server, signer, viewer;

beforeAll(async () => {
  server = await startTemporaryServer();
  signer = server.adNetwork.network.signer;
});
beforeEach(async () => {
  viewer = await createAdViewer(server, ['Middlemarch', 'Persuasion']);
});
afterAll(() => server.close());

/** Returns the response status and the reason of the refusal that the server logged. */
async function sendCallback(query: string) {
  const firstLineIndex = server.logLines.length;
  const { status } = await fetch(`${server.url}/ads/callback?${query}`);
  const entries = server.logLines.slice(firstLineIndex).map((line) => JSON.parse(line));
  return { status, reason: entries.find(({ msg }) => msg === 'ad callback refused')?.reason };
}

async function requestTicket(body?: object) {
  const response = await viewer.account.request('POST', '/ads/tickets', body);
  const { ticket, error } = await response.json();
  return { status: response.status, code: error?.code, ticket };
}

function setTier(tier: string) {
  return server.context.db.update(users).set({ tier }).where(eq(users.id, viewer.account.id));
}

describe('a finished ad', () => {
  it('grants a bonus that lasts 24 hours', async () => {
    expect(await sendCallback(await viewer.createCallback())).toEqual({ status: 200 });

    const [{ grantedAt, expiresAt }] = (await viewer.account.getAccount()).bonuses;
    expect(Date.parse(expiresAt) - Date.parse(grantedAt)).toBe(24 * 60 * 60 * 1000);
  });

  it("activates the ticket's book", async () => {
    await viewer.earnBonus('Middlemarch');
    expect(await getActiveTitles(viewer)).toEqual(['Beloved', 'Dune', 'Emma', 'Middlemarch']);
  });

  it("answers another device's long poll", async () => {
    const { cursor } = await viewer.account.requestJson('GET', '/sync');
    const longPoll = viewer.account.requestJson('GET', `/sync?since=${cursor}&wait=25`);
    await viewer.earnBonus('Middlemarch');
    expect((await longPoll).changes).toMatchObject([
      { fields: { title: 'Middlemarch', active: true } },
    ]);
  });

  it('grants the bonus but does not restore a book deleted during the ad', async () => {
    const query = await viewer.createCallback('Middlemarch');
    await editBook(viewer, 'Middlemarch', { deleted: true });
    await sendCallback(query);

    expect(await getBonusCount(viewer)).toBe(1);
    expect(await getActiveTitles(viewer)).not.toContain('Middlemarch');
  });

  it('activates the pending book when an earlier bonus expires during the ad', async () => {
    await viewer.earnBonus('Middlemarch');
    await server.clock.advance(BONUS_DURATION_MS - 60_000);
    const query = await viewer.createCallback('Persuasion');
    await server.clock.advance(60_000);
    await sendCallback(query);

    expect(await getActiveTitles(viewer)).toEqual(['Beloved', 'Dune', 'Emma', 'Persuasion']);
  });

  it("does not activate another user's book", async () => {
    const otherViewer = await createAdViewer(server);
    await otherViewer.earnBonus();
    const { ticket } = await requestTicket({ wantedBookId: otherViewer.getBookId('Middlemarch') });
    await sendCallback(signer.signCallback({ custom_data: ticket }));

    expect(await getActiveTitles(otherViewer)).not.toContain('Middlemarch');
  });

  it("grants a bonus to a subscriber at the tier's limit", async () => {
    await setTier('t10');
    const books = Array.from({ length: 7 }, (_, index) => ({ title: `${index}`, active: true }));
    await seedWantedBooks(server.url, viewer.account.tokens.accessToken, books);
    await viewer.earnBonus('Middlemarch');

    expect(await getActiveTitles(viewer)).toHaveLength(11);
  });

  it('grants a bonus when the reward name contains "&"', async () => {
    await sendCallback(await viewer.createCallback('Middlemarch', { reward_item: 'Read & find' }));
    expect(await getBonusCount(viewer)).toBe(1);
  });

  it('keeps the ticket out of the log', async () => {
    const ticket = await viewer.requestTicket();
    await sendCallback(signer.signCallback({ custom_data: ticket }));
    expect(server.logLines.join('')).not.toContain(ticket);
  });
});

describe('no bonus is granted for', () => {
  it('a wrong key', async () => {
    const wrongSigner = new CallbackSigner(signer.keyId);
    const query = wrongSigner.signCallback({ custom_data: await viewer.requestTicket() });

    expect(await sendCallback(query)).toEqual({ status: 403, reason: 'invalid_signature' });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it.each([
    ["another publisher's unit", { ad_unit: '9990001111' }, 'foreign_ad_unit'],
    [
      "the console's verify call",
      { ad_unit: '1234567890', transaction_id: '123456789' },
      'console_verification',
    ],
    ['a ticket that the server never issued', { custom_data: 'a\0b' }, 'unknown_ticket'],
    ['an empty ticket', { custom_data: '' }, 'missing_parameters'],
  ])('%s', async (_name, overrides, reason) => {
    const query = await viewer.createCallback('Middlemarch', overrides);

    expect(await sendCallback(query)).toEqual({ status: 200, reason });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('a used ticket with a new transaction id', async () => {
    const ticket = await viewer.requestTicket();
    await sendCallback(signer.signCallback({ custom_data: ticket }));
    const query = signer.signCallback({ custom_data: ticket });

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'used_ticket' });
    expect(await getBonusCount(viewer)).toBe(1);
  });

  it('a used transaction id with a new ticket', async () => {
    const overrides = { transaction_id: randomUUID() };
    await sendCallback(await viewer.createCallback('Middlemarch', overrides));
    const query = await viewer.createCallback('Persuasion', overrides);

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'repeated_transaction' });
    expect(await getBonusCount(viewer)).toBe(1);
  });

  it('an expired ticket', async () => {
    const query = await viewer.createCallback();
    await server.clock.advance(TICKET_LIFETIME_MS);

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'expired_ticket' });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('a user now below base', async () => {
    const query = await viewer.createCallback();
    await editBook(viewer, 'Dune', { active: false });

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'below_base' });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('a replay', async () => {
    const query = await viewer.createCallback();
    await sendCallback(query);

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'used_ticket' });
    expect(await getBonusCount(viewer)).toBe(1);
  });

  it('a replay of a callback that a limit refused', async () => {
    const query = await viewer.createCallback();
    await editBook(viewer, 'Dune', { active: false });
    await sendCallback(query);
    await editBook(viewer, 'Middlemarch', { active: true });

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'used_ticket' });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('an "&" swapped for "%26"', async () => {
    const query = await viewer.createCallback('Middlemarch', { user_id: 'reader' });
    const result = await sendCallback(query.replace('&user_id=', '%26user_id='));

    expect(result).toEqual({ status: 200, reason: 'ambiguous_parameters' });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('a "%26" swapped for "&" to add our unit to a callback of another publisher', async () => {
    const { ad_unit, custom_data } = Object.fromEntries(
      new URLSearchParams(await viewer.createCallback()),
    );
    const query = signer.signCallback({
      ad_unit: '9990001111',
      custom_data: `${custom_data}&ad_unit=${ad_unit}`,
    });
    const { reason } = await sendCallback(query.replace('%26ad_unit%3D', '&ad_unit='));

    expect(reason).toBe('ambiguous_parameters');
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('a second transaction id inside the user id', async () => {
    const query = await viewer.createCallback('Middlemarch', { user_id: '1&transaction_id=2' });

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'ambiguous_parameters' });
    expect(await getBonusCount(viewer)).toBe(0);
  });

  it('a deleted account', async () => {
    const query = await viewer.createCallback();
    await viewer.account.request('DELETE', '/me');

    expect(await sendCallback(query)).toEqual({ status: 200, reason: 'unknown_ticket' });
  });

  it.each([
    ['bonus', { expiresAt: '2099-01-01T00:00:00.000Z', adEventId: '1' }],
    ['user', { tier: 'unlimited' }],
    ['wantedBook', { title: 'Ulysses', active: true, tier: 'unlimited', bonuses: [{}] }],
  ])('a bonus or tier written through /sync as a %s', async (entity, fields) => {
    const { account } = viewer;
    const updatedAt = new Date(server.clock.now()).toISOString();
    const edit = { id: randomUUID(), entity, entityId: account.id, updatedAt, fields };
    const { rejected } = await account.requestJson('POST', '/sync', { edits: [edit] });

    expect(rejected).toMatchObject([{ id: edit.id }]);
    expect(await account.getAccount()).toMatchObject({ tier: 'free', bonuses: [] });
  });
});

describe('POST /ads/tickets', () => {
  it('returns a ticket that needs no URL encoding, without a request body', async () => {
    expect((await requestTicket()).ticket).toMatch(/^[\w-]{43}$/);
  });

  it('requires an access token', async () => {
    expect((await fetch(`${server.url}/ads/tickets`, { method: 'POST' })).status).toBe(401);
  });

  it('rejects a malformed book id', async () => {
    expect(await requestTicket({ wantedBookId: '1' })).toMatchObject({ status: 400 });
  });

  it('refuses a user below base', async () => {
    await editBook(viewer, 'Dune', { active: false });
    expect(await requestTicket()).toEqual({ status: 409, code: 'below_base' });
  });

  it('refuses the unlimited tier', async () => {
    await setTier('unlimited');
    expect(await requestTicket()).toEqual({ status: 409, code: 'below_base' });
  });

  it('refuses a sixth bonus until one expires', async () => {
    for (let count = 0; count < 5; count++) await viewer.earnBonus();
    expect(await requestTicket()).toEqual({ status: 409, code: 'too_many_bonuses' });

    await server.clock.advance(BONUS_DURATION_MS);
    expect(await requestTicket()).toMatchObject({ status: 200 });
  });

  it('limits the request rate', async () => {
    await Promise.all(
      Array.from({ length: TICKET_RATE_LIMIT.maxRequests }, () => viewer.requestTicket()),
    );
    expect(await requestTicket()).toEqual({ status: 429, code: 'rate_limited' });
  });
});
