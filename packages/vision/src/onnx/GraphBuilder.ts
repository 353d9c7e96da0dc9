import { encodeMessage, type Field } from './protobuf';
import {
  createNode,
  DATA_TYPE,
  encodeNode,
  encodeTensor,
  encodeValueInfo,
  GRAPH,
  MODEL,
  OPSET,
  type Attributes,
  type DataType,
  type Shape,
} from './schema';

const IR_VERSION = 9;
const OPSET_VERSION = 20;

/** Writes a small ONNX model. Each method returns the name of the value that it adds. */
export class GraphBuilder {
  private readonly fields: Field[] = [[GRAPH.name, 'graph']];

  addInput(name: string, dataType: DataType, shape: Shape): string {
    this.fields.push([GRAPH.input, encodeValueInfo(name, dataType, shape)]);
    return name;
  }

  /** Adds an input of sizes or offsets. It is fed as int32, so that callers need no BigInt. */
  addIndexInput(name: string, length: number): string {
    return this.cast(this.addInput(name, 'int32', [length]), 'int64');
  }

  addOutput(name: string, dataType: DataType, value: string): void {
    this.addNode('Cast', [value], [name], { to: DATA_TYPE[dataType] });
    this.fields.push([GRAPH.output, encodeValueInfo(name, dataType)]);
  }

  addFloats(values: number[], shape = [values.length]): string {
    const name = this.createName();
    this.fields.push([GRAPH.initializer, encodeTensor(name, 'float32', values, shape)]);
    return name;
  }

  addIntegers(values: number[], shape = [values.length]): string {
    const name = this.createName();
    this.fields.push([GRAPH.initializer, encodeTensor(name, 'int64', values, shape)]);
    return name;
  }

  addNode(operator: string, inputs: string[], outputs: string[], attributes?: Attributes): void {
    this.fields.push([GRAPH.node, encodeNode(createNode(operator, inputs, outputs, attributes))]);
  }

  /** Applies an operator. A number input is a float scalar; an array is a list of integers. */
  apply(operator: string, inputs: (string | number | number[])[], attributes?: Attributes): string {
    const inputNames = inputs.map((input) => {
      if (typeof input === 'number') return this.addFloats([input], []);
      return Array.isArray(input) ? this.addIntegers(input) : input;
    });
    const output = this.createName();
    this.addNode(operator, inputNames, [output], attributes);
    return output;
  }

  cast(value: string, dataType: DataType): string {
    return this.apply('Cast', [value], { to: DATA_TYPE[dataType] });
  }

  /** Takes one element of the first axis. */
  select(value: string, index: number): string {
    return this.apply('Gather', [value, this.addIntegers([index], [])]);
  }

  /** Subtracts from each element the one `distance` before it on `axis`. */
  differentiate(value: string, axis: number, distance = 1): string {
    const later = this.apply('Slice', [value, [distance], [Number.MAX_SAFE_INTEGER], [axis]]);
    return this.apply('Sub', [later, this.apply('Slice', [value, [0], [-distance], [axis]])]);
  }

  encode(): Uint8Array {
    return encodeMessage([
      [MODEL.irVersion, IR_VERSION],
      [MODEL.graph, encodeMessage(this.fields)],
      [MODEL.opsetImport, encodeMessage([[OPSET.version, OPSET_VERSION]])],
    ]);
  }

  private createName(): string {
    return `value${this.fields.length}`;
  }
}
