import type { PhotoServices } from '../../src/services/Services';

export function createPhotoServices(): PhotoServices {
  return {};
}
