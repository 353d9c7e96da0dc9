import type { z } from 'zod';
import { parseJson } from '../parseJson';
import { StoreUnavailableError } from './errors';

const STORE_TIMEOUT_MS = 5000;

export interface StoreResponse {
  host: string;
  status: number;
  body: string;
}

/** Error messages name only the host, because a path can hold a purchase token. */
export async function requestStore(url: string, init: RequestInit = {}): Promise<StoreResponse> {
  const { host } = new URL(url);
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
    return { host, status: response.status, body: await response.text() };
  } catch {
    throw new StoreUnavailableError(`the request to ${host} failed or timed out`);
  }
}

export function assertSuccess({ host, status }: StoreResponse): void {
  if (status >= 300) throw new StoreUnavailableError(`${host} responded with status ${status}`);
}

export function parseResponse<Body>(response: StoreResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(response);
  const body = parseJson(response.body, schema);
  if (!body) throw new StoreUnavailableError(`${response.host} responded in an unknown format`);
  return body;
}
