import { accountStatusResponseSchema, type Account, type AccountStatus } from '@spinehound/types';
import type { AxiosInstance } from 'axios';
import type { SyncPlatform } from '../platform';
import { AccountStorage } from '../replica/AccountStorage';
import { Replica } from '../replica/Replica';
import type { Session } from './Session';

/** Present if the device still had a session when it learned that the account is missing. */
const LOST_WHILE_SIGNED_IN_KEY = 'lostWhileSignedIn';

/** What a device stores of an account that it has no tokens for. */
export class SignedOutReplica {
  private readonly storage: AccountStorage;

  constructor(
    private readonly platform: SyncPlatform,
    readonly accountId: string,
  ) {
    this.storage = new AccountStorage(platform, accountId);
  }

  async fetchAccountStatus(publicApi: AxiosInstance): Promise<AccountStatus> {
    const response = await publicApi.post('/auth/account-status', { accountId: this.accountId });
    return accountStatusResponseSchema.parse(response.data).status;
  }

  /** False for the chunks that an interrupted wipe leaves. */
  async hasManifest(): Promise<boolean> {
    return (await this.storage.readManifest()) !== null;
  }

  async wasLostWhileSignedIn(): Promise<boolean> {
    return (await this.storage.readValue(LOST_WHILE_SIGNED_IN_KEY)) !== null;
  }

  markLostWhileSignedIn(): Promise<void> {
    return this.storage.runExclusive(() => this.storage.writeValue(LOST_WHILE_SIGNED_IN_KEY, '1'));
  }

  clearLostWhileSignedIn(): Promise<void> {
    return this.storage.runExclusive(() => this.storage.removeValue(LOST_WHILE_SIGNED_IN_KEY));
  }

  /**
   * Whether `account` may receive the rows of this missing account. Anyone can register an address,
   * so a device that had lost its access, as a stolen one does by a reset, needs a verified one.
   */
  async hasSameOwner(account: Account): Promise<boolean> {
    const manifest = await this.storage.readManifest();
    if (manifest?.metadata.account.email !== account.email) return false;
    return account.isEmailVerified === true || this.wasLostWhileSignedIn();
  }

  /** An interrupted transfer can be repeated, because the rows keep their ids and stamps. */
  async transferTo(session: Session): Promise<void> {
    const replica = await Replica.open(this.platform, this.accountId);
    if (replica) await session.importReplica(replica);
    await this.wipe();
  }

  wipe(): Promise<void> {
    return this.storage.runExclusive(() => this.storage.wipe());
  }
}
