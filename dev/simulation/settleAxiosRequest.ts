import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** Returns the response as an axios adapter must, and throws for an error status. */
export function settleAxiosRequest(
  config: InternalAxiosRequestConfig,
  { status, data }: { status: number; data: unknown },
): AxiosResponse {
  const response = { config, status, data, statusText: '', headers: {} };
  if (status < 400) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
