import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';

export interface AuthAdapters {
  mailer?: unknown;
}

export function createAuthFeature(context: ServerContext, adapters: AuthAdapters): ServerFeature {
  context.logger.debug({ adapters }, 'auth has no routes');
  return { routes: createRouter() };
}
