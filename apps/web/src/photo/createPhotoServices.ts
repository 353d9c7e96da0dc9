import type { Photo, PhotoServices, PickedPhoto } from '@spinehound/mobile/Services';
import { pickFiles } from '../pickFiles';
import { downscalePhoto } from './downscalePhoto';

export function createPhotoServices(): PhotoServices {
  const objectUrls: string[] = [];

  async function loadFile(file: File): Promise<Photo> {
    const photo = await downscalePhoto(file);
    const uri = URL.createObjectURL(photo.blob);
    objectUrls.push(uri);
    return { ...photo, uri };
  }

  async function pickPhotos(): Promise<PickedPhoto[]> {
    const files = await pickFiles({ accept: 'image/*', multiple: true });
    if (files.length === 0) return [];
    // These photos replace those of the previous scan.
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    return files.map((file) => ({ load: () => loadFile(file) }));
  }

  return { pickPhotos };
}
