import { generateKeyPairSync, verify } from 'node:crypto';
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
  APPLE_SIGN_IN_TEAM_ID: APPLE_TEAM_ID,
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

function decodeSegment(segment: string): unknown {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

/** Applies the rules that Apple documents for a client secret. */
export function isValidAppleClientSecret(clientSecret: string, nowMs: number): boolean {
  const [header = '', payload = '', signature = ''] = clientSecret.split('.');
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key: appleKeyPair.publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  if (!isSigned || !headerSchema.safeParse(decodeSegment(header)).success) return false;
  const claims = claimsSchema.safeParse(decodeSegment(payload)).data;
  return claims !== undefined && claims.iat * 1000 <= nowMs && nowMs < claims.exp * 1000;
}
