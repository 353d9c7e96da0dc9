import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, type ConfigEnv, type UserConfig } from 'vite';
import { createCompressionPlugin } from './scripts/compressionPlugin.ts';
import { createOfflinePlugin } from './scripts/offlinePlugin.ts';
import { createReactNativePlugin } from './scripts/reactNativePlugin.ts';

// The libraries ship their browser implementations as `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** What the production and dev entry points share. */
export function createBaseConfig({ mode }: ConfigEnv): UserConfig {
  const define = { global: 'globalThis', __DEV__: String(mode !== 'production') };
  return {
    plugins: [createReactNativePlugin(), react(), createOfflinePlugin()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    worker: { format: 'es', rolldownOptions: { checks: { bundlerTimings: false } } },
    // Inlined assets are data: URLs, which the content security policy refuses.
    build: {
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 2500,
      reportCompressedSize: false,
      rolldownOptions: {
        checks: { bundlerTimings: false },
        onLog(level, log, handleLog) {
          // CanvasKit requires `fs` and `path` in a branch that only Node takes.
          if (!/externalized.*canvaskit-wasm/.test(log.message)) handleLog(level, log);
        },
      },
    },
    optimizeDeps: {
      // The dependency scan does not enter workers, and a late discovery reloads the page.
      include: ['protobufjs/minimal.js'],
      exclude: ['onnxruntime-web'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [createReactNativePlugin()],
      },
    },
  };
}

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig(environment), { plugins: [createCompressionPlugin()] }),
);
