import { MAX_PHOTO_EDGE } from '@spinehound/types';
import type { Frame } from '@spinehound/vision';
import sharp from 'sharp';

/** A small file can decompress to gigabytes, so larger images are refused from their header. */
const MAX_INPUT_PIXELS = 52_000_000;
/** sharp reports AVIF as "heif". It also renders SVG, whose cost has no bound. */
const DECODABLE_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

// libvips would keep recent photos in memory, and no photo is decoded twice.
sharp.cache(false);

export class ImageDecodeError extends Error {
  override name = 'ImageDecodeError';
}

/**
 * Decodes a JPEG, PNG, WebP or AVIF to upright pixels, at most `MAX_PHOTO_EDGE` on the long edge.
 * Throws `ImageDecodeError` for anything else.
 */
export async function decodeImage(bytes: Uint8Array): Promise<Frame> {
  try {
    const image = sharp(bytes, {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_PIXELS,
      // Many phone cameras write JPEGs that decode with warnings.
      failOn: 'error',
    });
    const { format } = await image.metadata();
    if (!DECODABLE_FORMATS.includes(format))
      throw new Error(`Unsupported image format "${format}"`);
    const { data, info } = await image
      .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height, channelOrder: 'RGBA' };
  } catch (cause) {
    throw new ImageDecodeError(
      `Cannot decode the image (limit: ${MAX_INPUT_PIXELS} pixels): ${String(cause)}`,
      { cause },
    );
  }
}
