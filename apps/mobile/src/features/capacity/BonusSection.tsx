import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Section } from '../../components/Section';
import { formatWeekdayAndTime } from '../../i18n/formatDate';
import { useServices } from '../../services/useServices';
import { useCapacity } from '../../session/useCapacity';
import { useBonusRefusal } from '../ads/useBonusRefusal';
import { Countdown } from './Countdown';
import { useOpenLimitSheet } from './useOpenLimitSheet';

export function BonusSection() {
  const { t } = useTranslation('capacity', { keyPrefix: 'bonuses' });
  const { ads } = useServices();
  const { tier, bonuses } = useCapacity();
  const refusal = useBonusRefusal();
  const openLimitSheet = useOpenLimitSheet();
  if (tier === 'unlimited' && bonuses.length === 0) return null;

  return (
    <Section title={t('title')}>
      <Panel>
        {bonuses.length === 0 && (
          <PanelRow icon={Gift} title={t('empty')} subtitle={t('emptyDetail')} />
        )}
        {bonuses.map(({ id, expiresAt }) => (
          <PanelRow
            key={id}
            icon={Gift}
            title={t('row')}
            subtitle={t('until', { time: formatWeekdayAndTime(expiresAt) })}
            trailing={<Countdown endTime={expiresAt} />}
          />
        ))}
        {ads && !refusal && (
          <PanelRow
            icon={CirclePlay}
            title={t('add')}
            trailing={<Icon glyph={ChevronRight} color="muted" />}
            onPress={() => openLimitSheet()}
          />
        )}
      </Panel>
    </Section>
  );
}
