import { useCapacity } from '../../session/useCapacity';
import { useWantedBooks } from '../../session/useRows';

export function useBookCounts() {
  const activeCount = useCapacity().activeBooks.length;
  return { activeCount, pausedCount: useWantedBooks().length - activeCount };
}
