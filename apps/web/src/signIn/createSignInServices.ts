import type { SignInServices } from '@spinehound/mobile/Services';

export function createSignInServices(): SignInServices {
  return {};
}
