import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // The cache keeps an `Intl.NumberFormat` for every value shown, so a running count would leak.
  cacheInBuiltFormats: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

void i18n.init();
