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
  type RowRange,
  type Snapshot,
} from './pull/createSnapshotLoader';
import { pushEdits } from './push/pushEdits';

const PAGE_SIZE = 1000;
const NO_ROWS: RowRange = { afterSequence: 0, maxRowCount: 0 };

export class SyncService {
  private readonly loadSnapshot: LoadSnapshot;

  constructor(
    private readonly context: ServerContext,
    private readonly refreshTier: RefreshTier,
  ) {
    this.loadSnapshot = createSnapshotLoader(context);
  }

  async pushEdits(userId: string, request: PushRequest): Promise<PushResponse> {
    const { db, clock } = this.context;
    const { rejected, hasActiveRow } = await db.transaction((transaction) =>
      pushEdits(transaction, userId, request, clock.now()),
    );
    if (hasActiveRow) await this.loadSnapshotWithinCapacity(userId, NO_ROWS);
    return { rejected };
  }

  /** Returns the page after `since`. `hasChanged` also covers a change of the account alone. */
  async pullPage(
    userId: string,
    since: Cursor | undefined,
  ): Promise<{ page: Omit<PullResponse, 'serverTime'>; hasChanged: boolean }> {
    const afterSequence = since?.sequence ?? 0;
    const { head, rows, accountVersion } = await this.loadSnapshotWithinCapacity(userId, {
      afterSequence,
      maxRowCount: PAGE_SIZE + 1,
    });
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
  private async loadSnapshotWithinCapacity(userId: string, range: RowRange): Promise<Snapshot> {
    const { db, clock } = this.context;
    const snapshot = await this.loadSnapshot(userId, range);
    const { entitlements, activeCount } = snapshot;

    const { tier, tierExpiresAt } = entitlements;
    if (tier !== 'free' && tierExpiresAt && new Date(tierExpiresAt).getTime() <= clock.now()) {
      await this.refreshTier(userId);
    }
    if (activeCount <= getCapacity(entitlements, clock.now())) return snapshot;

    await db.transaction(async (transaction) =>
      enforceCapacity(transaction, await lockUser(transaction, userId), clock.now()),
    );
    return this.loadSnapshot(userId, range);
  }
}
