import type { ScanServices } from '@spinehound/mobile/Services';

export function createScanServices(): ScanServices {
  return {};
}
