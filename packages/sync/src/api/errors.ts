import { errorResponseSchema } from '@spinehound/types';
import { isAxiosError } from 'axios';
import { z } from 'zod';

/** Returns the `code` of the API's error response, or undefined for any other failure. */
export function getApiErrorCode(error: unknown): string | undefined {
  if (!isAxiosError(error)) return undefined;
  return errorResponseSchema.safeParse(error.response?.data).data?.error.code;
}

export type SyncFailure = 'unreachable' | 'timeout' | 'rateLimited' | 'server' | 'storage';

export function classifySyncFailure(error: unknown): SyncFailure {
  if (!isAxiosError(error)) return error instanceof z.ZodError ? 'server' : 'storage';
  if (error.response) return error.response.status === 429 ? 'rateLimited' : 'server';
  return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
}
