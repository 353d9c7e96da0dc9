import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether they compose accented letters.
const NORMALIZATION_FORM = 'NFKC';

/** Hashes a secret that is short enough to guess: a password or a mailed code. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize(NORMALIZATION_FORM), ARGON2_OPTIONS);
}

/** Takes the same time when `secretHash` is absent, so that timing reveals no account. */
export async function verifySecret(
  secret: string,
  secretHash: string | null | undefined,
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize(NORMALIZATION_FORM));
  await hashSecret(secret);
  return false;
}
