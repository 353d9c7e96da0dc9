import { constants, setPriority } from 'node:os';
import type { WantedTitle } from '@spinehound/logic';
import type { SpineRead } from '@spinehound/types';
import { createSpineReader, type SpineReader } from '@spinehound/vision';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { decodeImage } from './decodeImage';
import { createNodeRuntime } from './nodeModels';

let reader: SpineReader | undefined;

async function readPhoto(
  bytes: Uint8Array,
  titles: WantedTitle[],
  modelDirectory: string | undefined,
): Promise<SpineRead[]> {
  const frame = await decodeImage(bytes);
  reader ??= await createSpineReader(createNodeRuntime(modelDirectory));
  return reader.read(frame, titles);
}

export type ReadPhoto = typeof readPhoto;

// API requests and PostgreSQL get the cores first.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
// The operation cache would keep photos in memory after their requests.
sharp.cache(false);
workerpool.worker({ readPhoto });
