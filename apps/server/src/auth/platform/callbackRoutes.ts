import { createRoute, z } from '@hono/zod-openapi';
import { providerNameSchema } from '@spinehound/types';
import type { ServerContext } from '../../context';
import { describeErrorResponse } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { requireProvider } from './createSignInProviders';
import { handleCallback } from './handleCallback';
import type { SignInProviders } from './SignInProvider';

const queryCallbackRoute = createRoute({
  method: 'get',
  path: '/auth/platform/{provider}/callback',
  summary: "Receive a provider's authorization response in the query (Google)",
  request: { params: z.object({ provider: providerNameSchema }) },
  responses: {
    303: { description: 'Redirects to the app with `code` or `error`.' },
    503: describeErrorResponse('`provider_not_configured`.'),
  },
});

const formCallbackRoute = createRoute({
  ...queryCallbackRoute,
  method: 'post',
  summary: "Receive a provider's authorization response as a form (Apple)",
});

export function createCallbackRoutes(context: ServerContext, providers: SignInProviders): Router {
  const routes = createRouter();

  routes.openapi(queryCallbackRoute, async (c) => {
    const provider = requireProvider(providers, c.req.valid('param').provider);
    const parameters = new URL(c.req.url).searchParams;
    return c.redirect(await handleCallback(context, provider, parameters), 303);
  });

  routes.openapi(formCallbackRoute, async (c) => {
    const provider = requireProvider(providers, c.req.valid('param').provider);
    const parameters = new URLSearchParams(await c.req.text());
    return c.redirect(await handleCallback(context, provider, parameters), 303);
  });

  return routes;
}
