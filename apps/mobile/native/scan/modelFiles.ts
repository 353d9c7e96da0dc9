import type { ModelDefinition } from '@spinehound/vision';
import { fromByteArray } from 'base64-js';
import { Image, type ImageRequireSource } from 'react-native';
import { Dirs, FileSystem, type Encoding } from 'react-native-file-access';

/** Encoding a model in pieces of this size keeps the JavaScript thread responsive. */
const WRITE_CHUNK_BYTES = 256 * 1024;

/** An asset's `uri` is a Metro URL in a debug build, and a resource name in an Android release. */
async function copyAsset(uri: string, path: string): Promise<void> {
  if (!uri.startsWith('http')) return FileSystem.cpAsset(`raw/${uri}`, path, 'resource');
  const { ok, status } = await FileSystem.fetch(uri, { path });
  if (!ok) throw new Error(`GET ${uri} returned status ${status}.`);
}

export async function readAsset(asset: ImageRequireSource, encoding: Encoding): Promise<string> {
  const { uri } = Image.resolveAssetSource(asset);
  if (uri.startsWith('file://')) {
    return FileSystem.readFile(decodeURIComponent(uri.slice('file://'.length)), encoding);
  }
  const temporaryPath = `${Dirs.CacheDir}/asset-${asset}`;
  await copyAsset(uri, temporaryPath);
  const contents = await FileSystem.readFile(temporaryPath, encoding);
  await FileSystem.unlink(temporaryPath);
  return contents;
}

/** Returns the path of `model` in the cache directory, building it first if it is not there. */
export async function cacheModelFile(model: ModelDefinition): Promise<string> {
  const path = `${Dirs.CacheDir}/${model.id}.onnx`;
  if (await FileSystem.exists(path)) return path;

  const bytes = await model.build();
  // Renamed when complete, so that an interrupted write never leaves a truncated model at `path`.
  const temporaryPath = `${path}.partial`;
  await FileSystem.writeFile(temporaryPath, '');
  for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
    await FileSystem.appendFile(temporaryPath, fromByteArray(chunk), 'base64');
  }
  await FileSystem.mv(temporaryPath, path);
  return path;
}
