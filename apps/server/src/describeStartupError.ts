import { getErrorCode, isDatabaseUnavailable, unwrapQueryError } from './db/errors';

// SQLSTATE: invalid authorisation, unknown database, insufficient privilege.
const DATABASE_REFUSAL_CODE = /^(28|3D|42501)/;

/** Explains why the server did not start, naming the setting to change. */
export function describeStartupError(thrown: unknown): string {
  if (!(thrown instanceof Error)) return String(thrown);
  const error = unwrapQueryError(thrown);
  const code = getErrorCode(error);
  if (code === 'EADDRINUSE') return `${error.message}. Set PORT to a free port.`;
  if (isDatabaseUnavailable(error) || DATABASE_REFUSAL_CODE.test(code)) {
    return (
      `Cannot use PostgreSQL: ${error.message || code}.\n` +
      'Start PostgreSQL and create the role that README.md describes, or set DATABASE_URL to ' +
      'postgres://USER:PASSWORD@HOST:PORT/DATABASE.'
    );
  }
  return error.message;
}
