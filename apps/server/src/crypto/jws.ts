import { sign, verify, type KeyObject } from 'node:crypto';
import type { z } from 'zod';
import { parseBase64Json } from '../parseJson';

// ES256 signatures are raw r and s rather than DER. RSA keys ignore this option.
const DSA_ENCODING = 'ieee-p1363';

export function signJws(
  header: { alg: 'ES256' | 'RS256'; [name: string]: unknown },
  payload: object,
  key: KeyObject,
): string {
  const signingInput = [header, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signingInput), { key, dsaEncoding: DSA_ENCODING });
  return `${signingInput}.${signature.toString('base64url')}`;
}

/** Decodes a compact JWS without verifying it. Returns null when it does not match the schemas. */
export function decodeJws<Header, Payload>(
  jws: string,
  headerSchema: z.ZodType<Header>,
  payloadSchema: z.ZodType<Payload>,
) {
  const [encodedHeader, encodedPayload, encodedSignature, ...extraParts] = jws.split('.');
  if (!encodedHeader || !encodedPayload || !encodedSignature || extraParts.length > 0) return null;
  const header = parseBase64Json(encodedHeader, headerSchema);
  const payload = parseBase64Json(encodedPayload, payloadSchema);
  if (!header || !payload) return null;

  const signingInput = Buffer.from(`${encodedHeader}.${encodedPayload}`);
  const signature = Buffer.from(encodedSignature, 'base64url');
  const isSignedBy = (key: KeyObject) =>
    verify('sha256', signingInput, { key, dsaEncoding: DSA_ENCODING }, signature);
  return { header, payload, isSignedBy };
}
