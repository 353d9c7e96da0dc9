import type { AxiosInstance } from 'axios';
import { useCallback } from 'react';
import type { ZodType } from 'zod';
import { useRemoteValue } from './useRemoteValue';

/** A `useRemoteValue` of `GET path`. Key the calling component by `path`, if that can change. */
export function useApiResource<Value>(
  api: AxiosInstance,
  path: string,
  schema: ZodType<Value>,
  reloadKey?: unknown,
) {
  const fetchValue = useCallback(
    async (signal: AbortSignal) => schema.parse((await api.get(path, { signal })).data),
    [api, path, schema],
  );
  return useRemoteValue(fetchValue, reloadKey);
}
