import { getApiErrorCode } from '@spinehound/sync';
import type { AxiosInstance } from 'axios';
import { useEffect, useState } from 'react';
import type { ZodType } from 'zod';
import { useIsOnline } from '../../session/useIsOnline';

export type ApiResource<Data> =
  | { status: 'loading' }
  | { status: 'loaded'; data: Data }
  | { status: 'failed'; errorCode: string | undefined };

/** Fetches `path`, and again after each reconnection. Key the calling component by `path`. */
export function useApiResource<Data>(api: AxiosInstance, path: string, schema: ZodType<Data>) {
  const isOnline = useIsOnline();
  const [resource, setResource] = useState<ApiResource<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    api
      .get(path, { signal: controller.signal })
      .then((response) => setResource({ status: 'loaded', data: schema.parse(response.data) }))
      .catch((error: unknown) => {
        if (controller.signal.aborted) return;
        setResource({ status: 'failed', errorCode: getApiErrorCode(error) });
      });
    return () => controller.abort();
  }, [api, path, schema, isOnline, retryCount]);

  function retryRequest(): void {
    setResource({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { resource, retryRequest };
}
