import type { TestAccount } from '../logins/TestAccount';

export function postPhoto(account: TestAccount, bytes: Uint8Array): Promise<Response> {
  return fetch(`${account.serverUrl}/vision/spines`, {
    method: 'POST',
    headers: account.headers,
    body: new Uint8Array(bytes),
  });
}
