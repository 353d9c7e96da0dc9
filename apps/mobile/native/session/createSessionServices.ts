import type { SessionServices } from '../../src/services/Services';

export function createSessionServices(): SessionServices {
  return {};
}
