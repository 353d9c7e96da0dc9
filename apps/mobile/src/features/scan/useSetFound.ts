import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useSession } from '../../session/useSession';
import { createBookChange } from '../books/createBookChange';

/** Returns a function that sets `lastFoundAt` to now or null, and resolves with whether it saved. */
export function useSetFound() {
  const { clock } = useSession();
  const saveChanges = useSaveChanges();

  return function setFound(wantedBookId: string, isFound: boolean): Promise<boolean> {
    const lastFoundAt = isFound ? new Date(clock.now()).toISOString() : null;
    return saveChanges([createBookChange(wantedBookId, { lastFoundAt })]);
  };
}
