import type { Clock } from '@spinehound/server/context';

/** Real time plus an offset that only increases. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private readonly listeners: (() => Promise<void>)[] = [];

  now(): number {
    return Date.now() + this.offsetMs;
  }

  /** Resolves after every `onAdvance` listener has handled the new time. */
  async advance(durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    for (const listener of this.listeners) await listener();
  }

  onAdvance(listener: () => Promise<void>): void {
    this.listeners.push(listener);
  }
}
