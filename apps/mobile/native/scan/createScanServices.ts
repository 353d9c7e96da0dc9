import type { ScanServices } from '../../src/services/Services';

export function createScanServices(): ScanServices {
  return {};
}
