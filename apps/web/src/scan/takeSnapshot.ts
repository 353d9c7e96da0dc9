// From the WebCodecs specification, which TypeScript's DOM types omit.
declare global {
  interface VideoFrame {
    readonly rotation?: number;
  }
}

/** `copyTo` neither rotates nor scales, and Safari ignores its `format`. */
function canCopyPixels(frame: VideoFrame): boolean {
  if (frame.format === null || frame.rotation !== 0) return false;
  return frame.allocationSize({ format: 'RGBA' }) === 4 * frame.displayWidth * frame.displayHeight;
}

/**
 * Returns the current frame of `video`, for transfer to a worker. A `VideoFrame` is only a handle.
 * Without a GPU, Chromium converts each bitmap on the main thread and caches up to 512 MB of them.
 */
export async function takeSnapshot(
  video: HTMLVideoElement,
  bitmapOptions?: ImageBitmapOptions,
): Promise<VideoFrame | ImageBitmap> {
  if ('VideoFrame' in globalThis) {
    const frame = new VideoFrame(video);
    if (canCopyPixels(frame)) return frame;
    frame.close();
  }
  return createImageBitmap(video, bitmapOptions);
}
