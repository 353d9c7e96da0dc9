export const READER_CACHE_NAME = 'reader';

/** Selects the files of `READER_URLS`, which the service worker's separate build cannot import. */
export const READER_FILE_PATTERN = /assets\/(reader\.worker-.*|ort-wasm-.*|.*\.onnx|.*\.txt)$/;

export async function findUncachedUrls(urls: string[]): Promise<string[]> {
  const cache = await caches.open(READER_CACHE_NAME);
  const cachedUrls = new Set((await cache.keys()).map((request) => request.url));
  return urls.filter((url) => !cachedUrls.has(new URL(url, location.origin).href));
}

export async function completeReaderCache(urls: string[]): Promise<void> {
  const cache = await caches.open(READER_CACHE_NAME);
  await cache.addAll(await findUncachedUrls(urls));
}
