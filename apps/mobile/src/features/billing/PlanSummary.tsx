import { space } from '@spinehound/tokens';
import type { PaidTier } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { formatDate } from '../../i18n/formatDate';
import { useAccount } from '../../session/useAccount';
import { useCapacity } from '../../session/useCapacity';
import { useSession } from '../../session/useSession';
import { describeCapacity } from './describeCapacity';

export function PlanSummary({ renewalTier }: { renewalTier?: PaidTier | null }) {
  const { t } = useTranslation('billing');
  const { clock } = useSession();
  const { tier } = useCapacity();
  const { tierExpiresAt, tierAutoRenews } = useAccount();

  function describeRenewal(expiresAt: string): string {
    const date = formatDate(expiresAt);
    if (!tierAutoRenews) return t('plan.ends', { date });
    if (Date.parse(expiresAt) <= clock.now()) return t('plan.awaitingRenewal');
    if (renewalTier && renewalTier !== tier) {
      return t('plan.changes', { tier: t(`tiers.${renewalTier}`), date });
    }
    return t('plan.renews', { date });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.title}>
        <AppText variant="heading">{t(`tiers.${tier}`)}</AppText>
        <Tag color="accent" label={describeCapacity(tier, t)} />
      </View>
      {tier !== 'free' && tierExpiresAt !== null && (
        <AppText color="muted">{describeRenewal(tierExpiresAt)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, padding: space.lg },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
