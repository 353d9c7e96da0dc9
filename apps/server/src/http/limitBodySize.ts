import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './ApiError';

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  function refuseBody(headers?: Record<string, string>): never {
    throw new ApiError(
      413,
      'body_too_large',
      `The request body exceeds ${maxBytes} bytes.`,
      headers,
    );
  }

  // A partly read body leaves the connection unusable for a further request.
  const limitStream = bodyLimit({
    maxSize: maxBytes,
    onError: () => refuseBody({ Connection: 'close' }),
  });

  // bodyLimit opens the body as a web stream, which is slow. Node enforces Content-Length itself.
  return (c, next) => {
    if (c.req.header('Transfer-Encoding')) return limitStream(c, next);
    if (Number(c.req.header('Content-Length')) > maxBytes) refuseBody();
    return next();
  };
}
