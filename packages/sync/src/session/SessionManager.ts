import { accountSchema, type TokenPair } from '@spinehound/types';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createAuthorizedApi, createPublicApi } from '../api/apiClients';
import type { SyncEnvironment } from '../platform';
import { AccountStorage, listStoredAccountIds } from '../replica/AccountStorage';
import { Replica } from '../replica/Replica';
import {
  formatAuthorization,
  KEYCHAIN_LOCK,
  readCredentials,
  writeCredentials,
  type StoredCredentials,
} from './credentials';
import { Session } from './Session';
import { SignedOutReplica } from './SignedOutReplica';
import { TokenAuthorizer, type SignOutReason } from './TokenAuthorizer';

export interface SessionManagerState {
  /** `failed` means that the keychain or the storage could not be read. */
  status: 'loading' | 'ready' | 'failed';
  session: Session | null;
  /** Why the server ended the last session. */
  signOutReason: SignOutReason | null;
}

/** Keeps the open session equal to the account in the keychain, which all app instances share. */
export class SessionManager {
  readonly publicApi: AxiosInstance;
  readonly state = createStore<SessionManagerState>(() => ({
    status: 'loading',
    session: null,
    signOutReason: null,
  }));
  private current?: { session: Session; authorizer: TokenAuthorizer; requests: AbortController };
  /** The accounts that the server has reported as missing since the last session opened. */
  private readonly missingAccountIds = new Set<string>();

  constructor(private readonly environment: SyncEnvironment) {
    this.publicApi = createPublicApi(environment);
  }

  /** Opens, refreshes or closes the session to match what is stored. Sends no request. */
  readonly loadStoredSession = async (): Promise<void> => {
    try {
      await this.environment.coordinator.runExclusive(KEYCHAIN_LOCK, () => this.matchKeychain());
    } catch {
      // An open session stays usable, and reports a storage failure at its next write.
      if (!this.current) this.state.setState({ status: 'failed' });
    }
  };

  readonly signIn = async (tokens: TokenPair): Promise<void> => {
    const headers = { Authorization: formatAuthorization(tokens) };
    const account = accountSchema.parse((await this.publicApi.get('/me', { headers })).data);
    await this.changeKeychain(async () => {
      const storage = new AccountStorage(this.environment, account.id);
      await storage.runExclusive(() => storage.initialize(account));
      await this.getSignedOutReplica(account.id).clearLostWhileSignedIn();
      await writeCredentials(this.environment.keychain, { ...tokens, accountId: account.id });
    });
    await this.reconcileSignedOutReplicas();
  };

  /** Wipes the account from the device, pending edits included. Also works in status `failed`. */
  readonly signOut = (signOutReason: SignOutReason | null = null): Promise<void> =>
    this.changeKeychain(async () => {
      const credentials = await readCredentials(this.environment.keychain).catch(
        () => this.current?.authorizer.credentials,
      );
      if (credentials) {
        await this.getSignedOutReplica(credentials.accountId).wipe();
        const { refreshToken } = credentials;
        // Signing out works offline. The token then stays valid, but no device holds it.
        this.publicApi.post('/auth/logout', { refreshToken }).catch(() => {});
      }
      await this.environment.keychain.deleteSecret();
      this.state.setState({ signOutReason });
    });

  /**
   * Wipes the stored replicas of deleted accounts, and moves those of missing accounts to their
   * owner's open session. Never rejects: a replica that fails stays as it is until the next call.
   */
  readonly reconcileSignedOutReplicas = async (): Promise<void> => {
    const accountIds = await listStoredAccountIds(this.environment).catch(() => []);
    for (const accountId of accountIds) {
      if (accountId === this.current?.session.accountId) continue;
      await this.reconcileReplica(this.getSignedOutReplica(accountId)).catch(() => {});
    }
  };

  /** Wipes the replicas of the accounts reported as missing, and no others. Sends no request. */
  readonly wipeMissingReplicas = (): Promise<void> =>
    this.environment.coordinator.runExclusive(KEYCHAIN_LOCK, async () => {
      const credentials = await readCredentials(this.environment.keychain);
      for (const accountId of this.missingAccountIds) {
        // Another instance may have signed in to the account, if a later restore returned it.
        if (accountId !== credentials?.accountId) await this.getSignedOutReplica(accountId).wipe();
      }
      this.missingAccountIds.clear();
      this.state.setState({ signOutReason: null });
    });

  /** Stops the session's timers and requests, and leaves what is stored. */
  closeSession(): void {
    this.current?.session.dispose();
    this.current?.requests.abort();
    this.current = undefined;
    this.state.setState({ session: null });
  }

  private handleRefusal(refused: StoredCredentials, signOutReason: SignOutReason): Promise<void> {
    return this.changeKeychain(async () => {
      const stored = await readCredentials(this.environment.keychain);
      if (stored?.refreshToken !== refused.refreshToken) return;
      const replica = this.getSignedOutReplica(refused.accountId);
      if (signOutReason === 'accountDeleted') await replica.wipe();
      if (signOutReason === 'accountMissing') {
        await replica.markLostWhileSignedIn();
        this.missingAccountIds.add(replica.accountId);
      }
      await this.environment.keychain.deleteSecret();
      this.state.setState({ signOutReason });
    });
  }

  private async reconcileReplica(replica: SignedOutReplica): Promise<void> {
    const { coordinator, keychain } = this.environment;
    const hasManifest = await replica.hasManifest();
    const status = hasManifest ? await replica.fetchAccountStatus(this.publicApi) : undefined;
    await coordinator.runExclusive(KEYCHAIN_LOCK, async () => {
      // Another instance may have signed in to the account, or wiped it, during the request.
      if ((await readCredentials(keychain))?.accountId === replica.accountId) return;
      if (!(await replica.hasManifest())) await replica.wipe();
      else if (status === 'deleted') await this.wipeDeletedReplica(replica);
      else if (status === 'missing') await this.recoverMissingReplica(replica);
    });
  }

  private async wipeDeletedReplica(replica: SignedOutReplica): Promise<void> {
    await replica.wipe();
    // Replaces a notice that promised the books were safe. Without one, the user may be another.
    if (this.state.getState().signOutReason)
      this.state.setState({ signOutReason: 'accountDeleted' });
  }

  private async recoverMissingReplica(replica: SignedOutReplica): Promise<void> {
    const session = this.current?.session;
    if (!session) {
      const needsProof = !(await replica.wasLostWhileSignedIn());
      this.missingAccountIds.add(replica.accountId);
      this.state.setState({
        signOutReason: needsProof ? 'accountMissingNeedsProof' : 'accountMissing',
      });
    } else if (await replica.hasSameOwner(session.state.getState().account)) {
      await replica.transferTo(session);
    }
  }

  private async changeKeychain(change: () => Promise<void>): Promise<void> {
    const { coordinator } = this.environment;
    await coordinator.runExclusive(KEYCHAIN_LOCK, async () => {
      await change();
      await this.matchKeychain();
    });
    coordinator.notifyOthers();
  }

  private async matchKeychain(): Promise<void> {
    const credentials = await readCredentials(this.environment.keychain);
    if (credentials && this.current?.session.accountId === credentials.accountId) {
      this.current.authorizer.credentials = credentials;
      return this.current.session.refreshFromStorage();
    }
    this.closeSession();
    if (credentials) await this.openSession(credentials);
    this.state.setState({ status: 'ready' });
  }

  private async openSession(credentials: StoredCredentials): Promise<void> {
    const { environment, publicApi } = this;
    const replica = await Replica.open(environment, credentials.accountId);
    // The iOS keychain outlives an uninstall, and any keychain outlives an interrupted sign-out.
    if (!replica) return environment.keychain.deleteSecret();

    const authorizer = new TokenAuthorizer(environment, publicApi, credentials, (refused, reason) =>
      this.handleRefusal(refused, reason),
    );
    const requests = new AbortController();
    const api = createAuthorizedApi(publicApi, authorizer, requests.signal);
    const session = new Session(replica, api, environment.createUuid);
    this.current = { session, authorizer, requests };
    this.missingAccountIds.clear();
    this.state.setState({ session, signOutReason: null });
  }

  private getSignedOutReplica(accountId: string): SignedOutReplica {
    return new SignedOutReplica(this.environment, accountId);
  }
}
