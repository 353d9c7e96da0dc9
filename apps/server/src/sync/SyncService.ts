import { getCapacity } from '@spinehound/logic';
import type { PullResponse, PushRequest, PushResponse } from '@spinehound/types';
import type { RefreshTier } from '../billing/feature';
import type { ServerContext } from '../context';
import { lockUser } from '../users/lockUser';
import { assertSameEpoch, formatCursor, type Cursor } from './cursor';
import { enforceCapacity } from './enforceCapacity';
import {
  createSnapshotLoader,
  type LoadSnapshot,
  type Snapshot,
  type SnapshotRequest,
} from './pull/createSnapshotLoader';
import { EditWriter } from './push/EditWriter';

const PAGE_SIZE = 1000;
const AFTER_ALL_ROWS = Number.MAX_SAFE_INTEGER;

export class SyncService {
  private readonly loadSnapshot: LoadSnapshot;
  private readonly editWriter: EditWriter;

  constructor(
    private readonly context: ServerContext,
    private readonly refreshTier: RefreshTier,
  ) {
    this.loadSnapshot = createSnapshotLoader(context, PAGE_SIZE + 1);
    this.editWriter = new EditWriter(context);
  }

  async pushEdits(userId: string, request: PushRequest): Promise<PushResponse> {
    const { rejected, hasActiveRow } = await this.editWriter.writeBatch(userId, request);
    if (hasActiveRow) {
      await this.loadSnapshotWithinCapacity({ userId, afterSequence: AFTER_ALL_ROWS });
    }
    return { rejected };
  }

  /** Returns the page after `since`. `hasChanged` also covers a change of the account alone. */
  async pullPage(
    userId: string,
    since: Cursor | undefined,
  ): Promise<{ page: Omit<PullResponse, 'serverTime'>; hasChanged: boolean }> {
    const afterSequence = since?.sequence ?? 0;
    const snapshot = await this.loadSnapshotWithinCapacity({ userId, afterSequence });
    const { head, rows, accountVersion } = snapshot;
    assertSameEpoch(since, head);

    const [nextRow] = rows.splice(PAGE_SIZE);
    const page = {
      cursor: formatCursor(nextRow ? { ...head, sequence: nextRow.sequence - 1 } : head),
      more: nextRow !== undefined,
      changes: rows.map(({ sequence, ...row }) => row),
      accountVersion,
    };
    return { page, hasChanged: head.sequence > afterSequence };
  }

  /** Costs one query, unless the tier has expired or the active books exceed the capacity. */
  private async loadSnapshotWithinCapacity(request: SnapshotRequest): Promise<Snapshot> {
    const { userId } = request;
    const { db, clock } = this.context;
    const snapshot = await this.loadSnapshot(request);
    const { entitlements, activeCount } = snapshot;

    const { tier, tierExpiresAt } = entitlements;
    if (tier !== 'free' && tierExpiresAt && new Date(tierExpiresAt).getTime() <= clock.now()) {
      await this.refreshTier(userId);
    }
    if (activeCount <= getCapacity(entitlements, clock.now())) return snapshot;

    await db.transaction(async (transaction) =>
      enforceCapacity(transaction, await lockUser(transaction, userId), clock.now()),
    );
    return this.loadSnapshot(request);
  }
}
