import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { CallbackSigner } from './CallbackSigner';

export const CALLBACK_DELAY_MS = 20_000;
export const REPEAT_COUNT = 3;
// AdMob sends a callback up to six times, one second apart, until it gets a 200.
const MAX_ATTEMPTS = 6;
const RETRY_INTERVAL_MS = 1000;
const MAX_LOGGED_DELIVERIES = 20;

export const adModeSchema = z.enum(['grant', 'refuse', 'delay', 'repeat', 'drop']);
export type AdMode = z.infer<typeof adModeSchema>;

/** The server side of an ad network: it reports finished ads to the production callback route. */
export class AdNetwork {
  mode: AdMode = 'grant';
  adDurationSeconds = 3;
  readonly signer = new CallbackSigner();
  /** Newest first. */
  deliveries: { sentAt: Date; status: number }[] = [];
  private delayedQueries: { query: string; dueAt: number }[] = [];

  constructor(
    private readonly serverUrl: string,
    private readonly clock: { now(): number },
  ) {}

  async reportFinishedAd(ticket: string): Promise<void> {
    const query = this.signer.signCallback({ custom_data: ticket });
    switch (this.mode) {
      case 'grant':
        return this.sendCallback(query);
      case 'repeat':
        await Promise.all(Array.from({ length: REPEAT_COUNT }, () => this.sendCallback(query)));
        return;
      case 'delay':
        this.delayedQueries.push({ query, dueAt: this.clock.now() + CALLBACK_DELAY_MS });
        return;
      case 'refuse':
      case 'drop':
        return;
    }
  }

  async sendDueCallbacks(): Promise<void> {
    const now = this.clock.now();
    const dueQueries = this.delayedQueries.filter(({ dueAt }) => dueAt <= now);
    this.delayedQueries = this.delayedQueries.filter(({ dueAt }) => dueAt > now);
    await Promise.all(dueQueries.map(({ query }) => this.sendCallback(query)));
  }

  private async sendCallback(query: string): Promise<void> {
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
      const { status } = await fetch(`${this.serverUrl}/ads/callback?${query}`);
      const delivery = { sentAt: new Date(this.clock.now()), status };
      this.deliveries = [delivery, ...this.deliveries].slice(0, MAX_LOGGED_DELIVERIES);
      if (status === 200) return;
      await setTimeout(RETRY_INTERVAL_MS);
    }
  }
}
