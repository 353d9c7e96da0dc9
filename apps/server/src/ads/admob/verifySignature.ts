import { verify, type KeyObject } from 'node:crypto';
import { unescape } from 'node:querystring';

/** `signature` and `key_id` are always the last two parameters. */
const SIGNED_QUERY = /^(.+)&signature=([\w-]+)&key_id=(\d+)$/;

interface KeySource {
  findKey(keyId: string): Promise<KeyObject | undefined>;
}

/**
 * Returns the text that AdMob signed, or undefined when `rawQuery` has no valid signature.
 * AdMob signs the decoded form of the parameters that precede `signature`.
 */
export async function verifySignature(
  rawQuery: string,
  keySource: KeySource,
): Promise<string | undefined> {
  const [, encodedText, encodedSignature, keyId] = SIGNED_QUERY.exec(rawQuery) ?? [];
  if (!encodedText || !encodedSignature || !keyId) return undefined;

  // The decoder ignores the unused bits of the last character, so require the canonical encoding.
  const signature = Buffer.from(encodedSignature, 'base64url');
  if (signature.toString('base64url') !== encodedSignature) return undefined;

  const key = await keySource.findKey(keyId);
  if (!key) return undefined;

  const signedText = unescape(encodedText.replaceAll('+', ' '));
  return verify('sha256', Buffer.from(signedText), key, signature) ? signedText : undefined;
}
