import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { signJws } from '../../crypto/jws';
import { parseResponse, requestStore } from '../storeRequests';

const ASSERTION_LIFETIME_SECONDS = 3600;

const tokenResponseSchema = z.object({ access_token: z.string() });

export interface ServiceAccount {
  clientEmail: string;
  privateKey: KeyObject;
}

/** Exchanges a signed assertion for an access token, which is valid for one hour. */
export async function fetchAccessToken(
  { clientEmail, privateKey }: ServiceAccount,
  tokenUrl: string,
  now: number,
): Promise<string> {
  const issuedAt = Math.floor(now / 1000);
  const claims = {
    iss: clientEmail,
    aud: tokenUrl,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
    iat: issuedAt,
    exp: issuedAt + ASSERTION_LIFETIME_SECONDS,
  };
  const response = await requestStore(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: signJws({ alg: 'RS256', typ: 'JWT' }, claims, privateKey),
    }),
  });
  return parseResponse(response, tokenResponseSchema).access_token;
}
