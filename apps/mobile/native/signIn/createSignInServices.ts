import type { SignInServices } from '../../src/services/Services';

export function createSignInServices(): SignInServices {
  return {};
}
