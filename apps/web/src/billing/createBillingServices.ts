import type { BillingServices } from '@spinehound/mobile/Services';

export function createBillingServices(): BillingServices {
  return {};
}
