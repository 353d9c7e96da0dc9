import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';
import type { Mailer } from '../mail/Mailer';
import { createPasswordRoutes } from './password/routes';
import { createTokenRoutes } from './tokens/routes';

export interface AuthAdapters {
  mailer?: Mailer;
}

export function createAuthFeature(context: ServerContext, adapters: AuthAdapters): ServerFeature {
  context.logger.debug({ hasMailer: Boolean(adapters.mailer) }, 'auth configured');
  const routes = createRouter();
  routes.route('/', createPasswordRoutes(context));
  routes.route('/', createTokenRoutes(context));
  return { routes };
}
