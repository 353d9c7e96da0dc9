import { errorResponseSchema } from '@spinehound/types';
import type { z } from 'zod';

export const BEARER_SECURITY = [{ bearer: [] }];

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrorResponse(description: string) {
  return describeJsonResponse(description, errorResponseSchema);
}
