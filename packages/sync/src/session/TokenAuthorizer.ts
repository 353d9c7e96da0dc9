import { tokenPairSchema } from '@spinehound/types';
import { CanceledError, type AxiosInstance } from 'axios';
import type { Authorizer } from '../api/apiClients';
import { getApiErrorCode } from '../api/errors';
import type { SyncPlatform } from '../platform';
import {
  formatAuthorization,
  KEYCHAIN_LOCK,
  readCredentials,
  writeCredentials,
  type StoredCredentials,
} from './credentials';

/** With `accountMissingNeedsProof`, only a verified address recovers the missing account's rows. */
export type SignOutReason =
  'expired' | 'accountDeleted' | 'accountMissing' | 'accountMissingNeedsProof';

// Only these codes end a session. A 401 from a proxy or a captive portal carries neither.
const REFUSAL_REASONS: Partial<Record<string, SignOutReason>> = {
  invalid_refresh_token: 'expired',
  account_deleted: 'accountDeleted',
  account_missing: 'accountMissing',
};

type RefusalHandler = (refused: StoredCredentials, reason: SignOutReason) => Promise<void>;

/** Holds one account's tokens and refreshes them, one app instance at a time. */
export class TokenAuthorizer implements Authorizer {
  constructor(
    private readonly platform: SyncPlatform,
    private readonly publicApi: AxiosInstance,
    public credentials: StoredCredentials,
    private readonly onRefusal: RefusalHandler,
  ) {}

  getAuthorization(): string {
    return formatAuthorization(this.credentials);
  }

  renewAuthorization(refusedAuthorization: string): Promise<string> {
    const { accountId } = this.credentials;
    return this.platform.coordinator.runExclusive(`refresh/${accountId}`, async () => {
      const stored = await readCredentials(this.platform.keychain);
      if (stored?.accountId !== accountId) throw new CanceledError('The session has ended.');
      this.credentials = stored;
      // If they differ, a concurrent request or another instance has refreshed already.
      if (this.getAuthorization() === refusedAuthorization) await this.refreshTokens(stored);
      return this.getAuthorization();
    });
  }

  private async refreshTokens(expired: StoredCredentials): Promise<void> {
    const { keychain, coordinator } = this.platform;
    const { refreshToken, accountId } = expired;
    try {
      const response = await this.publicApi.post('/auth/refresh', { refreshToken });
      this.credentials = { ...tokenPairSchema.parse(response.data), accountId };
    } catch (error) {
      const reason = REFUSAL_REASONS[getApiErrorCode(error) ?? ''];
      if (reason) await this.onRefusal(expired, reason);
      throw error;
    }

    const renewed = this.credentials;
    await coordinator.runExclusive(KEYCHAIN_LOCK, async () => {
      // The user may have signed out while the request was in flight.
      const stored = await readCredentials(keychain);
      if (stored?.refreshToken === refreshToken) await writeCredentials(keychain, renewed);
    });
    coordinator.notifyOthers();
  }
}
