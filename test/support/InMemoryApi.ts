import { randomUUID } from 'node:crypto';
import { getRowKey, mergeEdit } from '@spinehound/logic';
import type { Account, Edit, SyncedRow, TokenPair } from '@spinehound/types';
import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { settleAxiosRequest } from '../../dev/simulation/settleAxiosRequest';

function createErrorResponse(status: number, code: string) {
  return { status, data: { error: { code, message: code } } };
}

/** An in-memory stand-in for one account's sign-in and sync routes, as an axios adapter. */
export class InMemoryApi {
  /** Makes every request fail in this way. */
  failureMode: 'offline' | 'timeout' | 401 | 500 | null = null;
  account: Omit<Account, 'serverTime'> = {
    id: randomUUID(),
    email: 'reader@example.com',
    tier: 'free',
    tierExpiresAt: null,
    tierAutoRenews: false,
    bonuses: [],
  };
  /** Such as `GET /me`, in the order of arrival. */
  readonly requestLog: string[] = [];
  private readonly changeLog: SyncedRow[] = [];
  private readonly rows = new Map<string, SyncedRow>();
  private readonly accessTokens = new Set<string>();
  private readonly changeListeners = new Set<() => void>();

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    this.requestLog.push(route);
    if (this.failureMode === 'offline')
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (this.failureMode === 'timeout') {
      await this.waitForTimeout(config, config.timeout);
      throw new AxiosError('Timeout', 'ECONNABORTED', config);
    }
    return settleAxiosRequest(config, await this.handleRequest(route, config));
  };

  issueTokens(): TokenPair {
    const accessToken = randomUUID();
    this.accessTokens.add(accessToken);
    return { accessToken, refreshToken: randomUUID() };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  listRows(): SyncedRow[] {
    return [...this.rows.values()];
  }

  applyEdits(edits: Omit<Edit, 'id'>[]): void {
    for (const edit of edits) {
      const row = mergeEdit(this.rows.get(getRowKey(edit)), edit);
      this.rows.set(getRowKey(edit), row);
      this.changeLog.push(row);
    }
    for (const listener of this.changeListeners) listener();
    this.changeListeners.clear();
  }

  private async handleRequest(route: string, config: InternalAxiosRequestConfig) {
    if (this.failureMode === 500) return createErrorResponse(500, 'internal_error');
    if (route.startsWith('POST /auth/')) {
      if (this.failureMode === 401) return createErrorResponse(401, 'invalid_refresh_token');
      return { status: 200, data: this.issueTokens() };
    }

    const accessToken = String(config.headers.Authorization).replace('Bearer ', '');
    if (this.failureMode === 401 || !this.accessTokens.has(accessToken)) {
      return createErrorResponse(401, 'unauthorized');
    }
    switch (route) {
      case 'GET /me':
        return { status: 200, data: { ...this.account, serverTime: new Date().toISOString() } };
      case 'POST /sync':
        this.applyEdits(JSON.parse(config.data).edits);
        return { status: 200, data: { rejected: [] } };
      case 'GET /sync':
        return { status: 200, data: await this.pullChanges(config) };
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private async pullChanges(config: InternalAxiosRequestConfig) {
    const since = Number(config.params.since);
    if (since === this.changeLog.length && config.params.wait > 0) {
      await this.waitForTimeout(config, config.params.wait * 1000, this.changeListeners);
    }
    return {
      cursor: String(this.changeLog.length),
      more: false,
      changes: [
        ...new Map(this.changeLog.slice(since).map((row) => [getRowKey(row), row])).values(),
      ],
      accountVersion: 0,
      serverTime: new Date().toISOString(),
    };
  }

  /** Rejects if the request is aborted. A call of one of `interrupters` resolves it early. */
  private waitForTimeout(
    { signal }: InternalAxiosRequestConfig,
    timeoutMs: number,
    interrupters?: Set<() => void>,
  ): Promise<void> {
    let timer: ReturnType<typeof setTimeout>;
    let handleAbort: () => void;
    return new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, timeoutMs);
      handleAbort = () => reject(new CanceledError());
      signal?.addEventListener('abort', handleAbort);
      interrupters?.add(resolve);
    }).finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    });
  }
}
