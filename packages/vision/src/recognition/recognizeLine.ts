import type { Frame } from '../frame';
import { clipRegion, FRAME_AXES, getUnion, projectBox } from '../geometry';
import { getFrameInputs } from '../graphs/frameInputs';
import { getGridInputs, type Crop } from '../graphs/samplingGrid';
import type { Models } from '../models';
import { getFloats, getIntegers } from '../onnx/Model';
import { decodeReading, type Reading } from './reading';

export async function recognizeLine(models: Models, frame: Frame, crop: Crop): Promise<Reading> {
  const { along, across } = crop.cells.map((cell) => projectBox(cell, FRAME_AXES)).reduce(getUnion);
  const region = { left: along.start, top: across.start, right: along.end, bottom: across.end };
  const { left, top, right, bottom } = clipRegion(region, frame);
  const image = await models.lineCrop.run({
    ...getFrameInputs(frame),
    start: [top, left],
    end: [bottom, right],
    // GridSample's coordinates run from −1 to 1 over the region.
    ...getGridInputs(crop, ({ x, y }) => ({
      x: (2 * (x - left)) / (right - left) - 1,
      y: (2 * (y - top)) / (bottom - top) - 1,
    })),
  });
  const outputs = await models.candidates.run(await models.recognizer.run(image));
  const classes = getIntegers(outputs, 'classes');
  return decodeReading(classes, getFloats(outputs, 'scores'), models.characters);
}
