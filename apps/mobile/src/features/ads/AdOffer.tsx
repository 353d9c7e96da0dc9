import { MAX_UNEXPIRED_BONUSES } from '@spinehound/logic';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { useServices } from '../../services/useServices';
import { useCapacity } from '../../session/useCapacity';
import { useIsOnline } from '../../session/useIsOnline';
import { Countdown } from '../capacity/Countdown';
import { isBusyPhase, type BonusPhase } from './BonusFlow';
import { useBonusRefusal } from './useBonusRefusal';

const NOTICE_STYLES = {
  noAd: { tone: 'warning' },
  closedEarly: { tone: 'warning' },
  unconfirmed: { tone: 'warning' },
  requestFailed: { tone: 'danger' },
  refused: { tone: 'info' },
  delayed: { tone: 'info', icon: Hourglass },
  offline: { tone: 'info', icon: WifiOff },
  phoneOnly: { tone: 'info', icon: Smartphone },
} as const;

type NoticeName = keyof typeof NOTICE_STYLES;

function isNoticeName(name: string): name is NoticeName {
  return name in NOTICE_STYLES;
}

function AdNotice({ name }: { name: NoticeName }) {
  const { t } = useTranslation('capacity');
  return (
    <Notice
      {...NOTICE_STYLES[name]}
      message={t(`notices.${name}.message`)}
      detail={t(`notices.${name}.detail`)}
    />
  );
}

/** The Limit sheet's ad button, with the notice that explains its state. */
export function AdOffer({ phase, onWatch }: { phase: BonusPhase; onWatch: () => void }) {
  const { t } = useTranslation('capacity');
  const { ads } = useServices();
  const { bonuses } = useCapacity();
  const isOnline = useIsOnline();
  const isBusy = isBusyPhase(phase);
  const [nextExpiringBonus] = bonuses;
  const refusal = useBonusRefusal();

  if (refusal === 'below_base') return null;
  if (refusal === 'too_many_bonuses' && nextExpiringBonus) {
    return (
      <Panel>
        <PanelRow
          title={t('bonusLimit.message', { max: MAX_UNEXPIRED_BONUSES })}
          subtitle={t('bonusLimit.detail')}
          trailing={<Countdown endTime={nextExpiringBonus.expiresAt} />}
        />
      </Panel>
    );
  }
  if (!ads) return <AdNotice name={Platform.OS === 'web' ? 'phoneOnly' : 'noAd'} />;

  const noticeName = isOnline || isBusy || phase === 'unconfirmed' ? phase : 'offline';
  return (
    <>
      {isNoticeName(noticeName) && <AdNotice name={noticeName} />}
      <Button
        icon={CirclePlay}
        label={isBusy ? t(`ad.${phase}`) : t('ad.watch')}
        loading={isBusy}
        disabled={!isOnline && !isBusy}
        onPress={onWatch}
      />
    </>
  );
}
