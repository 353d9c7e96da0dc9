import { setImmediate as runMicrotasks } from 'node:timers/promises';
import { HOUR_MS } from '@spinehound/logic';
import { issueTokens } from '@spinehound/server/auth/tokens/issueTokens';
import { syncedRows } from '@spinehound/server/sync/schema';
import type { RowChange } from '@spinehound/types';
import { isAxiosError } from 'axios';
import { eq } from 'drizzle-orm';
import type { AppInstance } from './AppInstance';
import { backUpAccount } from './backUpAccount';
import { createUserChange } from './createUserChange';
import type { Step } from './history';
import { MemoryDevice } from './MemoryDevice';
import { Oracle } from './Oracle';
import { SimulatedNetwork } from './SimulatedNetwork';
import type { SimulationServer } from './startSimulationServer';

const YEAR_MS = 365 * 24 * HOUR_MS;

/**
 * Runs one history on three devices, the first of which has two tabs open. Clients await only
 * microtasks and the simulated network, so a history always runs the same way.
 */
export class Simulation {
  private readonly oracle: Oracle;
  private readonly network: SimulatedNetwork;
  private readonly apps: AppInstance[] = [];
  private readonly wallClockOffsetsMs = [0, YEAR_MS, -YEAR_MS];
  private readonly lastDeletions = new Map<AppInstance, RowChange>();
  private readonly unexpectedErrors: unknown[] = [];
  private restoreBackup?: () => Promise<void>;
  private uuidCount = 0;

  constructor(
    private readonly server: SimulationServer,
    private readonly userId: string,
  ) {
    this.oracle = new Oracle(server.clock.now());
    this.network = new SimulatedNetwork(async (request) => {
      const response = await server.sendRequest(request);
      this.oracle.observeExchange(request, response, server.clock.now());
      return response;
    });
  }

  async runHistory(steps: Step[]): Promise<void> {
    await this.signInDevices();
    await this.backUpDatabase();
    for (const step of steps) {
      this.server.clock.timeMs += step.elapsedMs;
      await this.runStep(step);
      await runMicrotasks();
      await this.relaunchKilledApps();
    }
    await this.assertConvergence();
    if (this.unexpectedErrors.length > 0) throw new AggregateError(this.unexpectedErrors);
  }

  private async signInDevices(): Promise<void> {
    const { clock, context } = this.server;
    const createUuid = () =>
      `00000000-0000-4000-8000-${String(++this.uuidCount).padStart(12, '0')}`;
    const devices = this.wallClockOffsetsMs.map((_, index) => {
      const getWallTimeMs = () => clock.now() + (this.wallClockOffsetsMs[index] ?? 0);
      return new MemoryDevice({ getWallTimeMs, getMonotonicMs: clock.now }, createUuid);
    });
    for (const [appIndex, device] of [...devices, ...devices.slice(0, 1)].entries()) {
      const { manager } = await this.launchApp(device, appIndex);
      if (manager.state.getState().session) continue;
      const tokens = await context.db.transaction((transaction) =>
        issueTokens(transaction, this.userId, clock.now()),
      );
      await this.runReliably(manager.signIn(tokens));
    }
  }

  private async runStep(step: Step): Promise<void> {
    const app = this.apps[step.appIndex % this.apps.length]!;
    switch (step.kind) {
      case 'edit':
        return this.saveUserChange(app, step);
      case 'startSync':
        return this.runInBackground(app, app.session.flush());
      case 'startPoll':
        return this.runInBackground(app, app.session.engine.waitForChanges());
      case 'killApp':
        return step.variantIndex % 4 === 0 ? app.kill() : app.killAfterWrites(step.targetIndex % 4);
      case 'changeWallClock':
        this.wallClockOffsetsMs[step.appIndex % 3] = ((step.variantIndex % 3) - 1) * YEAR_MS;
        return;
      case 'expireTokens':
        this.server.clock.timeMs += HOUR_MS;
        return;
      case 'backUpDatabase':
        return this.backUpDatabase();
      case 'restoreDatabase':
        return this.restoreBackup?.();
      default:
        return this.network[step.kind](step.targetIndex);
    }
  }

  private async saveUserChange(app: AppInstance, step: Step): Promise<void> {
    const { createId, saveChanges } = app.session;
    const change = createUserChange(app.state, step, createId(), this.lastDeletions.get(app));
    if (!change) return;
    try {
      await saveChanges([change]);
    } catch (error) {
      if (app.isKilled) return;
      throw error;
    }
    this.oracle.observeSave(change, app.state);
    if (change.fields.deleted) this.lastDeletions.set(app, change);
  }

  private async backUpDatabase(): Promise<void> {
    const restoreRows = await backUpAccount(this.server.context.db, this.userId);
    const modelState = structuredClone(this.oracle.model.state);
    this.restoreBackup = async () => {
      await restoreRows();
      this.oracle.model.state = structuredClone(modelState);
    };
  }

  private async launchApp(device: MemoryDevice, appIndex: number): Promise<AppInstance> {
    const app = await device.launchApp({ adapter: this.network.createAdapter(appIndex) });
    this.apps[appIndex] = app;
    return app;
  }

  private async relaunchKilledApps(): Promise<void> {
    for (const [appIndex, app] of this.apps.entries()) {
      if (!app.isKilled) continue;
      this.network.disconnectApp(appIndex);
      await this.launchApp(app.device, appIndex);
    }
  }

  private runInBackground(app: AppInstance, operation: Promise<void>): void {
    operation.catch((error: unknown) => {
      if (!isAxiosError(error) && !app.isKilled) this.unexpectedErrors.push(error);
    });
  }

  private async completeAllRequests(): Promise<void> {
    for (await runMicrotasks(); this.network.inFlightCount > 0; await runMicrotasks()) {
      await this.network.completeRequest(0);
    }
  }

  private async runReliably(operation: Promise<void>): Promise<void> {
    await Promise.all([operation, this.completeAllRequests()]);
  }

  private async assertConvergence(): Promise<void> {
    for (const app of this.apps) app.killAfterWrites(Infinity);
    await this.completeAllRequests();
    for (const { manager, session } of this.apps) {
      // During the history, no tab is told of the other's writes.
      await manager.loadStoredSession();
      // The first attempt fails if the device has yet to learn of a restore.
      await this.runReliably(session.flush().catch(session.flush));
    }
    for (const { session } of this.apps) await this.runReliably(session.flush());

    const { db } = this.server.context;
    const rows = await db.select().from(syncedRows).where(eq(syncedRows.userId, this.userId));
    this.oracle.assertServerRows(rows);
    for (const [appIndex, app] of this.apps.entries()) {
      this.oracle.assertDeviceState(app.state);
      this.oracle.assertDeviceState((await this.launchApp(app.device, appIndex)).state);
    }
  }
}
