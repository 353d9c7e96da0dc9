import type { BillingServices } from '../../src/services/Services';
import { StoreBilling } from './StoreBilling';

export function createBillingServices(): BillingServices {
  return { billing: new StoreBilling() };
}
