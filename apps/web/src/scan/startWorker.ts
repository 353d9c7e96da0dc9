import { wrap, type Remote } from 'comlink';

/** Comlink's own calls never settle if the worker fails to load or crashes; `call` rejects. */
export function startWorker<Api>(url: string) {
  const worker = new Worker(url, { type: 'module' });
  const api = wrap<Api>(worker);
  const pendingRejections = new Set<(error: Error) => void>();
  let failure: Error | undefined;

  worker.addEventListener('error', (event) => {
    failure = new Error(`The worker at ${url} failed.`, { cause: event });
    for (const reject of pendingRejections) reject(failure);
  });

  function call<Result>(request: (api: Remote<Api>) => Promise<Result>): Promise<Result> {
    if (failure) return Promise.reject(failure);
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      void request(api)
        .then(resolve, reject)
        .finally(() => pendingRejections.delete(reject));
    });
  }

  return { call, terminate: () => worker.terminate() };
}
