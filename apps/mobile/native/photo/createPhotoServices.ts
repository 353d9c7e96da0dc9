import { MAX_PHOTO_EDGE } from '@spinehound/types';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { Photo, PhotoServices, PickedPhoto } from '../../src/services/Services';

async function loadAsset({ uri, width, height }: Asset): Promise<Photo> {
  if (!uri || !width || !height) throw new Error('The picked asset has no uri or no size.');
  // A blob's bytes stay in native memory, so the upload costs the JavaScript thread nothing.
  const blob = await (await fetch(uri)).blob();
  return { uri, width, height, blob };
}

async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    maxWidth: MAX_PHOTO_EDGE,
    maxHeight: MAX_PHOTO_EDGE,
    // At a quality of 1, iOS returns a small HEIC file unconverted.
    quality: 0.9,
  });
  if (errorCode) throw new Error(`The image picker failed with code "${errorCode}".`);
  return assets.map((asset) => ({ load: () => loadAsset(asset) }));
}

export function createPhotoServices(): PhotoServices {
  return { pickPhotos };
}
