import { createRoute } from '@hono/zod-openapi';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@spinehound/types';
import { UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openApi';

const errorResponses = {
  400: describeErrorResponse('The request or its cursor is malformed.'),
  401: UNAUTHORIZED_RESPONSE,
  409: describeErrorResponse('The cursor is from before a database restore.'),
  429: describeErrorResponse('The account sent too many requests.'),
};

export const pushRoute = createRoute({
  method: 'post',
  path: '/sync',
  summary: 'Apply a batch of edits in order, last write wins per field',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: {
    200: describeJsonResponse('Every edit that is not listed was accepted.', pushResponseSchema),
    ...errorResponses,
  },
});

export const pullRoute = createRoute({
  method: 'get',
  path: '/sync',
  summary: 'Read the rows that changed after a cursor, optionally waiting for one',
  security: BEARER_SECURITY,
  request: { query: pullQuerySchema },
  responses: {
    200: describeJsonResponse('One page of whole rows.', pullResponseSchema),
    ...errorResponses,
  },
});
