import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './ApiError';

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const limitStream = bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError(413, 'body_too_large', `The request body exceeds ${maxBytes} bytes.`);
    },
  });
  // bodyLimit opens the body as a web stream, which is slow. Node enforces Content-Length itself.
  return (c, next) => {
    const isChunked = c.req.header('Transfer-Encoding') !== undefined;
    const declaredBytes = Number(c.req.header('Content-Length') ?? 0);
    return isChunked || declaredBytes > maxBytes ? limitStream(c, next) : next();
  };
}
