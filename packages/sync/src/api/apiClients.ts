import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { SyncEnvironment } from '../platform';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Authorizer {
  getAuthorization(): string;
  /** Resolves to an `Authorization` header that replaces `refusedAuthorization`. */
  renewAuthorization(refusedAuthorization: string): Promise<string>;
}

export function createPublicApi({ httpConfig }: SyncEnvironment): AxiosInstance {
  return axios.create({ timeout: REQUEST_TIMEOUT_MS, ...httpConfig });
}

/** After a 401, the client renews its authorization once and repeats the request. */
export function createAuthorizedApi(
  publicApi: AxiosInstance,
  authorizer: Authorizer,
  signal: AbortSignal,
): AxiosInstance {
  const api = publicApi.create({ signal });
  api.interceptors.request.use((config) => {
    config.headers.Authorization = authorizer.getAuthorization();
    return config;
  });
  api.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    const { headers } = error.config;
    headers.Authorization = await authorizer.renewAuthorization(String(headers.Authorization));
    return publicApi.request(error.config);
  });
  return api;
}
