import { formatRemainingTime } from '@spinehound/logic';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Tag } from '../../components/Tag';
import { useEntranceAnimation } from '../../components/useEntranceAnimation';
import { useSession } from '../../session/useSession';

const TICK_MS = 1000;

/** Re-renders each time the whole seconds until `endMs`, in server time, change. */
function useRemainingMs(endMs: number): number {
  const { clock } = useSession();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      const delayMs = (Math.abs(endMs - clock.now()) % TICK_MS) + 1;
      timer = setTimeout(() => {
        setNowMs(clock.now());
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [clock, endMs]);
  return endMs - nowMs;
}

interface Props {
  endTime: string;
  /** Selects the accessible name. */
  subject?: 'book' | 'generic';
}

/** Holds its own timer, so that a tick re-renders nothing around it. */
export function Countdown({ endTime, subject = 'generic' }: Props) {
  const { t } = useTranslation('capacity');
  const entrance = useEntranceAnimation(4);
  const time = formatRemainingTime(useRemainingMs(Date.parse(endTime)));
  return (
    <Animated.View
      accessible
      role="timer"
      aria-label={t(`countdown.${subject}`, { time })}
      style={[styles.countdown, entrance]}
    >
      <Tag label={time} color="accent" icon={Hourglass} monospaced />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ countdown: { flexDirection: 'row' } });
