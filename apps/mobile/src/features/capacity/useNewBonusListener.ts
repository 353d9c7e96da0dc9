import { useEffect, useRef } from 'react';
import { useAccount } from '../../session/useAccount';

/** Calls `onNewBonus` when the account gains a bonus that this launch has not seen. */
export function useNewBonusListener(onNewBonus: () => void): void {
  const { bonuses } = useAccount();
  const knownIds = useRef(new Set(bonuses.map((bonus) => bonus.id)));
  useEffect(() => {
    const newBonuses = bonuses.filter((bonus) => !knownIds.current.has(bonus.id));
    for (const bonus of newBonuses) knownIds.current.add(bonus.id);
    if (newBonuses.length > 0) onNewBonus();
  }, [bonuses, onNewBonus]);
}
