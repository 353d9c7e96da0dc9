import type { OfflineReader } from '@spinehound/mobile/Services';
import readerWorkerUrl from '../scan/reader.worker?worker&url';
import { fetchReaderFiles, READER_FILE_URLS, READER_SIZE_BYTES } from '../scan/readerFiles';
import { completeReaderCache, findUncachedUrls } from './readerCache';

const READER_URLS = [readerWorkerUrl, ...READER_FILE_URLS];

async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  return 'serviceWorker' in navigator ? navigator.serviceWorker.getRegistration() : undefined;
}

export const offlineReader: OfflineReader = {
  sizeBytes: READER_SIZE_BYTES,

  async isSupported() {
    return (await findRegistration()) !== undefined;
  },

  async isDownloaded() {
    // An active service worker has stored the rest of the app.
    const registration = await findRegistration();
    if (!registration?.active) return false;
    return (await findUncachedUrls(READER_URLS)).length === 0;
  },

  async download(onProgress) {
    // Otherwise the browser may evict the files when the device runs low on space.
    void navigator.storage.persist();
    await fetchReaderFiles(onProgress);
    await completeReaderCache(READER_URLS);
    await navigator.serviceWorker.ready;
  },
};
