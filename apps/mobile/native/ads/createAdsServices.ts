import type { AdsServices } from '../../src/services/Services';

export function createAdsServices(): AdsServices {
  return {};
}
