import {
  createNode,
  DATA_TYPE,
  encodeTensor,
  type Attributes,
  type DataType,
  type GraphNode,
} from './schema';

/** The name of a value, a float scalar, or a list of integers. */
export type Operand = string | number | number[];

/** The nodes and constants of an ONNX model. Each method returns the name of the value it adds. */
export class Graph {
  protected nodes: GraphNode[] = [];
  private valueCount = 0;

  addFloats(values: number[], shape = [values.length]): string {
    return this.apply('Constant', [], { value: encodeTensor('float32', values, shape) });
  }

  addIntegers(values: number[], shape = [values.length]): string {
    return this.apply('Constant', [], { value: encodeTensor('int64', values, shape) });
  }

  addNode(operator: string, inputs: string[], outputs: string[], attributes?: Attributes): void {
    this.nodes.push(createNode(operator, inputs, outputs, attributes));
  }

  apply(operator: string, operands: Operand[], attributes?: Attributes): string {
    const inputs = operands.map((operand) => {
      if (typeof operand === 'number') return this.addFloats([operand], []);
      return Array.isArray(operand) ? this.addIntegers(operand) : operand;
    });
    const output = this.createName();
    this.addNode(operator, inputs, [output], attributes);
    return output;
  }

  cast(value: string, dataType: DataType): string {
    return this.apply('Cast', [value], { to: DATA_TYPE[dataType] });
  }

  protected renameValue(oldName: string, newName: string): void {
    const rename = (name: string) => (name === oldName ? newName : name);
    for (const node of this.nodes) {
      if (node.inputs.includes(oldName)) node.inputs = node.inputs.map(rename);
      if (node.outputs.includes(oldName)) node.outputs = node.outputs.map(rename);
    }
  }

  protected createName(): string {
    return `value${this.valueCount++}`;
  }
}
