import { scrubCrashEvent } from '@spinehound/logic';
import type { Services } from '@spinehound/mobile/Services';
import { crashReportConfigSchema } from '@spinehound/types';

async function startBugsnag() {
  const response = await fetch('/crash-reports/config');
  const { bugsnag } = crashReportConfigSchema.parse(await response.json());
  if (!bugsnag) return null;

  const { default: Bugsnag } = await import('@bugsnag/browser');
  return Bugsnag.start({
    apiKey: bugsnag.apiKey,
    // Bugsnag requires both endpoints, although no session is sent.
    endpoints: { notify: bugsnag.notifyUrl, sessions: bugsnag.notifyUrl },
    autoTrackSessions: false,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: scrubCrashEvent,
  });
}

export function startCrashReporting(): Services['reportError'] {
  // Offline, the settings cannot be fetched and reports are dropped.
  const client = startBugsnag().catch(() => null);
  return (error) => void client.then((bugsnag) => bugsnag?.notify(error));
}
