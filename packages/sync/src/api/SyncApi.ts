import {
  accountSchema,
  pullResponseSchema,
  pushResponseSchema,
  type Account,
  type Edit,
  type PullResponse,
  type PushResponse,
} from '@spinehound/types';
import type { AxiosInstance } from 'axios';
import type { ServerClock } from '../ServerClock';
import { REQUEST_TIMEOUT_MS } from './apiClients';

// Lets a full batch through an uplink of about 30 kbit/s.
const UPLOAD_TIMEOUT_PER_EDIT_MS = 60;

/** The validated calls of the sync protocol. Each `serverTime` calibrates `clock`. */
export class SyncApi {
  constructor(
    private readonly http: AxiosInstance,
    private readonly clock: ServerClock,
  ) {}

  fetchAccount(signal?: AbortSignal): Promise<Account> {
    return this.clock.calibrateWith(async () =>
      accountSchema.parse((await this.http.get('/me', { signal })).data),
    );
  }

  fetchPage(
    cursor: string | null,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<PullResponse> {
    const params = { since: cursor, wait: waitSeconds };
    const timeout = REQUEST_TIMEOUT_MS + waitSeconds * 1000;
    return this.clock.calibrateWith(async () =>
      pullResponseSchema.parse((await this.http.get('/sync', { params, timeout, signal })).data),
    );
  }

  async sendEdits(edits: Edit[], cursor: string, signal?: AbortSignal): Promise<PushResponse> {
    const timeout = REQUEST_TIMEOUT_MS + edits.length * UPLOAD_TIMEOUT_PER_EDIT_MS;
    const response = await this.http.post('/sync', { edits, cursor }, { timeout, signal });
    return pushResponseSchema.parse(response.data);
  }
}
