import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { startBrowserApp, type BrowserApp } from '../web/startBrowserApp';

const VIDEO_SIZE = { width: 720, height: 1280 };

/** One screen width in three seconds, at the 30 frames a second at which Chromium plays MJPEG. */
const SWEEP_PIXELS_PER_FRAME = 8;
const MARKER_HEIGHT = 8;

/** The single JPEG frame of a camera that rests on the middle of a picture. */
export async function renderStillVideo(imagePath: string): Promise<Buffer[]> {
  return [await sharp(imagePath).resize(VIDEO_SIZE).jpeg({ quality: 90 }).toBuffer()];
}

/**
 * The JPEG frames of a camera that sweeps across a picture and back. A white bar along each frame's
 * top edge gives the frame's left edge in the picture, as a fraction of the frame's width.
 */
export async function renderSweepVideo(imagePath: string): Promise<Buffer[]> {
  const { data, info } = await sharp(imagePath)
    .resize({ height: VIDEO_SIZE.height })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const frames: Buffer[] = [];
  for (let left = 0; left + VIDEO_SIZE.width <= info.width; left += SWEEP_PIXELS_PER_FRAME) {
    const marker = `<svg width="${VIDEO_SIZE.width}" height="${MARKER_HEIGHT}">
      <rect width="100%" height="100%"/>
      <rect width="${(100 * left) / info.width}%" height="100%" fill="white"/>
    </svg>`;
    const frame = sharp(data, { raw: info })
      .extract({ left, top: 0, ...VIDEO_SIZE })
      .composite([{ input: Buffer.from(marker), left: 0, top: 0 }]);
    frames.push(await frame.jpeg({ quality: 85, optimiseCoding: false }).toBuffer());
  }
  return [...frames, ...frames.toReversed()];
}

/** Starts the app in a Chromium whose camera plays `frames` in a loop. */
export async function startAppWithCamera(
  frames: Buffer[],
  extraArguments: string[] = [],
): Promise<BrowserApp> {
  const directory = await mkdtemp(join(tmpdir(), 'spinehound-camera-'));
  const videoPath = join(directory, 'camera.mjpeg');
  await writeFile(videoPath, frames);
  const app = await startBrowserApp({
    chromiumArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
      '--deny-permission-prompts',
      ...extraArguments,
    ],
  });

  async function close(): Promise<void> {
    await app.close();
    await rm(directory, { recursive: true });
  }

  return { ...app, close };
}
