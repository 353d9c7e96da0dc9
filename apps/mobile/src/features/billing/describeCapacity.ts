import { BASE_CAPACITY } from '@spinehound/logic';
import type { Tier } from '@spinehound/types';
import type { TFunction } from 'i18next';

export function describeCapacity(tier: Tier, t: TFunction<'billing'>): string {
  if (tier === 'unlimited') return t('unlimitedCapacity');
  return t('capacity', { bookCount: BASE_CAPACITY[tier] });
}
