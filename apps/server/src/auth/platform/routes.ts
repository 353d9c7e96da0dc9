import { createRoute } from '@hono/zod-openapi';
import {
  emailChallengeSchema,
  platformSignInRequestSchema,
  platformStartRequestSchema,
  platformStartResponseSchema,
  platformTokensSchema,
  providerListSchema,
} from '@spinehound/types';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { describeErrorResponse, describeJsonBody, describeJsonResponse } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import type { Mailer } from '../../mail/Mailer';
import { getClientAddress } from '../../rateLimit/getClientAddress';
import { enforceRateLimit } from '../../rateLimit/rateLimit';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { requireProvider } from './createSignInProviders';
import { finishSignIn } from './finishSignIn';
import type { SignInProviders } from './SignInProvider';
import { startAttempt } from './startAttempt';

const providersRoute = createRoute({
  method: 'get',
  path: '/auth/providers',
  summary: 'List the configured platform sign-in providers',
  responses: { 200: describeJsonResponse('The providers.', providerListSchema) },
});

const startRoute = createRoute({
  method: 'post',
  path: '/auth/platform/start',
  summary: 'Start a sign-in with Apple or Google',
  request: { body: describeJsonBody(platformStartRequestSchema) },
  responses: {
    200: describeJsonResponse('The URL to open, and the secret.', platformStartResponseSchema),
    429: describeErrorResponse('Too many attempts.'),
    503: describeErrorResponse('`provider_not_configured`.'),
  },
});

const finishRoute = createRoute({
  method: 'post',
  path: '/auth/platform',
  summary: "Exchange the return link's code and the attempt's secret for tokens",
  request: { body: describeJsonBody(platformSignInRequestSchema) },
  responses: {
    200: describeJsonResponse('The tokens of a new session.', platformTokensSchema),
    202: describeJsonResponse('Repeat the call with the mailed `emailCode`.', emailChallengeSchema),
    400: describeErrorResponse('`invalid_grant`, `invalid_code` or `email_missing`.'),
    429: describeErrorResponse('Too many attempts.'),
    503: describeErrorResponse('`provider_not_configured` or `mail_unavailable`.'),
  },
});

export function createPlatformRoutes(
  context: ServerContext,
  providers: SignInProviders,
  mailer: Mailer | undefined,
): Router {
  const routes = createRouter();

  routes.openapi(providersRoute, (c) => c.json({ providers: [...providers.keys()] }, 200));

  routes.openapi(startRoute, async (c) => {
    const { provider: name, client } = c.req.valid('json');
    const provider = requireProvider(providers, name);
    const address = getClientAddress(c, context.settings);
    await enforceRateLimit(context, AUTH_RATE_LIMITS.platformByAddress, address);
    return c.json(await startAttempt(context, provider, client), 200);
  });

  routes.use('/auth/platform', (_c, next) => {
    if (providers.size > 0) return next();
    throw new ApiError(503, 'provider_not_configured', 'No sign-in provider is configured.');
  });

  routes.openapi(finishRoute, async (c) => {
    const address = getClientAddress(c, context.settings);
    await enforceRateLimit(context, AUTH_RATE_LIMITS.platformByAddress, address);
    const result = await finishSignIn(context, mailer, c.req.valid('json'));
    return 'codeSentTo' in result ? c.json(result, 202) : c.json(result, 200);
  });

  return routes;
}
