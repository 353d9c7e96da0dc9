import type { SessionServices } from '../../src/services/Services';

export function createSessionServices(apiUrl: string): SessionServices {
  return { apiUrl };
}
