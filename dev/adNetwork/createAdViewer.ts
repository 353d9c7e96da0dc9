import { ticketResponseSchema } from '@spinehound/types';
import { insertTestAccount } from '../logins/createTestAccount';
import type { DevServer } from '../server/startDevServer';
import { seedWantedBooks } from '../simulation/seedRows';

export const ACTIVE_TITLES = ['Dune', 'Emma', 'Beloved'];

export type AdViewer = Awaited<ReturnType<typeof createAdViewer>>;

/** Creates a free account at its limit, with `ACTIVE_TITLES` active and `pausedTitles` paused. */
export async function createAdViewer(server: DevServer, pausedTitles = ['Middlemarch']) {
  const account = await insertTestAccount(server);
  const titles = [...ACTIVE_TITLES, ...pausedTitles];
  const books = titles.map((title, index) => ({ title, active: index < ACTIVE_TITLES.length }));
  const bookIds = await seedWantedBooks(server.url, account.tokens.accessToken, books);

  function getBookId(title: string): string | undefined {
    return bookIds[titles.indexOf(title)];
  }

  async function requestTicket(title?: string): Promise<string> {
    const body = { wantedBookId: title && getBookId(title) };
    const response = await account.requestJson('POST', '/ads/tickets', body);
    return ticketResponseSchema.parse(response).ticket;
  }

  /** Returns the signed query that the ad network sends after an ad watched for `title`. */
  async function createCallback(title?: string, overrides: Record<string, string> = {}) {
    const ticket = await requestTicket(title);
    return server.adNetwork.network.signer.signCallback({ custom_data: ticket, ...overrides });
  }

  async function earnBonus(title?: string): Promise<void> {
    await fetch(`${server.url}/ads/callback?${await createCallback(title)}`);
  }

  return { account, getBookId, requestTicket, createCallback, earnBonus };
}
