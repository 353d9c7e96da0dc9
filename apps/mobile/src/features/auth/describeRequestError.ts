import { getApiErrorCode } from '@spinehound/sync';
import { isAxiosError } from 'axios';
import type { TFunction } from 'i18next';

export function describeRequestError(error: unknown, t: TFunction<'auth'>): string {
  if (!isAxiosError(error)) return t('requestErrors.unknown');
  if (!error.response) return t('requestErrors.unreachable');

  const code = getApiErrorCode(error);
  switch (code) {
    case 'rate_limited': {
      const retrySeconds = Number(error.response.headers['retry-after']);
      return t('requestErrors.rate_limited', { count: Math.ceil(retrySeconds / 60) });
    }
    case 'email_missing':
    case 'email_taken':
    case 'invalid_code':
    case 'invalid_credentials':
    case 'invalid_grant':
    case 'mail_unavailable':
      return t(`requestErrors.${code}`);
    default:
      return t('requestErrors.unknown');
  }
}
