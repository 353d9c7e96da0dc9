import { generateKeyPairSync, randomBytes, randomInt, sign } from 'node:crypto';

const AD_UNIT = '5550001111';
export const REWARD_AD_UNIT_ID = `ca-app-pub-0000000000000000/${AD_UNIT}`;

/** Signs reward callbacks in AdMob's format with a newly generated key. */
export class CallbackSigner {
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(readonly keyId = randomInt(2 ** 31, 2 ** 32)) {}

  /** Returns this signer's entry in the key list. */
  getPublicKey() {
    const pem = this.keyPair.publicKey.export({ type: 'spki', format: 'pem' }).toString();
    return { keyId: this.keyId, pem };
  }

  /** Returns the signed query string of a finished ad, with `overrides` added to its parameters. */
  signCallback(overrides: Record<string, string>): string {
    const parameters = Object.entries({
      ad_network: '5450213213286189855',
      ad_unit: AD_UNIT,
      reward_amount: '1',
      reward_item: 'book',
      timestamp: String(Date.now()),
      transaction_id: randomBytes(16).toString('hex'),
      ...overrides,
    }).sort(([left], [right]) => left.localeCompare(right));

    const query = parameters
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    const signedBytes = Buffer.from(decodeURIComponent(query));
    const signature = sign('sha256', signedBytes, this.keyPair.privateKey).toString('base64url');
    return `${query}&signature=${signature}&key_id=${this.keyId}`;
  }
}
