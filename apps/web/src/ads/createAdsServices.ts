import type { AdsServices } from '@spinehound/mobile/Services';

export function createAdsServices(): AdsServices {
  return {};
}
