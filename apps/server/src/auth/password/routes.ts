import { createRoute } from '@hono/zod-openapi';
import { loginRequestSchema, signUpRequestSchema, tokenPairSchema } from '@spinehound/types';
import type { ServerContext } from '../../context';
import { describeErrorResponse, describeJsonBody, describeJsonResponse } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { getClientAddress } from '../../rateLimit/getClientAddress';
import { enforceRateLimit } from '../../rateLimit/rateLimit';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { logIn } from './logIn';
import { signUp } from './signUp';

const signUpRoute = createRoute({
  method: 'post',
  path: '/auth/signup',
  summary: 'Create an account',
  request: { body: describeJsonBody(signUpRequestSchema) },
  responses: {
    200: describeJsonResponse('The tokens of the new account.', tokenPairSchema),
    409: describeErrorResponse('`email_taken`.'),
    429: describeErrorResponse('Too many sign-ups from this address.'),
  },
});

const loginRoute = createRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in with a password',
  request: { body: describeJsonBody(loginRequestSchema) },
  responses: {
    200: describeJsonResponse('The tokens of a new session.', tokenPairSchema),
    401: describeErrorResponse('`invalid_credentials`.'),
    429: describeErrorResponse('Too many attempts.'),
  },
});

export function createPasswordRoutes(context: ServerContext): Router {
  const routes = createRouter();

  routes.openapi(signUpRoute, async (c) => {
    const address = getClientAddress(c, context.settings);
    await enforceRateLimit(context, AUTH_RATE_LIMITS.signUpByAddress, address);
    return c.json(await signUp(context, c.req.valid('json')), 200);
  });

  routes.openapi(loginRoute, async (c) => {
    const address = getClientAddress(c, context.settings);
    await enforceRateLimit(context, AUTH_RATE_LIMITS.loginByAddress, address);
    return c.json(await logIn(context, c.req.valid('json')), 200);
  });

  return routes;
}
