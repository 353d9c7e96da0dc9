import protobuf from 'protobufjs/minimal.js';

/** A field number and its value. A `number` is an integer; a nested message is its bytes. */
export type Field = [number, number | string | Uint8Array | { float: number }];

const WIRE_TYPE = { varint: 0, lengthDelimited: 2, fixed32: 5 };

export function encodeMessage(fields: Field[]): Uint8Array {
  // Unlike Writer.create(), the constructor never returns a Node Buffer.
  const writer = new protobuf.Writer();
  for (const [fieldNumber, value] of fields) {
    const writeTag = (wireType: number) => writer.uint32((fieldNumber << 3) | wireType);
    if (typeof value === 'number') writeTag(WIRE_TYPE.varint).int64(value);
    else if (typeof value === 'string') writeTag(WIRE_TYPE.lengthDelimited).string(value);
    else if ('float' in value) writeTag(WIRE_TYPE.fixed32).float(value.float);
    else writeTag(WIRE_TYPE.lengthDelimited).bytes(value);
  }
  return writer.finish();
}

export function repeatField(fieldNumber: number, values: readonly Field[1][]): Field[] {
  return values.map((value) => [fieldNumber, value]);
}

/** Decodes the integer and length-delimited fields of a message, without copying bytes. */
export function decodeMessage(bytes: Uint8Array): Field[] {
  const reader = new protobuf.Reader(bytes);
  const fields: Field[] = [];
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    const wireType = tag & 7;
    if (wireType === WIRE_TYPE.varint) fields.push([tag >>> 3, reader.int32()]);
    else if (wireType === WIRE_TYPE.lengthDelimited) fields.push([tag >>> 3, reader.bytes()]);
    else reader.skipType(wireType);
  }
  return fields;
}

export function getBytesFields(fields: Field[], fieldNumber: number): Uint8Array[] {
  return fields.flatMap(([number, value]) =>
    number === fieldNumber && typeof value === 'object' && !('float' in value) ? [value] : [],
  );
}

export function getIntegerFields(fields: Field[], fieldNumber: number): number[] {
  return fields.flatMap(([number, value]) =>
    number === fieldNumber && typeof value === 'number' ? [value] : [],
  );
}

export function getStringFields(fields: Field[], fieldNumber: number): string[] {
  return getBytesFields(fields, fieldNumber).map((bytes) =>
    protobuf.util.utf8.read(bytes, 0, bytes.length),
  );
}

/** Returns the fields of a nested message, or none if it is absent. */
export function getMessageField(fields: Field[], fieldNumber: number): Field[] {
  return getBytesFields(fields, fieldNumber).flatMap(decodeMessage);
}

export function omitFields(fields: Field[], ...fieldNumbers: number[]): Field[] {
  return fields.filter(([number]) => !fieldNumbers.includes(number));
}
