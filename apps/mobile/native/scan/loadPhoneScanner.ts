import { createLiveScanner, type LiveScanner } from '@spinehound/vision';
import { toByteArray } from 'base64-js';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { MODEL_ASSETS } from './modelAssets';
import { cacheModelFile, readAsset } from './modelFiles';

export function loadPhoneScanner(): Promise<LiveScanner> {
  return createLiveScanner({
    Tensor,
    readNetwork: async (name) => toByteArray(await readAsset(MODEL_ASSETS[name], 'base64')),
    readDictionary: () => readAsset(MODEL_ASSETS.dictionary, 'utf8'),
    // By path, because this runtime drops the options of a model given as bytes.
    createSession: async (model, options) =>
      InferenceSession.create(await cacheModelFile(model), options),
  });
}
