/** The order of a pixel's four bytes. Alpha is ignored, so RGBX is RGBA. */
export type ChannelOrder = 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR';

/** An upright picture of any size and aspect ratio. */
export interface Frame {
  /** `width × height × 4` tightly packed bytes. */
  pixels: Uint8Array;
  width: number;
  height: number;
  channelOrder: ChannelOrder;
}
