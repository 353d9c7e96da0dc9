import type { PhotoServices } from '@spinehound/mobile/Services';

export function createPhotoServices(): PhotoServices {
  return {};
}
