import { size, space } from '@spinehound/tokens';
import { tierSchema, type Tier } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Tag } from '../../components/Tag';
import { useCapacity } from '../../session/useCapacity';
import { usePalette } from '../../theme/usePalette';
import { CatalogNotice } from './CatalogNotice';
import { describeCapacity } from './describeCapacity';
import { PurchaseTerms } from './PurchaseTerms';
import { useBuyTier } from './useBuyTier';
import { useCatalog } from './useCatalog';
import { useRestorePurchases } from './useRestorePurchases';

interface Props {
  /** The book that an upgrade activates. */
  pendingBookId?: string;
  /** Called before another screen opens, so that the enclosing sheet can close. */
  onNavigate: () => void;
}

export function TierList({ pendingBookId, onNavigate }: Props) {
  const { t } = useTranslation('billing');
  const colors = usePalette();
  const currentTier = useCapacity().tier;
  const catalog = useCatalog();
  const { buyTier, requestedTier, problem } = useBuyTier(pendingBookId);
  const { restorePurchases, isRestoring, canRestore } = useRestorePurchases();

  function renderTrailing(tier: Tier) {
    if (tier === currentTier) return <Tag color="accent" label={t('list.current')} />;
    if (tier === 'free') return null;
    if (catalog.state === 'loading') {
      return (
        <ActivityIndicator
          aria-label={t('list.loadingPrice')}
          color={colors.muted}
          style={styles.spinner}
        />
      );
    }
    if (catalog.state !== 'ready') return null;
    if (tier === catalog.status.subscription?.renewalTier) return <Tag label={t('list.next')} />;

    const price = catalog.offers.find((offer) => offer.tier === tier)?.displayPrice;
    if (!price) return null;
    return (
      <Button
        variant="secondary"
        label={t('list.price', { price })}
        aria-label={t('list.buy', { tier: t(`tiers.${tier}`), price })}
        loading={requestedTier === tier}
        disabled={requestedTier !== null && requestedTier !== tier}
        onPress={() => void buyTier(tier)}
        style={styles.price}
      />
    );
  }

  return (
    <View style={styles.list}>
      {/* Above the list, whose end is off screen in the Limit sheet on a small phone. */}
      {problem && <Notice tone="warning" message={t(`problems.${problem}`)} />}
      <Panel>
        {tierSchema.options.map((tier) => (
          <PanelRow
            key={tier}
            title={t(`tiers.${tier}`)}
            subtitle={describeCapacity(tier, t)}
            trailing={renderTrailing(tier)}
          />
        ))}
      </Panel>
      <CatalogNotice catalog={catalog} />
      {(catalog.state === 'loading' || catalog.state === 'ready') && (
        <PurchaseTerms
          platform={catalog.platform}
          termsUrl={catalog.state === 'ready' ? catalog.status.termsUrl : null}
          onNavigate={onNavigate}
        />
      )}
      {canRestore && (
        <Button
          variant="secondary"
          label={t('restore.label')}
          loading={isRestoring}
          onPress={restorePurchases}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  // As tall as the price button, so that no control moves under a finger when the prices load.
  spinner: { height: size.control },
  price: { maxWidth: '55%', paddingHorizontal: space.md },
});
