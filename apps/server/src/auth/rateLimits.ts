import { HOUR_MS, MINUTE_MS } from '@spinehound/logic';
import type { RateLimit } from '../rateLimit/rateLimit';

// Limits by address are high because a school or a mobile carrier shares one address.
export const AUTH_RATE_LIMITS = {
  signUpByAddress: { name: 'sign_up_by_address', maxRequests: 100, windowMs: 15 * MINUTE_MS },
  loginByAddress: { name: 'login_by_address', maxRequests: 300, windowMs: 15 * MINUTE_MS },
  loginByEmail: { name: 'login_by_email', maxRequests: 10, windowMs: 15 * MINUTE_MS },
  resetByAddress: { name: 'reset_by_address', maxRequests: 100, windowMs: 15 * MINUTE_MS },
  platformByAddress: { name: 'platform_by_address', maxRequests: 300, windowMs: 15 * MINUTE_MS },
  statusByAddress: { name: 'status_by_address', maxRequests: 300, windowMs: 15 * MINUTE_MS },
  codeByEmail: { name: 'code_by_email', maxRequests: 5, windowMs: HOUR_MS },
  refreshByUser: { name: 'refresh_by_user', maxRequests: 300, windowMs: 15 * MINUTE_MS },
} satisfies Record<string, RateLimit>;
