import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as 43 base64url characters. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
