import { findBonusRefusal, type BonusRefusal } from '@spinehound/logic';
import { useCapacity } from '../../session/useCapacity';

export function useBonusRefusal(): BonusRefusal | undefined {
  const { tier, activeBooks, bonuses } = useCapacity();
  return findBonusRefusal({
    tier,
    activeCount: activeBooks.length,
    unexpiredBonusCount: bonuses.length,
  });
}
