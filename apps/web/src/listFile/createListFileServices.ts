import type { ListFileServices } from '@spinehound/mobile/Services';

export function createListFileServices(): ListFileServices {
  return {};
}
