import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const JSX_IN_JS_FILE = /react-native-qrcode-svg\/.*\.js$/;
const WORKLET_FILE =
  /(mobile\/src|react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/;
const WORKLET_CODE = /worklet|reanimated|gesture-handler/;

/** Applies the transforms that React Native libraries expect from Metro. */
export function createReactNativePlugin(): Plugin {
  return {
    name: 'react-native',
    enforce: 'pre',
    transform: {
      filter: { id: [JSX_IN_JS_FILE, WORKLET_FILE] },
      async handler(code, id) {
        if (JSX_IN_JS_FILE.test(id)) return { code, moduleType: 'jsx' };
        if (!WORKLET_CODE.test(code)) return null;
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
