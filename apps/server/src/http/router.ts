import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from './ApiError';

export interface RouterEnv {
  Bindings: HttpBindings;
  /** `userId` is set by the `requireUser` middleware. */
  Variables: { userId: string };
}

export type Router = OpenAPIHono<RouterEnv>;

/** Creates a router that answers a failed request validation with 400 and the first issue. */
export function createRouter(): Router {
  return new OpenAPIHono<RouterEnv>({
    defaultHook(result) {
      const issue = result.success ? undefined : result.error.issues[0];
      if (!issue) return;
      const path = issue.path.join('.') || result.target;
      throw new ApiError(400, 'invalid_request', `${path}: ${issue.message}`);
    },
  });
}
