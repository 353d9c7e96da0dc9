import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createReactNativePlugin } from './scripts/reactNativePlugin.ts';

// The libraries ship their browser implementations as `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode !== 'production') };
  return {
    plugins: [createReactNativePlugin(), react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    worker: { format: 'es' as const },
    // Inlined assets are data: URLs, which the content security policy refuses.
    build: {
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 2500,
      reportCompressedSize: false,
      rolldownOptions: { checks: { bundlerTimings: false } },
    },
    optimizeDeps: {
      exclude: ['onnxruntime-web'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [createReactNativePlugin()],
      },
    },
  };
});
