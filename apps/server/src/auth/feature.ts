import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';
import { createSmtpMailer } from '../mail/createSmtpMailer';
import type { Mailer } from '../mail/Mailer';
import { createResetRoutes } from './password/resetRoutes';
import { createPasswordRoutes } from './password/routes';
import { createCallbackRoutes } from './platform/callbackRoutes';
import { createSignInProviders } from './platform/createSignInProviders';
import { createPlatformRoutes } from './platform/routes';
import type { CreateOpenIdClient } from './platform/SignInProvider';
import { createTokenRoutes } from './tokens/routes';

export interface AuthAdapters {
  mailer?: Mailer;
  createOpenIdClient?: CreateOpenIdClient;
}

export function createAuthFeature(context: ServerContext, adapters: AuthAdapters): ServerFeature {
  const mailer = adapters.mailer ?? createSmtpMailer(context.settings);
  const providers = createSignInProviders(context, adapters.createOpenIdClient);

  const routes = createRouter();
  routes.route('/', createPasswordRoutes(context));
  routes.route('/', createResetRoutes(context, mailer));
  routes.route('/', createTokenRoutes(context));
  routes.route('/', createPlatformRoutes(context, providers, mailer));
  routes.route('/', createCallbackRoutes(context, providers));
  return { routes };
}
