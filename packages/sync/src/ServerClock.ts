import type { DeviceClock } from './platform';

/** The server's time and the device's wall time at one instant. */
export interface ClockAnchor {
  serverTimeMs: number;
  wallTimeMs: number;
}

/** Estimates the server's time. While the app runs, the device's wall clock has no effect on it. */
export class ServerClock {
  private monotonicOffsetMs: number;

  constructor(
    private readonly deviceClock: DeviceClock,
    anchor: ClockAnchor,
  ) {
    this.monotonicOffsetMs = anchor.serverTimeMs - deviceClock.getMonotonicMs();
    this.advanceByWallGap(anchor);
  }

  now(): number {
    return Math.round(this.deviceClock.getMonotonicMs() + this.monotonicOffsetMs);
  }

  createAnchor(): ClockAnchor {
    return { serverTimeMs: this.now(), wallTimeMs: this.deviceClock.getWallTimeMs() };
  }

  /** Adds the time since `anchor` that monotonic time missed in a sleep or restart. */
  advanceByWallGap(anchor: ClockAnchor): void {
    const wallGapMs = this.deviceClock.getWallTimeMs() - anchor.wallTimeMs;
    this.monotonicOffsetMs += Math.max(0, anchor.serverTimeMs + wallGapMs - this.now());
  }

  /**
   * Corrects the estimate by the `serverTime` of the response to `sendRequest`. The true time lies
   * between that and one round trip later, so an estimate in this range stays as it is.
   */
  async calibrateWith<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const startMs = this.deviceClock.getMonotonicMs();
    const response = await sendRequest();
    const earliestMs = Date.parse(response.serverTime);
    const latestMs = earliestMs + this.deviceClock.getMonotonicMs() - startMs;
    const estimateMs = this.now();
    this.monotonicOffsetMs += Math.min(Math.max(estimateMs, earliestMs), latestMs) - estimateMs;
    return response;
  }
}
