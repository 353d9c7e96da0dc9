import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** Chromium can offer these even with `failIfMajorPerformanceCaveat`. */
const SOFTWARE_RENDERER_PATTERN = /SwiftShader|llvmpipe|Basic Render Driver/;

/** WebGL rendered in software would take the processor from the reader. */
function hasHardwareWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl2');
  if (!context) return false;
  const rendererInfo = context.getExtension('WEBGL_debug_renderer_info');
  const renderer: unknown = context.getParameter(
    rendererInfo?.UNMASKED_RENDERER_WEBGL ?? context.RENDERER,
  );
  context.getExtension('WEBGL_lose_context')?.loseContext();
  return !SOFTWARE_RENDERER_PATTERN.test(String(renderer));
}

export async function loadSkia(): Promise<boolean> {
  if (!hasHardwareWebGl()) return false;
  try {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
    await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
    return true;
  } catch {
    // CanvasKit is not part of the offline download.
    return false;
  }
}
