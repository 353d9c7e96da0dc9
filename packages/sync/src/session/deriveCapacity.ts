import {
  getCapacity,
  getEffectiveTier,
  getUnexpiredBonuses,
  incrementStamp,
  splitByCapacity,
} from '@spinehound/logic';
import type { Account, Bonus, Tier, WantedBook } from '@spinehound/types';
import { shallow } from 'zustand/vanilla/shallow';
import { reuseIfEqual } from '../reuseIfEqual';

/** A book that is paused for lack of capacity and not by the user. */
export interface Deactivation {
  /** Stays the same when the server writes a deactivation that the device had derived. */
  key: string;
  book: WantedBook;
}

export interface CapacityState {
  /** The tier in effect, which is `free` once a subscription has lapsed. */
  tier: Tier;
  capacity: number;
  /** The unexpired bonuses. */
  bonuses: readonly Bonus[];
  /** The books that are searched. With a finite capacity, they are in activation order. */
  activeBooks: readonly WantedBook[];
  activeBookIds: ReadonlySet<string>;
  deactivations: readonly Deactivation[];
}

function createDeactivation(book: WantedBook): Deactivation {
  const stamp = book.active ? incrementStamp(book.activeChangedAt) : book.activeChangedAt;
  return { key: `${book.id}@${stamp}`, book };
}

/** Every part of the result that equals its counterpart in `previous` keeps that identity. */
export function deriveCapacity(
  account: Account,
  wantedBooks: readonly WantedBook[],
  nowMs: number,
  previous?: CapacityState,
): CapacityState {
  const capacity = getCapacity(account, nowMs);
  // This runs on every edit, so it passes over the whole list only once.
  const flaggedBooks = wantedBooks.filter((book) => book.active || book.deactivatedAt);
  const split = splitByCapacity(flaggedBooks, capacity);
  const activeBooks = reuseIfEqual(previous?.activeBooks, split.activeBooks);
  const deactivatedBooks = [
    ...flaggedBooks.filter((book) => book.deactivatedAt),
    ...split.excessBooks,
  ];

  const next = {
    tier: getEffectiveTier(account, nowMs),
    capacity,
    bonuses: reuseIfEqual(previous?.bonuses, getUnexpiredBonuses(account.bonuses, nowMs), shallow),
    activeBooks,
    activeBookIds:
      activeBooks === previous?.activeBooks
        ? previous.activeBookIds
        : new Set(activeBooks.map((book) => book.id)),
    deactivations: reuseIfEqual(
      previous?.deactivations,
      deactivatedBooks.map(createDeactivation),
      shallow,
    ),
  };
  return previous && shallow(previous, next) ? previous : next;
}
