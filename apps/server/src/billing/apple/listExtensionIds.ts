import type { X509Certificate } from 'node:crypto';

const SEQUENCE_TAG = 0x30;
const OBJECT_IDENTIFIER_TAG = 0x06;
const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

/** Returns the contents of the consecutive DER elements in `der` that have `tag`. */
function selectElements(der: Buffer, tag: number): Buffer[] {
  const contents: Buffer[] = [];
  let offset = 0;
  while (offset < der.length) {
    const lengthByte = der.readUInt8(offset + 1);
    const longLengthSize = lengthByte > LONG_LENGTH_FLAG ? lengthByte - LONG_LENGTH_FLAG : 0;
    const length = longLengthSize > 0 ? der.readUIntBE(offset + 2, longLengthSize) : lengthByte;
    const start = offset + 2 + longLengthSize;
    if (der.readUInt8(offset) === tag) contents.push(der.subarray(start, start + length));
    offset = start + length;
  }
  return contents;
}

/**
 * Returns the object identifiers of the certificate's extensions, as hexadecimal DER. Node has no
 * accessor for them, and a byte search would also match inside other fields.
 */
export function listExtensionIds({ raw }: X509Certificate): string[] {
  return selectElements(raw, SEQUENCE_TAG)
    .flatMap((certificate) => selectElements(certificate, SEQUENCE_TAG).slice(0, 1))
    .flatMap((tbsCertificate) => selectElements(tbsCertificate, EXTENSIONS_TAG))
    .flatMap((extensionsField) => selectElements(extensionsField, SEQUENCE_TAG))
    .flatMap((extensionList) => selectElements(extensionList, SEQUENCE_TAG))
    .flatMap((extension) => selectElements(extension, OBJECT_IDENTIFIER_TAG))
    .map((identifier) => identifier.toString('hex'));
}
