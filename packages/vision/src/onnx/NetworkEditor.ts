import {
  decodeMessage,
  encodeMessage,
  getBytesFields,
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
  TENSOR,
  VALUE_INFO,
  type GraphNode,
} from './schema';

/** Edits the nodes of a network with one image input and one output. Weights are not decoded. */
export class NetworkEditor {
  private readonly modelFields: Field[];
  private readonly graphFields: Field[];
  private readonly nodes: GraphNode[];

  constructor(bytes: Uint8Array) {
    this.modelFields = decodeMessage(bytes);
    this.graphFields = getMessageField(this.modelFields, MODEL.graph);
    this.nodes = getBytesFields(this.graphFields, GRAPH.node).map(decodeNode);
  }

  findNodes(operator: string): GraphNode[] {
    return this.nodes.filter((node) => node.operator === operator);
  }

  findConsumers({ outputs }: GraphNode): GraphNode[] {
    return this.nodes.filter((node) => outputs.some((output) => node.inputs.includes(output)));
  }

  /** Returns the consumer of `node` if there is only one, and it has this operator. */
  findSoleConsumer(node: GraphNode | undefined, operator: string): GraphNode | undefined {
    const [consumer, ...others] = node ? this.findConsumers(node) : [];
    return others.length === 0 && consumer?.operator === operator ? consumer : undefined;
  }

  /** Returns the input of `node` that is a constant with a single float. */
  findScalarInput(node: GraphNode | undefined): { name: string; value: number } | undefined {
    for (const name of node?.inputs ?? []) {
      const producer = this.nodes.find(({ outputs }) => outputs[0] === name);
      if (producer?.operator !== 'Constant') continue;
      const tensor = getMessageField(producer.attributes.flatMap(decodeMessage), ATTRIBUTE.tensor);
      const [data] = getBytesFields(tensor, TENSOR.rawData);
      if (data?.length === Float32Array.BYTES_PER_ELEMENT) {
        return { name, value: new DataView(data.buffer, data.byteOffset).getFloat32(0, true) };
      }
    }
    return undefined;
  }

  replaceNode(node: GraphNode, ...replacements: GraphNode[]): void {
    this.nodes.splice(this.nodes.indexOf(node), 1, ...replacements);
  }

  /** Serializes the network, with an input `image` of any size and an output `probabilities`. */
  encode(): Uint8Array {
    const getName = (fieldNumber: number) =>
      getStringFields(getMessageField(this.graphFields, fieldNumber), VALUE_INFO.name)[0];
    const newNames = new Map([
      [getName(GRAPH.input), 'image'],
      [getName(GRAPH.output), 'probabilities'],
    ]);
    const rename = (names: string[]) => names.map((name) => newNames.get(name) ?? name);
    const nodes = this.nodes.map((node) =>
      encodeNode({ ...node, inputs: rename(node.inputs), outputs: rename(node.outputs) }),
    );
    const graph = encodeMessage([
      ...repeatField(GRAPH.node, nodes),
      ...omitFields(this.graphFields, GRAPH.node, GRAPH.input, GRAPH.output, GRAPH.valueInfo),
      [GRAPH.input, encodeValueInfo('image', 'float32', [1, 3, 'height', 'width'])],
      [GRAPH.output, encodeValueInfo('probabilities', 'float32')],
    ]);
    return encodeMessage([...omitFields(this.modelFields, MODEL.graph), [MODEL.graph, graph]]);
  }
}
