import Bugsnag from '@bugsnag/react-native';
import { scrubCrashEvent } from '@spinehound/logic';
import appConfig from '../../app.json';
import type { Services } from '../../src/services/Services';

export function startCrashReporting(): Services['reportError'] {
  // The native half starts only when this key is set, and Bugsnag.start throws without it.
  if (appConfig.spinehound.bugsnagApiKey) {
    Bugsnag.start({ onError: scrubCrashEvent, onBreadcrumb: () => false, logger: null });
  }
  return (error) => {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
  };
}
