import type { SharingServices } from '@spinehound/mobile/Services';

export function createSharingServices(): SharingServices {
  return {};
}
