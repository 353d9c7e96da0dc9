import type { Frame } from '@spinehound/vision';
import { expose, transfer } from 'comlink';

type Snapshot = VideoFrame | ImageBitmap;

const canvas = new OffscreenCanvas(0, 0);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
let planeBuffer = new Uint8Array();

function readBitmap(bitmap: ImageBitmap): Frame {
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  const { width, height } = bitmap;
  // Resizing reallocates, so the canvas only grows.
  if (canvas.width < width || canvas.height < height) Object.assign(canvas, { width, height });
  context.drawImage(bitmap, 0, 0);
  const { buffer } = context.getImageData(0, 0, width, height).data;
  return { pixels: new Uint8Array(buffer), width, height, channelOrder: 'RGBA' };
}

async function readVideoFrame(videoFrame: VideoFrame): Promise<Frame> {
  const { displayWidth: width, displayHeight: height } = videoFrame;
  const pixels = new Uint8Array(4 * width * height);
  await videoFrame.copyTo(pixels, { format: 'RGBA' });
  return { pixels, width, height, channelOrder: 'RGBA' };
}

/** The first plane is the luma of a YUV frame, so brightness needs no colour conversion. */
async function readFirstPlane(snapshot: Snapshot) {
  if (snapshot instanceof ImageBitmap) return { ...readBitmap(snapshot), bytesPerPixel: 4 };
  const { displayWidth: width, displayHeight: height } = snapshot;
  const byteCount = snapshot.allocationSize();
  if (planeBuffer.length < byteCount) planeBuffer = new Uint8Array(byteCount);
  const [layout] = await snapshot.copyTo(planeBuffer);
  if (!layout) throw new Error('The VideoFrame has no planes.');
  return { pixels: planeBuffer, width, height, bytesPerPixel: layout.stride / width };
}

async function convertToFrame(snapshot: Snapshot): Promise<Frame> {
  const frame =
    snapshot instanceof ImageBitmap ? readBitmap(snapshot) : await readVideoFrame(snapshot);
  snapshot.close();
  return transfer(frame, [frame.pixels.buffer]);
}

async function convertToThumbnail(snapshot: Snapshot, size: number): Promise<Uint8Array> {
  const { pixels, width, height, bytesPerPixel } = await readFirstPlane(snapshot);
  snapshot.close();
  return new Uint8Array(size * size).map((_, index) => {
    const row = Math.floor((Math.floor(index / size) * height) / size);
    const column = Math.floor(((index % size) * width) / size);
    return pixels[(row * width + column) * bytesPerPixel]!;
  });
}

// Reading a frame's pixels blocks for several display frames, so a worker does it.
const frameWorker = { convertToFrame, convertToThumbnail };
export type FrameWorker = typeof frameWorker;

expose(frameWorker);
