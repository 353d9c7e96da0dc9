import { createPublicKey, type KeyObject } from 'node:crypto';
import { MINUTE_MS } from '@spinehound/logic';
import { z } from 'zod';
import type { Clock } from '../../context';
import { decodeJws } from '../../crypto/jws';
import { parseResponse, requestStore } from '../storeRequests';
import { CachedRequest } from './CachedRequest';

// Google publishes a key before signing with it, and Pub/Sub redelivers a refused message.
const KEY_SET_MAX_AGE_MS = 10 * MINUTE_MS;

const headerSchema = z.object({ alg: z.literal('RS256'), kid: z.string() });

const claimsSchema = z.object({
  iss: z.enum(['accounts.google.com', 'https://accounts.google.com']),
  aud: z.string(),
  email: z.string(),
  email_verified: z.literal(true),
  exp: z.number(),
});

const keySetSchema = z.object({
  keys: z.array(z.object({ kid: z.string(), kty: z.string(), n: z.string(), e: z.string() })),
});

interface PushOptions {
  /** The service account that the Pub/Sub push subscription authenticates as. */
  email: string;
  audience: string;
  keysUrl: string;
}

async function fetchKeys(keysUrl: string): Promise<Map<string, KeyObject>> {
  const { keys } = parseResponse(await requestStore(keysUrl), keySetSchema);
  return new Map(keys.map((key) => [key.kid, createPublicKey({ key, format: 'jwk' })]));
}

/** Verifies the ID token that Pub/Sub sends with each push request. */
export class PushAuthenticator {
  private readonly keys: CachedRequest<Map<string, KeyObject>>;

  constructor(
    private readonly options: PushOptions,
    private readonly clock: Clock,
  ) {
    this.keys = new CachedRequest(() => fetchKeys(options.keysUrl), clock);
  }

  async isAuthentic(idToken: string): Promise<boolean> {
    const decoded = decodeJws(idToken, headerSchema, claimsSchema);
    if (!decoded) return false;
    const { aud, email, exp } = decoded.payload;
    if (aud !== this.options.audience || email !== this.options.email) return false;
    if (exp * 1000 <= this.clock.now()) return false;
    const key = (await this.keys.getValue(KEY_SET_MAX_AGE_MS)).get(decoded.header.kid);
    return key !== undefined && decoded.isSignedBy(key);
  }
}
