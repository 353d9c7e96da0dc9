import { matchSpineReads, TitleMatcher, type WantedTitle } from '@spinehound/logic';
import { decodeImage } from '@spinehound/server/vision/decodeImage';
import {
  createLiveScanner,
  createSpineReader,
  FRAME_INTERVAL_MS,
  type VisionRuntime,
} from '@spinehound/vision';
import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { FileScanner } from './runScanCommand';

/** Takes Photo Scan's path: the server reads the spines, and the device matches them. */
export async function createPhotoFileScanner(
  runtime: VisionRuntime,
  titles: WantedTitle[],
): Promise<FileScanner> {
  const reader = await createSpineReader(runtime);
  const matcher = new TitleMatcher(titles);
  return {
    async prepare(imagePath) {
      const bytes = await readFile(imagePath);
      return async () => {
        const spines = await reader.read(await decodeImage(bytes), titles);
        return { spines, matches: matchSpineReads(spines, matcher) };
      };
    },
    dispose: () => reader.dispose(),
  };
}

/** Treats the images of each directory as the frames of one scan. */
export async function createLiveFileScanner(
  runtime: VisionRuntime,
  titles: WantedTitle[],
): Promise<FileScanner> {
  const scanner = await createLiveScanner(runtime);
  await scanner.setTitles(titles);
  let scanDirectory: string | undefined;
  let timestampMs = 0;
  return {
    async prepare(imagePath) {
      if (dirname(imagePath) !== scanDirectory) await scanner.reset();
      scanDirectory = dirname(imagePath);
      timestampMs += FRAME_INTERVAL_MS;
      const bytes = await readFile(imagePath);
      return async () => {
        const { spines, hint } = await scanner.push(await decodeImage(bytes), timestampMs);
        const matches = spines.flatMap(({ match, box, corners }) =>
          match ? [{ ...match, box, corners }] : [],
        );
        return { spines, matches, hint };
      };
    },
    dispose: () => scanner.dispose(),
  };
}
