import { MAX_PHOTO_EDGE } from '@spinehound/types';
import { Image } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { Photo, PhotoServices, PickedPhoto } from '../../src/services/Services';

async function loadAsset({ uri }: Asset): Promise<Photo> {
  if (!uri) throw new Error('The picked asset has no uri.');
  // On Android the asset's own size is not upright for EXIF orientations 5 and 7.
  const { width, height } = await Image.getSize(uri);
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
