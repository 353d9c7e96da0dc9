import type { InferenceSession, Tensor } from 'onnxruntime-common';
import type { ModelDefinition, NetworkName, VisionRuntime } from '../runtime';
import type { GraphBuilder } from './GraphBuilder';
import { buildNetwork, NETWORK_VERSION } from '../networks/buildNetwork';

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  // Errors only.
  logSeverityLevel: 3,
  // Otherwise the runtime keeps a memory plan for each input size.
  enableMemPattern: false,
  // Otherwise each session's idle threads spin, which takes cores from the next session.
  // onnxruntime-react-native ignores this option.
  extra: { session: { force_spinning_stop: '1' } },
};

/** A plain array is fed as a list of int32. */
export type ModelInputs = Record<
  string,
  Tensor | number[] | { values: Uint8Array | Float32Array; shape: number[] }
>;

/** One ONNX Runtime session. */
export class Model {
  private constructor(
    private readonly runtime: VisionRuntime,
    private readonly session: InferenceSession,
  ) {}

  static loadNetwork(runtime: VisionRuntime, name: NetworkName): Promise<Model> {
    return Model.load(runtime, {
      id: `${name}-${NETWORK_VERSION}`,
      build: async () =>
        buildNetwork(name, await runtime.readNetwork(name), runtime.hasBlockedLayout ?? false),
    });
  }

  static loadGraph(runtime: VisionRuntime, graph: GraphBuilder): Promise<Model> {
    // Small messages are views of a pooled buffer.
    const bytes = graph.encode().slice();
    const checksum = bytes.reduce((hash, byte) => (Math.imul(hash, 31) + byte) >>> 0, 0);
    const definition = { id: `graph-${checksum}`, build: () => Promise.resolve(bytes) };
    // An arena for each graph would hold its largest images for good.
    return Model.load(runtime, definition, { ...SESSION_OPTIONS, enableCpuMemArena: false });
  }

  private static async load(
    runtime: VisionRuntime,
    definition: ModelDefinition,
    options = SESSION_OPTIONS,
  ): Promise<Model> {
    return new Model(runtime, await runtime.createSession(definition, options));
  }

  run(inputs: ModelInputs): Promise<InferenceSession.ReturnType> {
    const feeds: Record<string, Tensor> = {};
    for (const [name, input] of Object.entries(inputs)) feeds[name] = this.toTensor(input);
    return this.session.run(feeds);
  }

  dispose(): Promise<void> {
    return this.session.release();
  }

  private toTensor(input: ModelInputs[string]): Tensor {
    if (Array.isArray(input)) return new this.runtime.Tensor(Int32Array.from(input));
    if (!('values' in input)) return input;
    return input.values instanceof Float32Array
      ? new this.runtime.Tensor('float32', input.values, input.shape)
      : new this.runtime.Tensor('uint8', input.values, input.shape);
  }
}

export function getFloats(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (data instanceof Float32Array) return data;
  throw new TypeError(`Expected model output "${name}" to be float32`);
}

export function getIntegers(outputs: InferenceSession.ReturnType, name: string): Int32Array {
  const data = outputs[name]?.data;
  if (data instanceof Int32Array) return data;
  throw new TypeError(`Expected model output "${name}" to be int32`);
}
