import { getSearchEndTime } from '@spinehound/logic';
import { useStore } from 'zustand';
import { useSession } from '../../session/useSession';
import { Countdown } from './Countdown';

/** Counts down to the moment when a bonus book stops being searched. Empty for other books. */
export function BookCountdown({ wantedBookId }: { wantedBookId: string }) {
  const { state } = useSession();
  const endTime = useStore(state, ({ capacity }) => getSearchEndTime(capacity, wantedBookId));
  return endTime ? <Countdown endTime={endTime} subject="book" /> : null;
}
