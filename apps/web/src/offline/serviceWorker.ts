/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';
import { completeReaderCache, READER_CACHE_NAME, READER_FILE_PATTERN } from './readerCache';

declare const self: ServiceWorkerGlobalScope;

/** With a weak signal, the stored app opens after this long. */
const NAVIGATION_TIMEOUT_SECONDS = 2;
/** Pages that the server renders, or redirects from, itself. */
const SERVER_PAGE_PATTERN = /^\/(auth|dev)(\/|$)/;

const buildFiles = self.__WB_MANIFEST.map((entry) =>
  typeof entry === 'string' ? { url: entry } : entry,
);
const appFiles = buildFiles.filter(({ url }) => !READER_FILE_PATTERN.test(url));
const readerUrls = buildFiles
  .filter(({ url }) => READER_FILE_PATTERN.test(url))
  .map(({ url }) => new URL(url, location.origin).href);

/** A device that has stored the reader gets the new release's files before that release takes over. */
async function updateStoredReader(): Promise<void> {
  const cache = await caches.open(READER_CACHE_NAME);
  if ((await cache.keys()).length > 0) await completeReaderCache(readerUrls);
}

async function deleteOutdatedReaderFiles(): Promise<void> {
  const cache = await caches.open(READER_CACHE_NAME);
  for (const request of await cache.keys()) {
    if (!readerUrls.includes(request.url)) await cache.delete(request);
  }
}

self.addEventListener('install', (event) => event.waitUntil(updateStoredReader()));
self.addEventListener('activate', (event) => event.waitUntil(deleteOutdatedReaderFiles()));
void self.skipWaiting();
clientsClaim();

// No route matches an API request, so none is ever cached.
const navigationStrategy = new NetworkOnly({
  networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(navigationStrategy, { denylist: [SERVER_PAGE_PATTERN] }));
registerRoute(
  ({ url }) => readerUrls.includes(url.href),
  new CacheFirst({ cacheName: READER_CACHE_NAME }),
);
precacheAndRoute(appFiles);
