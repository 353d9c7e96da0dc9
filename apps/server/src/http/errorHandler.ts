import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors';
import { ApiError } from './ApiError';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) {
    return new ApiError(error.status, 'invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable. Retry later.');
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request.');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { status, code, message, headers } = convertToApiError(error);
    if (status === 500) logger.error({ err: error, route: routePath(c) }, 'request failed');
    return c.json({ error: { code, message } }, status, headers);
  };
}
