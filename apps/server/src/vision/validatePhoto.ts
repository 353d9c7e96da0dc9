import { MAX_PHOTO_EDGE } from '@spinehound/types';
import { imageDimensionsFromData } from 'image-dimensions';
import { ApiError } from '../http/ApiError';

export const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

export function createInvalidImageError(): ApiError {
  return new ApiError(400, 'invalid_image', 'The body is not a valid JPEG, PNG or WebP image.');
}

/** Checks the format and the dimensions in the image's header, without decoding any pixels. */
export function validatePhoto(bytes: Uint8Array): void {
  const header = imageDimensionsFromData(bytes);
  if (!header || !PHOTO_FORMATS.includes(header.type)) throw createInvalidImageError();

  const longEdge = Math.max(header.width, header.height);
  if (longEdge > MAX_PHOTO_EDGE) {
    const message = `The image's long edge is ${longEdge} px; the limit is ${MAX_PHOTO_EDGE} px.`;
    throw new ApiError(413, 'image_too_large', message);
  }
}
