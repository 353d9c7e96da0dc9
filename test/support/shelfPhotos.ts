import sharp from 'sharp';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';

/** The Hobbit, Emma, Dune and Italian Cooking. A narrow crop is quick to read. */
export const CROP = { left: 668, top: 160, width: 496, height: 1100 };

/** The centre of each title's lettering, in fractions of the crop. */
export const TITLE_CENTERS = { Emma: { x: 0.34, y: 0.37 }, Dune: { x: 0.59, y: 0.34 } };

/** What a camera does to the upright picture for each EXIF orientation. sharp mirrors first. */
const STORED_TRANSFORMS = {
  1: { isMirrored: false, degrees: 0 },
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 270 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 90 },
};

export const EXIF_ORIENTATIONS = Object.keys(STORED_TRANSFORMS).map(Number);

export function cropShelf() {
  return sharp(SAMPLE_SHELF_PATH).extract(CROP);
}

/** Returns a JPEG that shows the upright crop only to a reader that honours `orientation`. */
export async function createShelfPhoto(orientation = 1): Promise<Buffer> {
  const { isMirrored, degrees } = STORED_TRANSFORMS[orientation];
  return sharp(await cropShelf().png().toBuffer())
    .flop(isMirrored)
    .rotate(degrees)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}
