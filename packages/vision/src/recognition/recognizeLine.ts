import type { Frame } from '../frame';
import { getCropInputs } from '../graphs/cropGraph';
import type { Crop } from '../graphs/samplingGrid';
import type { Models } from '../models';
import { getFloats, getIntegers } from '../onnx/Model';
import { decodeReading, type Reading } from './reading';

/** The recognizer was trained on values from −1 to 1. */
const INPUT_AMPLITUDE = 1;

export async function recognizeLine(models: Models, frame: Frame, crop: Crop): Promise<Reading> {
  const image = await models.crop.run(getCropInputs(frame, crop, INPUT_AMPLITUDE));
  const outputs = await models.recognizer.run(image);
  const classes = getIntegers(outputs, 'classes');
  return decodeReading(classes, getFloats(outputs, 'scores'), models.characters);
}
