import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, unwrapQueryError } from './db/errors';
import type { Settings } from './settings';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 100;

/** Keeps an allow-list of properties: drivers attach queries, rows and headers to their errors. */
function serializeError(value: unknown) {
  if (!(value instanceof Error)) return { type: typeof value };
  const error = unwrapQueryError(value);
  return { type: error.name, code: getErrorCode(error), stack: error.stack };
}

export function createLogger(settings: Settings, destination?: DestinationStream): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}

/** Standard output with one system call for many lines. pino also flushes it at exit. */
export function createBufferedDestination(): DestinationStream {
  return pino.destination({ minLength: LOG_BUFFER_BYTES, periodicFlush: LOG_FLUSH_INTERVAL_MS });
}
