import type { GreyImage } from './thumbnail';

/** A textured pixel of a thumbnail. Positions and gradients are in frame pixels. */
export interface Feature {
  x: number;
  y: number;
  value: number;
  gradientX: number;
  gradientY: number;
}

/** One feature is taken from each cell of a grid with about this many cells. */
const FEATURE_COUNT = 220;

/** Takes the pixel with the steepest gradient on the diagonal of each grid cell. */
export function selectFeatures({ values, width, height, pixelSize }: GreyImage): Feature[] {
  const cellSize = Math.max(1, Math.round(Math.sqrt((width * height) / FEATURE_COUNT)));
  const features: Feature[] = [];
  for (let top = 1; top + cellSize < height; top += cellSize) {
    for (let left = 1; left + cellSize < width; left += cellSize) {
      let bestIndex = 0;
      let bestSteepness = -1;
      for (let offset = 0; offset < cellSize; offset++) {
        const index = (top + offset) * width + left + offset;
        const deltaX = values[index + 1]! - values[index - 1]!;
        const deltaY = values[index + width]! - values[index - width]!;
        const steepness = deltaX * deltaX + deltaY * deltaY;
        if (steepness > bestSteepness) {
          bestIndex = index;
          bestSteepness = steepness;
        }
      }
      features.push({
        x: ((bestIndex % width) + 0.5) * pixelSize.x,
        y: (Math.floor(bestIndex / width) + 0.5) * pixelSize.y,
        value: values[bestIndex]!,
        gradientX: (values[bestIndex + 1]! - values[bestIndex - 1]!) / 2 / pixelSize.x,
        gradientY: (values[bestIndex + width]! - values[bestIndex - width]!) / 2 / pixelSize.y,
      });
    }
  }
  return features;
}
