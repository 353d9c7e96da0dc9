import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { decodeJws } from '../../crypto/jws';
import { listExtensionIds } from './listExtensionIds';

/** 1.2.840.113635.100.6.11.1. Developers also hold Apple-issued certificates, but without this. */
export const RECEIPT_SIGNING_EXTENSION_ID = '2a864886f76364060b01';
/** 1.2.840.113635.100.6.2.1 */
export const INTERMEDIATE_EXTENSION_ID = '2a864886f76364060201';
const CLOCK_SKEW_MS = 60_000;

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));

// The third certificate is the sender's copy of the root, which is never trusted.
const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return (
    time >= Date.parse(validFrom) - CLOCK_SKEW_MS && time <= Date.parse(validTo) + CLOCK_SKEW_MS
  );
}

/** Returns the payload of `jws` if the App Store signed it under `root`, and null otherwise. */
export function verifySignedData<Payload extends { signedDate: number }>(
  jws: string,
  payloadSchema: z.ZodType<Payload>,
  root: X509Certificate,
): Payload | null {
  const decoded = decodeJws(jws, headerSchema, payloadSchema);
  if (!decoded) return null;
  const { header, payload, isSignedBy } = decoded;
  const [leaf, intermediate] = header.x5c;
  const isAuthentic =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    listExtensionIds(intermediate).includes(INTERMEDIATE_EXTENSION_ID) &&
    listExtensionIds(leaf).includes(RECEIPT_SIGNING_EXTENSION_ID) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate)) &&
    isSignedBy(leaf.publicKey);
  return isAuthentic ? payload : null;
}
