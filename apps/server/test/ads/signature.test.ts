import { createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { CallbackSigner } from '../../../../dev/adNetwork/CallbackSigner';
import { hasSharedData, resolveSharedPath } from '../../../../dev/sharedData';
import { readCallback } from '../../src/ads/admob/readCallback';
import { verifySignature } from '../../src/ads/admob/verifySignature';

function createKeySource(keys: { keyId: number; pem: string }[]) {
  const keysById = new Map(keys.map(({ keyId, pem }) => [String(keyId), createPublicKey(pem)]));
  return { findKey: async (keyId: string) => keysById.get(keyId) };
}

function replaceCharacter(text: string, index: number, character: string) {
  return text.slice(0, index) + character + text.slice(index + 1);
}

function changeEachCharacter(text: string) {
  return [...text].map((character, index) =>
    replaceCharacter(text, index, character === '1' ? '2' : '1'),
  );
}

async function filterVerified(queries: string[], keySource) {
  const signedTexts = await Promise.all(queries.map((query) => verifySignature(query, keySource)));
  return queries.filter((_, index) => signedTexts[index] !== undefined);
}

describe.skipIf(!hasSharedData)('callbacks signed by Google (needs SHARED_DATA_DIRECTORY)', () => {
  function loadVectors() {
    const path = resolveSharedPath('ad-callback-vectors.json');
    const { keys, callbacks } = JSON.parse(readFileSync(path, 'utf8'));
    return { keySource: createKeySource(keys), queries: callbacks.map(({ query }) => query) };
  }

  it('verifies all 16', async () => {
    const { keySource, queries } = loadVectors();
    expect(await filterVerified(queries, keySource)).toHaveLength(16);
  });

  it('verifies none with one character changed, at any index', async () => {
    const { keySource, queries } = loadVectors();
    expect(await filterVerified(queries.flatMap(changeEachCharacter), keySource)).toEqual([]);
  });

  it('reads the ticket and transaction id of a real ad view', async () => {
    const { keySource, queries } = loadVectors();
    const query = queries.at(-1);
    const parameters = new URLSearchParams(query);
    const adUnitId = `ca-app-pub-1/${parameters.get('ad_unit')}`;

    expect((await readCallback(query, keySource, [adUnitId])).reward).toEqual({
      ticket: parameters.get('custom_data'),
      transactionId: parameters.get('transaction_id'),
    });
  });
});

describe('callbacks signed with a generated key', () => {
  const signer = new CallbackSigner();
  const keySource = createKeySource([signer.getPublicKey()]);
  const query = signer.signCallback({ custom_data: 'ticket', reward_item: 'książka 1' });

  it('returns the decoded text', async () => {
    expect(await verifySignature(query, keySource)).toContain('&reward_item=książka 1&');
  });

  it('reads "+" as a space', async () => {
    expect(await verifySignature(query.replace('%20', '+'), keySource)).toBeDefined();
  });

  it('rejects one changed character, at any index', async () => {
    expect(await filterVerified(changeEachCharacter(query), keySource)).toEqual([]);
  });

  it('accepts only the canonical last character of the signature', async () => {
    const alphabet = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
    const index = query.indexOf('&key_id=') - 1;
    const queries = [...alphabet].map((character) => replaceCharacter(query, index, character));
    expect(await filterVerified(queries, keySource)).toEqual([query]);
  });

  it.each([
    ['an empty query', ''],
    ['a parameter after key_id', `${query}&custom_data=other`],
    ['an empty signature', query.replace(/signature=[^&]+/, 'signature=')],
    ['a malformed escape', `a=%E0%A4%A&${query}`],
  ])('rejects %s', async (_name, invalidQuery) => {
    expect(await verifySignature(invalidQuery, keySource)).toBeUndefined();
  });

  it("refuses the console's ad unit even when it is configured", async () => {
    const consoleQuery = signer.signCallback({ ad_unit: '1234567890', custom_data: 'ticket' });
    expect(await readCallback(consoleQuery, keySource, ['ca-app-pub-1/1234567890'])).toEqual({
      refusal: 'console_verification',
    });
  });
});
