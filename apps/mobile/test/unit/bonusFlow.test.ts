import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { showToast, useToastQueue } from '../../src/components/toast/toastQueue';
import {
  BonusFlow,
  CONFIRMATION_TIMEOUT_MS,
  DELAY_NOTICE_MS,
  POLL_INTERVAL_MS,
} from '../../src/features/ads/BonusFlow';
import { LimitSheetController } from '../../src/features/capacity/LimitSheetController';

let steps, flow;

beforeEach(() => {
  vi.useFakeTimers();
  steps = {
    loadAd: vi.fn().mockResolvedValue('loaded'),
    showAd: vi.fn().mockResolvedValue('rewarded'),
    refreshAccount: vi.fn().mockResolvedValue({}),
  };
  flow = new BonusFlow(steps);
});
afterEach(() => vi.useRealTimers());

describe('BonusFlow', () => {
  it('goes from loading to confirmed', async () => {
    const phases = [];
    flow.state.subscribe(({ phase }) => phases.push(phase));
    await flow.watchAd('book');
    flow.confirmBonus();
    expect(phases).toEqual(['loading', 'showing', 'confirming', 'confirmed']);
  });

  it.each(['noAd', 'refused', 'requestFailed'])('shows no ad after %s', async (failure) => {
    steps.loadAd.mockResolvedValue(failure);
    await flow.watchAd('book');
    expect(flow.phase).toBe(failure);
    expect(steps.showAd).not.toHaveBeenCalled();
  });

  it('reports an ad that fails to open as no ad', async () => {
    steps.showAd.mockResolvedValue('failed');
    await flow.watchAd('book');
    expect(flow.phase).toBe('noAd');
  });

  it('ignores a second press while an ad loads', async () => {
    await Promise.all([flow.watchAd('book'), flow.watchAd('book')]);
    expect(steps.loadAd).toHaveBeenCalledOnce();
  });

  it('polls, through failures, until the bonus is confirmed', async () => {
    steps.refreshAccount.mockRejectedValue(new Error('Network Error'));
    await flow.watchAd('book');
    await vi.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
    flow.confirmBonus();
    await vi.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS);

    expect(steps.refreshAccount).toHaveBeenCalledTimes(2);
    expect(flow.phase).toBe('confirmed');
  });

  it('sends no poll while an earlier one is in flight', async () => {
    steps.refreshAccount.mockReturnValue(new Promise(() => {}));
    await flow.watchAd('book');
    await vi.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
    expect(steps.refreshAccount).toHaveBeenCalledOnce();
  });

  it('stays confirmed when the bonus arrives before the ad closes', async () => {
    steps.showAd.mockImplementation(async () => {
      flow.confirmBonus();
      return 'rewarded';
    });
    await flow.watchAd('book');
    expect(flow.phase).toBe('confirmed');
  });

  it('confirms a bonus for an ad that the device reported as closed early', async () => {
    steps.showAd.mockResolvedValue('closedEarly');
    await flow.watchAd('book');
    flow.confirmBonus();
    expect(flow.phase).toBe('confirmed');
  });

  it('reports a delay, then stops polling when no bonus arrives', async () => {
    await flow.watchAd('book');
    await vi.advanceTimersByTimeAsync(DELAY_NOTICE_MS);
    expect(flow.phase).toBe('delayed');

    await vi.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS);
    expect(flow.phase).toBe('unconfirmed');
    expect(vi.getTimerCount()).toBe(0);
  });

  it('confirms a bonus that arrives after the timeout', async () => {
    await flow.watchAd('book');
    await vi.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS);
    flow.confirmBonus();
    expect(flow.phase).toBe('confirmed');
  });
});

describe('LimitSheetController', () => {
  const getToastMessages = () => useToastQueue.getState().toasts.map(({ message }) => message);
  let controller;

  beforeEach(() => {
    controller = new LimitSheetController(flow);
    controller.openSheet('book');
  });

  it('dismisses earlier toasts when the sheet opens', () => {
    showToast({ message: 'Saved as paused.' });
    controller.openSheet('book');
    expect(getToastMessages()).toEqual([]);
  });

  it('shows no ad when the sheet closes while it loads', async () => {
    const attempt = flow.watchAd('book');
    controller.closeSheet();
    await attempt;
    expect(steps.showAd).not.toHaveBeenCalled();
  });

  it('shows no toast for a bonus that the sheet confirms', async () => {
    await flow.watchAd('book');
    controller.announceBonus();
    expect(getToastMessages()).toEqual([]);
  });

  it('shows a toast for a bonus that arrives after the sheet closed', async () => {
    await flow.watchAd('book');
    controller.closeSheet();
    controller.announceBonus();
    expect(getToastMessages()).toEqual(['Bonus added: one more book for 24 hours.']);
  });

  it('shows a toast for a timeout after the sheet closed', async () => {
    await flow.watchAd('book');
    controller.closeSheet();
    await vi.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS);
    expect(getToastMessages()).toEqual(["We couldn't confirm that ad. Your book is still saved."]);
  });

  it.each([
    ['book', 'confirming'],
    ['other-book', 'idle'],
  ])('reopens for %s in the phase %s', async (wantedBookId, expectedPhase) => {
    await flow.watchAd('book');
    controller.closeSheet();
    controller.openSheet(wantedBookId);
    expect(flow.phase).toBe(expectedPhase);
  });
});
