import {
  decodeMessage,
  encodeMessage,
  getBytesFields,
  getStringFields,
  repeatField,
  type Field,
} from './protobuf';

// Field numbers and enum values of onnx.proto.
export const MODEL = { irVersion: 1, graph: 7, opsetImport: 8 };
export const OPSET = { version: 2 };
export const GRAPH = { node: 1, name: 2, input: 11, output: 12, valueInfo: 13 };
export const TENSOR = { dims: 1, dataType: 2, int64Data: 7, rawData: 9 };
export const ATTRIBUTE = { name: 1, float: 2, int: 3, string: 4, tensor: 5, ints: 8, type: 20 };
export const VALUE_INFO = { name: 1, type: 2 };
export const DATA_TYPE = { float32: 1, uint8: 2, int32: 6, int64: 7 };
const NODE = { input: 1, output: 2, opType: 4, attribute: 5 };
const ATTRIBUTE_TYPE = { float: 1, int: 2, string: 3, tensor: 4, ints: 7 };
const TYPE = { tensorType: 1 };
const TENSOR_TYPE = { elementType: 1, shape: 2 };
const SHAPE = { dimension: 1 };
const DIMENSION = { value: 1, name: 2 };

export type DataType = keyof typeof DATA_TYPE;
/** A string names a dimension whose size varies between runs. */
export type Shape = (number | string)[];
/** A `Uint8Array` is a serialized tensor. */
export type Attributes = Record<
  string,
  number | number[] | string | Uint8Array | { float: number }
>;

export interface GraphNode {
  operator: string;
  inputs: string[];
  outputs: string[];
  /** Serialized AttributeProto messages. */
  attributes: Uint8Array[];
}

export function createNode(
  operator: string,
  inputs: string[],
  outputs: string[],
  attributes: Attributes = {},
): GraphNode {
  const encoded = Object.entries(attributes).map(([name, value]) =>
    encodeMessage([[ATTRIBUTE.name, name], ...getAttributeFields(value)]),
  );
  return { operator, inputs, outputs, attributes: encoded };
}

function getAttributeFields(value: Attributes[string]): Field[] {
  const createFields = (type: keyof typeof ATTRIBUTE_TYPE, values: Field[1][]): Field[] => [
    [ATTRIBUTE.type, ATTRIBUTE_TYPE[type]],
    ...repeatField(ATTRIBUTE[type], values),
  ];
  if (Array.isArray(value)) return createFields('ints', value);
  if (value instanceof Uint8Array) return createFields('tensor', [value]);
  if (typeof value === 'string') return createFields('string', [value]);
  return createFields(typeof value === 'number' ? 'int' : 'float', [value]);
}

export function encodeNode(node: GraphNode): Uint8Array {
  return encodeMessage([
    ...repeatField(NODE.input, node.inputs),
    ...repeatField(NODE.output, node.outputs),
    [NODE.opType, node.operator],
    ...repeatField(NODE.attribute, node.attributes),
  ]);
}

export function decodeNode(bytes: Uint8Array): GraphNode {
  const fields = decodeMessage(bytes);
  return {
    operator: getStringFields(fields, NODE.opType).join(),
    inputs: getStringFields(fields, NODE.input),
    outputs: getStringFields(fields, NODE.output),
    attributes: getBytesFields(fields, NODE.attribute),
  };
}

/** Declares a graph's input or output. Without `shape`, any shape is allowed. */
export function encodeValueInfo(name: string, dataType: DataType, shape?: Shape): Uint8Array {
  const tensorType: Field[] = [[TENSOR_TYPE.elementType, DATA_TYPE[dataType]]];
  if (shape) {
    const dimensions = shape.map((size) =>
      encodeMessage([[typeof size === 'number' ? DIMENSION.value : DIMENSION.name, size]]),
    );
    tensorType.push([TENSOR_TYPE.shape, encodeMessage(repeatField(SHAPE.dimension, dimensions))]);
  }
  return encodeMessage([
    [VALUE_INFO.name, name],
    [VALUE_INFO.type, encodeMessage([[TYPE.tensorType, encodeMessage(tensorType)]])],
  ]);
}

export function encodeTensor(
  dataType: 'float32' | 'int64',
  values: number[],
  shape: number[],
): Uint8Array {
  const data: Field[] =
    dataType === 'int64'
      ? repeatField(TENSOR.int64Data, values)
      : [[TENSOR.rawData, new Uint8Array(Float32Array.from(values).buffer)]];
  return encodeMessage([
    ...repeatField(TENSOR.dims, shape),
    [TENSOR.dataType, DATA_TYPE[dataType]],
    ...data,
  ]);
}
