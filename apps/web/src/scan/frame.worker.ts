import type { Frame } from '@spinehound/vision';
import { expose, transfer } from 'comlink';

const canvas = new OffscreenCanvas(0, 0);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });

/** Reading pixels back from the GPU blocks for several display frames, so a worker does it. */
function convertToFrame(bitmap: ImageBitmap): Frame {
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  const { width, height } = bitmap;
  // Resizing reallocates, so the canvas only grows.
  if (canvas.width < width || canvas.height < height) Object.assign(canvas, { width, height });
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { buffer } = context.getImageData(0, 0, width, height).data;
  const frame: Frame = { pixels: new Uint8Array(buffer), width, height, channelOrder: 'RGBA' };
  return transfer(frame, [buffer]);
}

const frameWorker = { convertToFrame };
export type FrameWorker = typeof frameWorker;

expose(frameWorker);
