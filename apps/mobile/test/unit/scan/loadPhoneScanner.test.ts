import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { getBundledModelDirectory } from '@spinehound/server/vision/nodeModels';
import { Image } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SAMPLE_SHELF_PATH } from '../../../../../dev/sampleShelf/shelfPath';
import { convertPixelData } from '../../../native/scan/convertPixelData';
import { loadPhoneScanner } from '../../../native/scan/loadPhoneScanner';
import { cacheModelFile } from '../../../native/scan/modelFiles';

// The native modules are replaced by their Node equivalents, and an asset's id is its file name.
vi.mock('onnxruntime-react-native', () => import('onnxruntime-node'));
vi.mock('react-native', () => ({ Image: {} }));
vi.mock('react-native-file-access', () => ({ Dirs: {}, FileSystem: {} }));
vi.mock('../../../native/scan/modelAssets', async () => ({
  MODEL_ASSETS: (await import('@spinehound/vision')).MODEL_FILE_NAMES,
}));

const MODEL_DIRECTORY = getBundledModelDirectory();
const MAX_FRAME_COUNT = 40;

/** Like Android's, it pads a chunk that extends past the end of the file. */
async function readFileChunk(path, offset, length, encoding) {
  const file = await fs.open(path);
  const { buffer } = await file.read(Buffer.alloc(length), 0, length, offset);
  await file.close();
  return buffer.toString(encoding);
}

beforeEach(() => {
  Dirs.CacheDir = mkdtempSync(join(tmpdir(), 'spinehound-cache-'));
  Object.assign(FileSystem, fs, {
    exists: async (path) => existsSync(path),
    mv: fs.rename,
    readFileChunk,
    cpAsset: (name, path) => fs.copyFile(name.replace(/^raw/, MODEL_DIRECTORY), path),
  });
});
afterEach(() => fs.rm(Dirs.CacheDir, { recursive: true }));

async function createDuneFrame() {
  const region = { left: 840, top: 300, width: 240, height: 420 };
  const pixels = await sharp(SAMPLE_SHELF_PATH).extract(region).ensureAlpha().raw().toBuffer();
  return convertPixelData({
    ...region,
    buffer: new Uint8Array(pixels).buffer,
    pixelFormat: 'RGBX',
  });
}

test.each([
  ['an iOS release', (name) => pathToFileURL(join(MODEL_DIRECTORY, name)).href],
  ['an Android release', (name) => name],
])('reads a spine with the model assets of %s', async (_build, getAssetUri) => {
  Image.resolveAssetSource = (name) => ({ uri: getAssetUri(name) });
  const frame = await createDuneFrame();
  const scanner = await loadPhoneScanner();
  await scanner.setTitles([{ id: 'dune', title: 'Dune' }]);

  let matchedTitles = [];
  for (let index = 0; index < MAX_FRAME_COUNT && matchedTitles.length === 0; index++) {
    const { spines } = await scanner.push(frame, index * 250);
    matchedTitles = spines.flatMap(({ match }) => match?.title ?? []);
  }
  await scanner.dispose();

  expect(matchedTitles).toEqual(['Dune']);
});

test('builds a model only once', async () => {
  const model = { id: 'graph', build: vi.fn(async () => Uint8Array.of(1, 2, 3)) };
  await cacheModelFile(model);
  await cacheModelFile(model);
  expect(model.build).toHaveBeenCalledOnce();
});

test('writes the whole model after an interrupted write', async () => {
  const model = { id: 'graph', build: async () => Uint8Array.of(1, 2, 3) };
  FileSystem.appendFile = vi.fn(fs.appendFile).mockImplementationOnce(async (path) => {
    await fs.appendFile(path, Uint8Array.of(1));
    throw new Error('No space left on device');
  });
  await expect(cacheModelFile(model)).rejects.toThrow('No space');

  const path = await cacheModelFile(model);

  expect([...(await fs.readFile(path))]).toEqual([1, 2, 3]);
});
