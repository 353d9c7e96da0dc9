import { Graph } from './Graph';
import {
  decodeMessage,
  encodeMessage,
  getBytesFields,
  getIntegerFields,
  getMessageField,
  getStringFields,
  omitFields,
  repeatField,
  type Field,
} from './protobuf';
import {
  ATTRIBUTE,
  decodeNode,
  encodeNode,
  encodeValueInfo,
  GRAPH,
  MODEL,
  OPSET,
  TENSOR,
  VALUE_INFO,
  type DataType,
  type GraphNode,
} from './schema';

/** Returns the value that replaces the output of `node`, or undefined to keep the node. */
export type Rewrite = (network: NetworkEditor, node: GraphNode) => string | undefined;

/**
 * Edits a network with one input, `image`, and one output, `probabilities`. Weights are never decoded: a rewrite
 * computes new ones with nodes, which ONNX Runtime folds into constants on load.
 */
export class NetworkEditor extends Graph {
  private readonly modelFields: Field[];
  private readonly graphFields: Field[];

  constructor(bytes: Uint8Array) {
    super();
    this.modelFields = decodeMessage(bytes);
    this.graphFields = getMessageField(this.modelFields, MODEL.graph);
    this.nodes = getBytesFields(this.graphFields, GRAPH.node).map(decodeNode);
    this.renameValue(this.getValueName(GRAPH.input), 'image');
    this.renameValue(this.getValueName(GRAPH.output), 'probabilities');
  }

  /** Applies `rewrite` to each node with this operator. */
  rewriteNodes(operator: string, rewrite: Rewrite): void {
    for (const node of this.nodes.filter((candidate) => candidate.operator === operator)) {
      const replacement = rewrite(this, node);
      if (replacement === undefined) continue;
      this.nodes.splice(this.nodes.indexOf(node), 1);
      this.renameValue(replacement, node.outputs[0]!);
    }
    this.sortNodes();
  }

  /** Adds a copy of `node` with other inputs. */
  copyNode(node: GraphNode, inputs: string[]): string {
    const output = this.createName();
    this.nodes.push({ ...node, inputs, outputs: [output] });
    return output;
  }

  /** Returns the node that computes `value`, if it has this operator. */
  findProducer(value: string | undefined, operator: string): GraphNode | undefined {
    return this.nodes.find((node) => node.outputs[0] === value && node.operator === operator);
  }

  /** Returns the shape of a constant, or an empty list for any other value. */
  getShape(value: string | undefined): number[] {
    return getIntegerFields(this.getTensor(value), TENSOR.dims);
  }

  /** Returns the elements of a small float constant. */
  getFloats(value: string | undefined): number[] {
    const [data = new Uint8Array()] = getBytesFields(this.getTensor(value), TENSOR.rawData);
    return [...new Float32Array(new Uint8Array(data).buffer)];
  }

  /** TopK's count was an attribute before opset 10, and the networks are exported at several. */
  addTopK(input: string, count: number, outputs: [values: string, indices: string]): void {
    const opset = getMessageField(this.modelFields, MODEL.opsetImport);
    const [version = 0] = getIntegerFields(opset, OPSET.version);
    if (version < 10) this.addNode('TopK', [input], outputs, { k: count });
    else this.addNode('TopK', [input, this.addIntegers([count])], outputs);
  }

  /** Serializes the network, with an input `image` of any size and these outputs. */
  encode(outputs: Record<string, DataType>): Uint8Array {
    const graph = encodeMessage([
      ...repeatField(GRAPH.node, this.nodes.map(encodeNode)),
      ...omitFields(this.graphFields, GRAPH.node, GRAPH.input, GRAPH.output, GRAPH.valueInfo),
      [GRAPH.input, encodeValueInfo('image', 'float32', [1, 3, 'height', 'width'])],
      ...repeatField(
        GRAPH.output,
        Object.entries(outputs).map(([name, dataType]) => encodeValueInfo(name, dataType)),
      ),
    ]);
    return encodeMessage([...omitFields(this.modelFields, MODEL.graph), [MODEL.graph, graph]]);
  }

  private getTensor(value: string | undefined): Field[] {
    const attributes = this.findProducer(value, 'Constant')?.attributes ?? [];
    return getMessageField(attributes.flatMap(decodeMessage), ATTRIBUTE.tensor);
  }

  private getValueName(fieldNumber: number): string {
    return getStringFields(getMessageField(this.graphFields, fieldNumber), VALUE_INFO.name).join();
  }

  /** Sorts the nodes topologically, and drops those that the output does not depend on. */
  private sortNodes(): void {
    const producers = new Map(
      this.nodes.flatMap((node) => node.outputs.map((output) => [output, node] as const)),
    );
    const sorted = new Set<GraphNode>();
    // A stack, because the networks are deeper than Hermes lets native callbacks recurse.
    const stack = [producers.get('probabilities')];
    for (let node = stack.at(-1); node; node = stack.at(-1)) {
      const dependency = node.inputs
        .map((input) => producers.get(input))
        .find((producer) => producer && !sorted.has(producer));
      if (dependency) stack.push(dependency);
      else sorted.add(stack.pop()!);
    }
    this.nodes = [...sorted];
  }
}
