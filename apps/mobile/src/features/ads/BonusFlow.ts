import { createStore } from 'zustand/vanilla';
import type { AdOutcome } from '../../services/ads';

export const POLL_INTERVAL_MS = 1500;
export const DELAY_NOTICE_MS = 10_000;
export const CONFIRMATION_TIMEOUT_MS = 60_000;

export type LoadFailure = 'noAd' | 'refused' | 'requestFailed';
type BusyPhase = 'loading' | 'showing' | 'confirming' | 'delayed';
export type BonusPhase =
  'idle' | BusyPhase | LoadFailure | 'closedEarly' | 'unconfirmed' | 'confirmed';

export function isBusyPhase(phase: BonusPhase): phase is BusyPhase {
  return ['loading', 'showing', 'confirming', 'delayed'].includes(phase);
}

interface BonusFlowSteps {
  /** Requests a ticket and loads an ad that carries it. */
  loadAd(wantedBookId: string | undefined, signal: AbortSignal): Promise<'loaded' | LoadFailure>;
  showAd(): Promise<AdOutcome>;
  refreshAccount(): Promise<unknown>;
}

/** The state machine from "Watch an ad" to the server's bonus. It never grants one itself. */
export class BonusFlow {
  readonly state = createStore<{ phase: BonusPhase }>(() => ({ phase: 'idle' }));
  private attempt = new AbortController();
  private isPollInFlight = false;

  constructor(private readonly steps: BonusFlowSteps) {}

  get phase(): BonusPhase {
    return this.state.getState().phase;
  }

  async watchAd(wantedBookId: string | undefined): Promise<void> {
    if (isBusyPhase(this.phase)) return;
    this.attempt = new AbortController();
    const { signal } = this.attempt;

    this.state.setState({ phase: 'loading' });
    const loadResult = await this.steps.loadAd(wantedBookId, signal);
    if (signal.aborted) return;
    if (loadResult !== 'loaded') return this.endAttempt(loadResult);

    this.state.setState({ phase: 'showing' });
    const outcome = await this.steps.showAd();
    if (signal.aborted) return;
    if (outcome === 'failed') return this.endAttempt('noAd');
    if (outcome === 'closedEarly') return this.endAttempt('closedEarly');

    this.state.setState({ phase: 'confirming' });
    this.startPolling(signal);
  }

  /** Reports a new bonus on the account. It overrides the device's view of how the ad ended. */
  confirmBonus(): void {
    const phasesAfterAd = ['showing', 'confirming', 'delayed', 'unconfirmed', 'closedEarly'];
    if (phasesAfterAd.includes(this.phase)) this.endAttempt('confirmed');
  }

  /** Stops polling, and prevents an ad that is still loading from being shown. */
  reset(): void {
    this.endAttempt('idle');
  }

  private endAttempt(phase: BonusPhase): void {
    this.attempt.abort();
    this.state.setState({ phase });
  }

  private async pollAccount(): Promise<void> {
    if (this.isPollInFlight) return;
    this.isPollInFlight = true;
    // The next poll retries, and the timeout reports a lasting failure.
    await this.steps.refreshAccount().catch(() => undefined);
    this.isPollInFlight = false;
  }

  private startPolling(signal: AbortSignal): void {
    const pollTimer = setInterval(() => void this.pollAccount(), POLL_INTERVAL_MS);
    const delayTimer = setTimeout(() => this.state.setState({ phase: 'delayed' }), DELAY_NOTICE_MS);
    const timeoutTimer = setTimeout(() => this.endAttempt('unconfirmed'), CONFIRMATION_TIMEOUT_MS);
    signal.addEventListener('abort', () => {
      clearInterval(pollTimer);
      clearTimeout(delayTimer);
      clearTimeout(timeoutTimer);
    });
  }
}
