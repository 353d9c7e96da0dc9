import { createRoute } from '@hono/zod-openapi';
import { resetRequestSchema, tokenPairSchema } from '@spinehound/types';
import type { ServerContext } from '../../context';
import { describeErrorResponse, describeJsonBody, describeJsonResponse } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import type { Mailer } from '../../mail/Mailer';
import { trySendMail } from '../../mail/trySendMail';
import { getClientAddress } from '../../rateLimit/getClientAddress';
import { enforceRateLimit } from '../../rateLimit/rateLimit';
import { composeCodeMessage, requireMailer } from '../emailCodes';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { createResetCode } from './createResetCode';
import { resetPassword } from './resetPassword';

const resetRoute = createRoute({
  method: 'post',
  path: '/auth/reset',
  summary: 'Mail a reset code, or set a new password with that code',
  request: { body: describeJsonBody(resetRequestSchema) },
  responses: {
    200: describeJsonResponse('The password is set and all other sessions ended.', tokenPairSchema),
    202: { description: 'A code is being mailed if `email` has an account.' },
    400: describeErrorResponse('`invalid_code`.'),
    429: describeErrorResponse('Too many requests.'),
    503: describeErrorResponse('`mail_unavailable`: SMTP is not configured.'),
  },
});

export function createResetRoutes(context: ServerContext, configuredMailer?: Mailer): Router {
  const routes = createRouter();

  routes.openapi(resetRoute, async (c) => {
    const mailer = requireMailer(configuredMailer);
    const address = getClientAddress(c, context.settings);
    await enforceRateLimit(context, AUTH_RATE_LIMITS.resetByAddress, address);

    const { email, code, password } = c.req.valid('json');
    if (code && password) {
      return c.json(await resetPassword(context, { email, code, password }), 200);
    }

    await enforceRateLimit(context, AUTH_RATE_LIMITS.codeByEmail, email);
    const resetCode = await createResetCode(context, email);
    if (resetCode) {
      // Not awaited: the status and the response time must not reveal that the account exists.
      void trySendMail(mailer, composeCodeMessage('reset', email, resetCode), context.logger);
    }
    return c.body(null, 202);
  });

  return routes;
}
