import type { Frame } from '../frame';
import { clamp, getBoundingRegion, type OrientedBox, type Size } from '../geometry';
import { getFrameInputs } from '../graphs/frameInputs';
import { getGridInputs } from '../graphs/samplingGrid';
import type { Models } from '../models';
import { getFloats, getIntegers } from '../onnx/Model';
import { decodeReading, type Reading } from './reading';

/** A box of the frame, read in the direction of its angle, and the size that it is sampled at. */
export interface Crop {
  box: OrientedBox;
  size: Size;
}

export async function recognizeLine(models: Models, frame: Frame, crop: Crop): Promise<Reading> {
  const region = getBoundingRegion(crop.box);
  const left = clamp(Math.floor(region.left), 0, frame.width - 1);
  const top = clamp(Math.floor(region.top), 0, frame.height - 1);
  const right = clamp(Math.ceil(region.right), left + 1, frame.width);
  const bottom = clamp(Math.ceil(region.bottom), top + 1, frame.height);
  const image = await models.lineCrop.run({
    ...getFrameInputs(frame),
    start: [top, left],
    end: [bottom, right],
    // GridSample's coordinates run from −1 to 1 over the region.
    ...getGridInputs(crop.box, crop.size, ({ x, y }) => ({
      x: (2 * (x - left)) / (right - left) - 1,
      y: (2 * (y - top)) / (bottom - top) - 1,
    })),
  });
  const outputs = await models.candidates.run(await models.recognizer.run(image));
  const classes = getIntegers(outputs, 'classes');
  return decodeReading(classes, getFloats(outputs, 'scores'), models.characters);
}
