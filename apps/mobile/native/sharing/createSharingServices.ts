import type { SharingServices } from '../../src/services/Services';

export function createSharingServices(): SharingServices {
  return {};
}
