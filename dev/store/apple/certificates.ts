import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';
import {
  INTERMEDIATE_EXTENSION_ID,
  RECEIPT_SIGNING_EXTENSION_ID,
} from '@spinehound/server/billing/apple/verifySignedData';
import { signJws } from '@spinehound/server/crypto/jws';

const DER_TAGS = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  objectIdentifier: 0x06,
  utf8String: 0x0c,
  generalizedTime: 0x18,
  sequence: 0x30,
  set: 0x31,
  version: 0xa0,
  extensions: 0xa3,
};
const COMMON_NAME_ID = '550403';
const BASIC_CONSTRAINTS_ID = '551d13';
const ECDSA_WITH_SHA256_ID = '2a8648ce3d040302';

interface Signer {
  name: string;
  certificate: X509Certificate;
  privateKey: KeyObject;
}

interface CertificateOptions {
  name: string;
  /** Absent for a self-signed certificate. */
  issuer?: Signer;
  isAuthority?: boolean;
  extensionIds?: string[];
  expiryYear?: number;
}

type CertificateChain = Record<'root' | 'intermediate' | 'leaf', Signer>;

function encodeLength(length: number): Buffer {
  if (length < 0x80) return Buffer.of(length);
  if (length < 0x100) return Buffer.of(0x81, length);
  return Buffer.of(0x82, length >> 8, length & 0xff);
}

function encodeDer(tag: keyof typeof DER_TAGS, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  return Buffer.concat([Buffer.of(DER_TAGS[tag]), encodeLength(content.length), content]);
}

/** Encodes a sequence that starts with the object identifier `hexId`. */
function encodeAttribute(hexId: string, ...values: Buffer[]): Buffer {
  return encodeDer('sequence', encodeDer('objectIdentifier', Buffer.from(hexId, 'hex')), ...values);
}

function encodeName(name: string): Buffer {
  const commonName = encodeAttribute(COMMON_NAME_ID, encodeDer('utf8String', Buffer.from(name)));
  return encodeDer('sequence', encodeDer('set', commonName));
}

function encodeStartOfYear(year: number): Buffer {
  return encodeDer('generalizedTime', Buffer.from(`${year}0101000000Z`));
}

function encodeExtensions({ isAuthority, extensionIds = [] }: CertificateOptions): Buffer {
  const constraints = isAuthority
    ? encodeDer('sequence', encodeDer('boolean', Buffer.of(0xff)))
    : encodeDer('sequence');
  const extensions = [
    encodeAttribute(BASIC_CONSTRAINTS_ID, encodeDer('octetString', constraints)),
    ...extensionIds.map((id) => encodeAttribute(id, encodeDer('octetString', encodeDer('null')))),
  ];
  return encodeDer('extensions', encodeDer('sequence', ...extensions));
}

/** Creates a P-256 key and its X.509 version 3 certificate. */
function createSigner(options: CertificateOptions): Signer {
  const { name, expiryYear = 2200 } = options;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issuer = options.issuer ?? { name, privateKey };
  const serialNumber = encodeDer('integer', Buffer.of(1));
  const algorithm = encodeAttribute(ECDSA_WITH_SHA256_ID);
  const tbsCertificate = encodeDer(
    'sequence',
    encodeDer('version', encodeDer('integer', Buffer.of(2))),
    serialNumber,
    algorithm,
    encodeName(issuer.name),
    encodeDer('sequence', encodeStartOfYear(2020), encodeStartOfYear(expiryYear)),
    encodeName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    encodeExtensions(options),
  );
  const signature = sign('sha256', tbsCertificate, issuer.privateKey);
  const signatureValue = encodeDer('bitString', Buffer.of(0), signature);
  const der = encodeDer('sequence', tbsCertificate, algorithm, signatureValue);
  return { name, privateKey, certificate: new X509Certificate(der) };
}

/** Creates a chain with the structure of the App Store's. Tests use `overrides` to break it. */
export function createCertificateChain(
  overrides: Partial<Record<'intermediate' | 'leaf', Partial<CertificateOptions>>> = {},
): CertificateChain {
  const root = createSigner({ name: 'Dev Store Root', isAuthority: true });
  const intermediate = createSigner({
    name: 'Dev Store Intermediate',
    issuer: root,
    isAuthority: true,
    extensionIds: [INTERMEDIATE_EXTENSION_ID],
    ...overrides.intermediate,
  });
  const leaf = createSigner({
    name: 'Dev Store Receipt Signing',
    issuer: intermediate,
    extensionIds: [RECEIPT_SIGNING_EXTENSION_ID],
    ...overrides.leaf,
  });
  return { root, intermediate, leaf };
}

export function signWithChain(payload: object, chain: CertificateChain): string {
  const signers = [chain.leaf, chain.intermediate, chain.root];
  const x5c = signers.map(({ certificate }) => certificate.raw.toString('base64'));
  return signJws({ alg: 'ES256', x5c }, payload, chain.leaf.privateKey);
}
