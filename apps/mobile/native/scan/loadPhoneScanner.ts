import { createLiveScanner, type LiveScanner } from '@spinehound/vision';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { MODEL_ASSETS } from './modelAssets';
import { cacheModelFile, readAssetBytes, readAssetText } from './modelFiles';

export function loadPhoneScanner(): Promise<LiveScanner> {
  return createLiveScanner({
    Tensor,
    readNetwork: (name) => readAssetBytes(MODEL_ASSETS[name]),
    readDictionary: () => readAssetText(MODEL_ASSETS.dictionary),
    // By path, because this runtime drops the options of a model given as bytes.
    createSession: async (model, options) =>
      InferenceSession.create(await cacheModelFile(model), options),
  });
}
