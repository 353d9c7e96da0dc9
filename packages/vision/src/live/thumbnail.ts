import type { Frame } from '../frame';
import type { Size, Vector } from '../geometry';
import { getFrameInputs } from '../graphs/frameInputs';
import { COARSE_FACTOR, OVERSAMPLING } from '../graphs/thumbnailGraph';
import type { Models } from '../models';
import { getFloats } from '../onnx/Model';

/** Grey levels relative to their surroundings. */
export interface GreyImage extends Size {
  values: Float32Array;
  /** The size of one of its pixels, in frame pixels. */
  pixelSize: Vector;
}

export interface Thumbnail {
  frameSize: Size;
  fine: GreyImage;
  coarse: GreyImage;
  /** The brightness of the frame's brightest area, from 0 to 255. */
  highlight: number;
  /** The energy of fine detail relative to coarser detail. It compares views of one scene. */
  sharpness: number;
  /** Whether it shows nothing, like a bare wall or a covered lens. */
  isBlank: boolean;
}

const COARSE_LONG_SIDE = 64;
/** In grey levels. */
const BLANK_CONTRAST = 6;

export async function createThumbnail(models: Models, frame: Frame): Promise<Thumbnail> {
  const scale = COARSE_LONG_SIDE / Math.max(frame.width, frame.height);
  const getSize = (factor: number) => ({
    width: Math.ceil(frame.width * scale) * factor,
    height: Math.ceil(frame.height * scale) * factor,
  });
  const sampled = getSize(COARSE_FACTOR * OVERSAMPLING);
  const outputs = await models.thumbnail.run({
    ...getFrameInputs(frame),
    size: [1, sampled.height, sampled.width, 4],
  });
  const getImage = (name: string, size: Size): GreyImage => ({
    ...size,
    values: getFloats(outputs, name),
    pixelSize: { x: frame.width / size.width, y: frame.height / size.height },
  });
  return {
    frameSize: { width: frame.width, height: frame.height },
    fine: getImage('fine', getSize(COARSE_FACTOR)),
    coarse: getImage('coarse', getSize(1)),
    highlight: getFloats(outputs, 'highlight')[0] ?? 0,
    sharpness: getFloats(outputs, 'sharpness')[0] || 0,
    isBlank: getFloats(outputs, 'coarse').every((value) => Math.abs(value) < BLANK_CONTRAST),
  };
}

/** Interpolates `image` at a position in frame pixels. Returns NaN outside the image. */
export function sampleImage(image: GreyImage, frameX: number, frameY: number): number {
  const { values, width, pixelSize } = image;
  const x = frameX / pixelSize.x - 0.5;
  const y = frameY / pixelSize.y - 0.5;
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < image.height - 1)) return NaN;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const weight = x - column;
  const upper = values[index]! * (1 - weight) + values[index + 1]! * weight;
  const lower = values[index + width]! * (1 - weight) + values[index + width + 1]! * weight;
  return upper + (lower - upper) * (y - row);
}
