import type { ListFileServices } from '../../src/services/Services';

export function createListFileServices(): ListFileServices {
  return {};
}
