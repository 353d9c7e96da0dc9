import type { Photo } from '@spinehound/mobile/Services';
import { MAX_PHOTO_EDGE } from '@spinehound/types';

const JPEG_QUALITY = 0.9;

/** Re-encodes `file` as an upright JPEG, which also drops its metadata, such as the location. */
export async function downscalePhoto(file: File): Promise<Omit<Photo, 'uri'>> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context.');
  // JPEG has no alpha channel, and would turn a transparent background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, blob };
}
