import { resolve } from 'node:path';
import { VitePWA } from 'vite-plugin-pwa';
import { palettes } from '../../../packages/tokens/src/colors.ts';

/** Writes the web app manifest, and builds the service worker with the list of built files. */
export function createOfflinePlugin() {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: resolve(import.meta.dirname, '../src/offline'),
    filename: 'serviceWorker.ts',
    injectRegister: 'script-defer',
    includeManifestIcons: false,
    integration: { configureCustomSWViteBuild: (config) => void (config.logLevel = 'warn') },
    injectManifest: {
      globPatterns: ['index.html', 'assets/*', 'icons/icon.svg', 'registerSW.js'],
      // Offline, boxes are drawn without Skia. Browsers with service workers all read WOFF2.
      globIgnores: ['assets/{canvaskit,LoadSkiaWeb,SkiaBoxes}-*', '**/*.{woff,br,gz,map}'],
      // The list includes the reader, which the service worker stores only on demand.
      maximumFileSizeToCacheInBytes: 64 * 1024 * 1024,
      rollupFormat: 'iife',
    },
    manifest: {
      id: '/',
      name: 'Spinehound',
      short_name: 'Spinehound',
      description: 'Point your phone at a shelf and the books you want light up green.',
      display: 'standalone',
      background_color: palettes.dark.background,
      theme_color: palettes.dark.background,
      icons: [
        { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
        {
          src: '/icons/icon-maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
      shortcuts: [{ name: 'Scan', url: '/scan' }],
    },
  });
}
