import { Graph } from './Graph';
import { encodeMessage, repeatField, type Field } from './protobuf';
import {
  encodeNode,
  encodeValueInfo,
  GRAPH,
  MODEL,
  OPSET,
  type DataType,
  type Shape,
} from './schema';

const IR_VERSION = 9;
const OPSET_VERSION = 20;

/** Writes a small ONNX model. */
export class GraphBuilder extends Graph {
  private readonly fields: Field[] = [[GRAPH.name, 'graph']];

  addInput(name: string, dataType: DataType, shape: Shape): string {
    this.fields.push([GRAPH.input, encodeValueInfo(name, dataType, shape)]);
    return name;
  }

  /** Adds an input of sizes or offsets. It is fed as int32, so that callers need no BigInt. */
  addIndexInput(name: string, length: number): string {
    return this.cast(this.addInput(name, 'int32', [length]), 'int64');
  }

  /** Renames `value`, which must have `dataType`. An Identity node would copy it. */
  addOutput(name: string, dataType: DataType, value: string): void {
    this.renameValue(value, name);
    this.fields.push([GRAPH.output, encodeValueInfo(name, dataType)]);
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
    const graph = encodeMessage([
      ...this.fields,
      ...repeatField(GRAPH.node, this.nodes.map(encodeNode)),
    ]);
    return encodeMessage([
      [MODEL.irVersion, IR_VERSION],
      [MODEL.graph, graph],
      [MODEL.opsetImport, encodeMessage([[OPSET.version, OPSET_VERSION]])],
    ]);
  }
}
