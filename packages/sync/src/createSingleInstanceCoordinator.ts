import { Mutex } from 'async-mutex';
import type { InstanceCoordinator } from './platform';

/** For a platform where only one instance of the app runs at a time. */
export function createSingleInstanceCoordinator(): InstanceCoordinator {
  const mutexes: Record<string, Mutex> = {};
  return {
    runExclusive: (lockName, operation) =>
      (mutexes[lockName] ??= new Mutex()).runExclusive(operation),
    notifyOthers: () => {},
    subscribe: () => () => {},
  };
}
