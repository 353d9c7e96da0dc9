import type { Clock } from '../../context';

/** Shares the result of one request among callers. A failed request is not cached. */
export class CachedRequest<Value> {
  private entry?: { value: Promise<Value>; requestedAt: number };

  constructor(
    private readonly sendRequest: () => Promise<Value>,
    private readonly clock: Clock,
  ) {}

  getValue(maxAgeMs: number): Promise<Value> {
    const now = this.clock.now();
    if (!this.entry || now - this.entry.requestedAt > maxAgeMs) {
      this.entry = { value: this.sendRequest(), requestedAt: now };
      this.entry.value.catch(() => {
        this.entry = undefined;
      });
    }
    return this.entry.value;
  }
}
