/** The part of a Bugsnag event that can hold a user's data. */
interface CrashEvent {
  originalError: unknown;
  context?: string;
  request: object;
  errors: { errorMessage: string; stacktrace: { file: string }[] }[];
  clearMetadata(section: string): void;
}

// Browsers attribute some frames to the page, whose address can be a share link.
const PAGE_URL = /^https?:(?!.*\.js$)/;

/**
 * Reduces `event` to error classes and stack frames, since any message can quote a title or a
 * token. Returns false, which discards the event, when the thrown value has no stack to report.
 */
export function scrubCrashEvent(event: CrashEvent): boolean {
  event.context = undefined;
  event.request = {};
  event.clearMetadata('error cause');
  for (const error of event.errors) {
    error.errorMessage = '';
    error.stacktrace = error.stacktrace.filter(({ file }) => !PAGE_URL.test(file));
  }
  return event.originalError instanceof Error;
}
