/** The order of a pixel's four bytes. Alpha is ignored, so RGBX is RGBA. */
export type ChannelOrder = 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR';

/** An upright image of any size and aspect ratio. */
export interface Frame {
  /** `width × height × 4` tightly packed bytes. */
  pixels: Uint8Array;
  width: number;
  height: number;
  channelOrder: ChannelOrder;
}

/** Returns the index of a pixel's first colour byte. */
export function getColourOffset({ channelOrder }: Frame): number {
  return channelOrder.startsWith('A') ? 1 : 0;
}

/** Validates `frame`, and returns a new object whose pixels start their buffer. */
export function prepareFrame(frame: Frame): Frame {
  const { pixels, width, height } = frame;
  if (!(width > 0 && height > 0) || pixels.length !== width * height * 4) {
    throw new RangeError(`Expected ${width}×${height}×4 bytes of pixels, got ${pixels.length}`);
  }
  // onnxruntime-react-native ignores a tensor's byteOffset.
  return { ...frame, pixels: pixels.byteOffset === 0 ? pixels : new Uint8Array(pixels) };
}
