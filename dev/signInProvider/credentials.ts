import { createPublicKey, generateKeyPairSync } from 'node:crypto';
import { decodeJws } from '@spinehound/server/crypto/jws';
import type { Environment } from '@spinehound/server/settings';
import { z } from 'zod';

export const CLIENT_IDS = { apple: 'app.spinehound.sign-in', google: 'spinehound.google.example' };
export const GOOGLE_CLIENT_SECRET = 'dev-google-client-secret';

const APPLE_TEAM_ID = 'DEVTEAM001';
const APPLE_KEY_ID = 'DEVKEY0001';

const appleKeyPair = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

export const providerEnvironment: Environment = {
  GOOGLE_SIGN_IN_CLIENT_ID: CLIENT_IDS.google,
  GOOGLE_SIGN_IN_CLIENT_SECRET: GOOGLE_CLIENT_SECRET,
  APPLE_SIGN_IN_CLIENT_ID: CLIENT_IDS.apple,
  APPLE_TEAM_ID,
  APPLE_SIGN_IN_KEY_ID: APPLE_KEY_ID,
  APPLE_SIGN_IN_PRIVATE_KEY: appleKeyPair.privateKey,
  APPLE_SIGN_IN_ENCRYPTION_KEY: 'de'.repeat(32),
};

const headerSchema = z.object({ alg: z.literal('ES256'), kid: z.literal(APPLE_KEY_ID) });
const claimsSchema = z.object({
  iss: z.literal(APPLE_TEAM_ID),
  sub: z.literal(CLIENT_IDS.apple),
  aud: z.literal('https://appleid.apple.com'),
  iat: z.int(),
  exp: z.int(),
});

/** Applies the rules that Apple documents for a client secret. */
export function isValidAppleClientSecret(clientSecret: string, nowMs: number): boolean {
  const decoded = decodeJws(clientSecret, headerSchema, claimsSchema);
  if (!decoded?.isSignedBy(createPublicKey(appleKeyPair.publicKey))) return false;
  const { iat, exp } = decoded.payload;
  return iat * 1000 <= nowMs && nowMs < exp * 1000;
}
