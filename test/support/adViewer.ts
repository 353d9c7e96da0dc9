import type { AdViewer } from '../../dev/adNetwork/createAdViewer';
import { pullAllRows, seedRows } from '../../dev/simulation/seedRows';

export async function getBonusCount({ account }: AdViewer) {
  return (await account.getAccount()).bonuses.length;
}

/** Returns the titles that the server stores as active, sorted. */
export async function getActiveTitles({ account }: AdViewer) {
  // This request refreshes an access token that the test clock has expired.
  await account.getAccount();
  const rows = await pullAllRows(account.serverUrl, account.tokens.accessToken);
  const activeRows = rows.filter(({ fields }) => fields.active && !fields.deleted);
  return activeRows.map(({ fields }) => fields.title).sort();
}

export function editBook({ account, getBookId }: AdViewer, title: string, fields: object) {
  const change = { entity: 'wantedBook', entityId: getBookId(title), fields };
  return seedRows(account.serverUrl, account.tokens.accessToken, [change]);
}
