import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useCapacity } from '../../session/useCapacity';
import { PlanSummary } from './PlanSummary';
import { TierList } from './TierList';
import { useBillingStatus } from './useBillingStatus';
import { useManageSubscription } from './useManageSubscription';
import { useRestorePurchases } from './useRestorePurchases';

export function PlanSection() {
  const { t } = useTranslation('billing');
  const { tier } = useCapacity();
  const status = useBillingStatus().value;
  const { manageSubscription, canManage } = useManageSubscription(status);
  const { restorePurchases, isRestoring, canRestore } = useRestorePurchases();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <Section title={t('plan.title')}>
      <Panel>
        <PlanSummary renewalTier={status?.subscription?.renewalTier} />
        <PanelRow
          icon={Layers}
          title={tier === 'free' ? t('plan.see') : t('plan.change')}
          trailing={<Icon glyph={ChevronRight} size={18} color="muted" />}
          onPress={() => setIsSheetOpen(true)}
        />
        {canManage && (
          <PanelRow
            icon={CreditCard}
            title={t('manage')}
            trailing={<Icon glyph={ExternalLink} size={18} color="muted" />}
            onPress={() => void manageSubscription()}
          />
        )}
        {canRestore && (
          <PanelRow
            icon={RotateCcw}
            title={t('restore.label')}
            disabled={isRestoring}
            onPress={restorePurchases}
          />
        )}
      </Panel>
      {isSheetOpen && (
        <Sheet title={t('list.title')} onClose={closeSheet}>
          <TierList onNavigate={closeSheet} />
        </Sheet>
      )}
    </Section>
  );
}
