import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** WebGL rendered in software would take the processor from the reader. */
function hasHardwareWebGl(): boolean {
  const context = document
    .createElement('canvas')
    .getContext('webgl2', { failIfMajorPerformanceCaveat: true });
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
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
