import { createStore } from 'zustand/vanilla';
import { dismissAllToasts, showToast } from '../../components/toast/toastQueue';
import { i18n } from '../../i18n/i18n';
import type { BonusFlow } from '../ads/BonusFlow';

interface LimitSheetState {
  isOpen: boolean;
  /** The book that the user tried to activate. */
  wantedBookId?: string;
}

/** Opens and closes the Limit sheet. The bonus flow outlives it, and then reports by toast. */
export class LimitSheetController {
  readonly state = createStore<LimitSheetState>(() => ({ isOpen: false }));

  constructor(readonly bonusFlow: BonusFlow) {
    bonusFlow.state.subscribe(({ phase }) => {
      if (phase !== 'unconfirmed' || this.state.getState().isOpen) return;
      showToast({ tone: 'warning', message: i18n.t('capacity:toasts.unconfirmed') });
    });
  }

  readonly openSheet = (wantedBookId?: string): void => {
    const isSameBook = wantedBookId === this.state.getState().wantedBookId;
    if (!isSameBook || !this.isAwaitingBonus()) this.bonusFlow.reset();
    // The sheet fills the screen, so an earlier toast would cover its title and close button.
    dismissAllToasts();
    this.state.setState({ isOpen: true, wantedBookId });
  };

  readonly closeSheet = (): void => {
    this.state.setState({ isOpen: false });
    if (!this.isAwaitingBonus()) this.bonusFlow.reset();
  };

  /** Reports a new bonus, which may be late or come from another device. */
  readonly announceBonus = (): void => {
    this.bonusFlow.confirmBonus();
    const isShownInSheet = this.state.getState().isOpen && this.bonusFlow.phase === 'confirmed';
    if (!isShownInSheet) showToast({ message: i18n.t('capacity:toasts.bonusAdded') });
  };

  private isAwaitingBonus(): boolean {
    return ['showing', 'confirming', 'delayed'].includes(this.bonusFlow.phase);
  }
}
