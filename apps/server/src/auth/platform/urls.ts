import {
  APP_LINK_SCHEME,
  SIGN_IN_RETURN_PATH,
  type ProviderName,
  type SignInClient,
} from '@spinehound/types';
import type { Settings } from '../../settings';

type ReturnParameters = { code: string } | { error: 'cancelled' | 'failed' };

/** Each provider has its own redirect URI, so that one cannot answer another's attempt. */
export function buildCallbackUrl(settings: Settings, provider: ProviderName): URL {
  return new URL(`/auth/platform/${provider}/callback`, settings.PUBLIC_URL);
}

export function buildReturnUrl(
  settings: Settings,
  client: SignInClient,
  result: ReturnParameters,
): string {
  const prefix = client === 'phone' ? `${APP_LINK_SCHEME}://` : `${settings.PUBLIC_URL}/`;
  return `${prefix}${SIGN_IN_RETURN_PATH}?${new URLSearchParams(result).toString()}`;
}
