import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown).
const UNAVAILABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// node-postgres gives these errors no code.
const UNAVAILABLE_MESSAGE = /^Connection terminated|when trying to connect|is not queryable/;

/** Drizzle's wrapper quotes the query parameters, which hold users' text and token hashes. */
export function unwrapQueryError(error: Error): Error {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function getErrorCode(error: Error): string {
  return 'code' in error ? String(error.code) : '';
}

export function isDatabaseUnavailable(error: Error): boolean {
  const cause = unwrapQueryError(error);
  return UNAVAILABLE_CODE.test(getErrorCode(cause)) || UNAVAILABLE_MESSAGE.test(cause.message);
}
