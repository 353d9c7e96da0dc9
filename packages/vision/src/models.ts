import { buildCropGraph } from './graphs/cropGraph';
import { buildDetectorInputGraph, buildTextRunsGraph } from './graphs/detectionGraphs';
import { buildEdgeProfileGraph } from './graphs/edgeProfileGraph';
import { buildShiftGraph } from './graphs/shiftGraph';
import { buildThumbnailGraph } from './graphs/thumbnailGraph';
import type { GraphBuilder } from './onnx/GraphBuilder';
import { Model } from './onnx/Model';
import type { NetworkName, VisionRuntime } from './runtime';

export type Models = Awaited<ReturnType<typeof loadModels>>;

/** Loads the two networks, and the graphs that do the per-pixel work around them. */
export async function loadModels(runtime: VisionRuntime) {
  const loaded: Model[] = [];
  const load = async (source: NetworkName | GraphBuilder) => {
    const model = await (typeof source === 'string'
      ? Model.loadNetwork(runtime, source)
      : Model.loadGraph(runtime, source));
    loaded.push(model);
    return model;
  };
  const dispose = async () => {
    for (const model of loaded.splice(0)) await model.dispose();
  };

  try {
    const dictionary = await runtime.readDictionary();
    return {
      /** The recognizer's classes: CTC's blank, the dictionary, and the space. */
      characters: ['', ...dictionary.replace(/\r?\n$/, '').split(/\r?\n/), ' '],
      detector: await load('detector'),
      recognizer: await load('recognizer'),
      uprightInput: await load(buildDetectorInputGraph(false)),
      rotatedInput: await load(buildDetectorInputGraph(true)),
      textRuns: await load(buildTextRunsGraph()),
      crop: await load(buildCropGraph()),
      edgeProfile: await load(buildEdgeProfileGraph()),
      thumbnail: await load(buildThumbnailGraph()),
      shift: await load(buildShiftGraph()),
      dispose,
    };
  } catch (error) {
    await dispose();
    throw error;
  }
}
