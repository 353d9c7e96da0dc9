import type { Page } from 'playwright-core';

/** Hides the name of Chromium's software renderer, so that the open page draws with Skia. */
export function emulateGpu(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { prototype } = WebGL2RenderingContext;
    prototype.getExtension = new Proxy(Reflect.get(prototype, 'getExtension'), {
      apply(getExtension, context, [name]): unknown {
        return name === 'WEBGL_debug_renderer_info'
          ? null
          : Reflect.apply(getExtension, context, [name]);
      },
    });
  });
}
