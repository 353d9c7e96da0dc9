import type { SessionServices } from '@spinehound/mobile/Services';

export function createSessionServices(): SessionServices {
  return {};
}
