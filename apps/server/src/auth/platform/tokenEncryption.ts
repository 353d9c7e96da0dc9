import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 'v1';
const IV_LENGTH = 12;

/** Returns `version.iv.ciphertext.authTag`, the last three in base64url. */
export function encryptToken(token: string, key: Buffer): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = Buffer.concat([cipher.update(token), cipher.final()]);
  const parts = [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url'));
  return [FORMAT_VERSION, ...parts].join('.');
}

export function decryptToken(encryptedToken: string, key: Buffer): string {
  const [version, ...parts] = encryptedToken.split('.');
  const [iv, ciphertext, authTag] = parts.map((part) => Buffer.from(part, 'base64url'));
  if (version !== FORMAT_VERSION || !iv || !ciphertext || !authTag) {
    throw new Error(`encryptedToken is not in format ${FORMAT_VERSION}.`);
  }
  const decipher = createDecipheriv(ALGORITHM, key, iv).setAuthTag(authTag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
