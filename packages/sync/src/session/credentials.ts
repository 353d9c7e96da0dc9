import { tokenPairSchema, type TokenPair } from '@spinehound/types';
import { z } from 'zod';
import type { Keychain } from '../platform';

const storedCredentialsSchema = tokenPairSchema.extend({
  formatVersion: z.literal(1),
  accountId: z.string(),
});

export interface StoredCredentials extends TokenPair {
  accountId: string;
}

/** Held while the keychain is read and then written. */
export const KEYCHAIN_LOCK = 'keychain';

export async function readCredentials(keychain: Keychain): Promise<StoredCredentials | null> {
  const secret = await keychain.readSecret();
  return secret === null ? null : storedCredentialsSchema.parse(JSON.parse(secret));
}

export function writeCredentials(
  keychain: Keychain,
  credentials: StoredCredentials,
): Promise<void> {
  return keychain.writeSecret(JSON.stringify({ formatVersion: 1, ...credentials }));
}

export function formatAuthorization({ accessToken }: TokenPair): string {
  return `Bearer ${accessToken}`;
}
