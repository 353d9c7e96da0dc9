import { X509Certificate } from 'node:crypto';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createCertificateChain, signWithChain } from '../../../../dev/store/apple/certificates';
import { listExtensionIds } from '../../src/billing/apple/listExtensionIds';
import { verifySignedData } from '../../src/billing/apple/verifySignedData';
import { STORE_ENDPOINTS } from '../../src/billing/storeEndpoints';

const payloadSchema = z.object({ signedDate: z.number(), productId: z.string() });
const PAYLOAD = { signedDate: Date.UTC(2030, 0), productId: 'basic' };
const APPLE_ROOT = new X509Certificate(STORE_ENDPOINTS.apple.rootCertificate);
const otherChain = createCertificateChain();

function signAndVerify(payload, chain) {
  return verifySignedData(signWithChain(payload, chain), payloadSchema, chain.root.certificate);
}

it('returns a payload signed under the root', () => {
  expect(signAndVerify(PAYLOAD, createCertificateChain())).toEqual(PAYLOAD);
});

it('accepts a leaf that expired after the payload was signed', () => {
  const payload = { ...PAYLOAD, signedDate: Date.UTC(2021, 0) };
  const chain = createCertificateChain({ leaf: { expiryYear: 2022 } });
  expect(signAndVerify(payload, chain)).toEqual(payload);
});

it.each([
  ['a leaf without the receipt-signing extension', { leaf: { extensionIds: [] } }],
  ['a leaf that expired before the payload was signed', { leaf: { expiryYear: 2029 } }],
  ['a leaf issued by another intermediate', { leaf: { issuer: otherChain.intermediate } }],
  ['an intermediate without its extension', { intermediate: { extensionIds: [] } }],
  ['an intermediate that is not an authority', { intermediate: { isAuthority: false } }],
  ['an expired intermediate', { intermediate: { expiryYear: 2029 } }],
  ['an intermediate issued by another root', { intermediate: { issuer: otherChain.root } }],
])('refuses %s', (_description, overrides) => {
  expect(signAndVerify(PAYLOAD, createCertificateChain(overrides))).toBeNull();
});

it('refuses a payload that was changed after signing', () => {
  const chain = createCertificateChain();
  const [header, , signature] = signWithChain(PAYLOAD, chain).split('.');
  const [, payload] = signWithChain({ ...PAYLOAD, productId: 'premium' }, chain).split('.');
  const jws = [header, payload, signature].join('.');
  expect(verifySignedData(jws, payloadSchema, chain.root.certificate)).toBeNull();
});

it('pins Apple Root CA - G3', () => {
  expect(APPLE_ROOT.fingerprint256.replaceAll(':', '').toLowerCase()).toBe(
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
});

it("lists the key identifier, basic constraints and key usage of Apple's root", () => {
  expect(listExtensionIds(APPLE_ROOT)).toEqual(['551d0e', '551d13', '551d0f']);
});
