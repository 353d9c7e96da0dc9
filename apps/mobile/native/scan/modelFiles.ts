import type { ModelDefinition } from '@spinehound/vision';
import { fromByteArray, toByteArray } from 'base64-js';
import { Image, type ImageRequireSource } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

/** Files cross to native code as base64. Converting small chunks keeps the interface responsive. */
const CHUNK_BYTES = 128 * 1024;

/** An asset's `uri` is a Metro URL in a debug build, and a resource name in an Android release. */
async function copyAsset(uri: string, path: string): Promise<void> {
  if (!uri.startsWith('http')) return FileSystem.cpAsset(`raw/${uri}`, path, 'resource');
  const { ok, status } = await FileSystem.fetch(uri, { path });
  if (!ok) throw new Error(`GET ${uri} returned status ${status}.`);
}

async function readAsset<Contents>(
  asset: ImageRequireSource,
  readFile: (path: string) => Promise<Contents>,
): Promise<Contents> {
  const { uri } = Image.resolveAssetSource(asset);
  if (uri.startsWith('file://')) return readFile(decodeURIComponent(uri.slice('file://'.length)));
  const temporaryPath = `${Dirs.CacheDir}/asset-${asset}`;
  await copyAsset(uri, temporaryPath);
  const contents = await readFile(temporaryPath);
  await FileSystem.unlink(temporaryPath);
  return contents;
}

async function readFileBytes(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((await FileSystem.stat(path)).size);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    // Android pads a chunk that extends past the end of the file.
    const length = Math.min(CHUNK_BYTES, bytes.length - offset);
    bytes.set(toByteArray(await FileSystem.readFileChunk(path, offset, length, 'base64')), offset);
  }
  return bytes;
}

export function readAssetBytes(asset: ImageRequireSource): Promise<Uint8Array> {
  return readAsset(asset, readFileBytes);
}

export function readAssetText(asset: ImageRequireSource): Promise<string> {
  return readAsset(asset, (path) => FileSystem.readFile(path, 'utf8'));
}

/** Returns the path of `model` in the cache directory, building it first if it is not there. */
export async function cacheModelFile(model: ModelDefinition): Promise<string> {
  const path = `${Dirs.CacheDir}/${model.id}.onnx`;
  if (await FileSystem.exists(path)) return path;

  const bytes = await model.build();
  // Renamed when complete, so that an interrupted write never leaves a truncated model at `path`.
  const temporaryPath = `${path}.partial`;
  await FileSystem.writeFile(temporaryPath, '');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    await FileSystem.appendFile(temporaryPath, fromByteArray(chunk), 'base64');
  }
  await FileSystem.mv(temporaryPath, path);
  return path;
}
