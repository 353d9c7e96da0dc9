import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { Settings } from '../settings';

// react-native-web adds an empty <style> element and fills it through the CSSOM.
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export function setSecurityHeaders(settings: Settings): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", EMPTY_STYLE_HASH],
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: settings.BUGSNAG_API_KEY ? ["'self'", settings.BUGSNAG_NOTIFY_URL] : ["'self'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // Cross-origin isolation enables the reader's WebAssembly threads.
    crossOriginEmbedderPolicy: 'require-corp',
    permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
    xFrameOptions: 'DENY',
  });
}
