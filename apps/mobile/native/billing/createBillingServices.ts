import type { BillingServices } from '../../src/services/Services';

export function createBillingServices(): BillingServices {
  return {};
}
