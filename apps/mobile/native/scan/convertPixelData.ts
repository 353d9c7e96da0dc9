import type { ChannelOrder, Frame } from '@spinehound/vision';
import type { PixelFormat, RawPixelData } from 'react-native-nitro-image';

const CHANNEL_ORDERS: Partial<Record<PixelFormat, ChannelOrder>> = {
  RGBA: 'RGBA',
  RGBX: 'RGBA',
  BGRA: 'BGRA',
  BGRX: 'BGRA',
  ARGB: 'ARGB',
  XRGB: 'ARGB',
  ABGR: 'ABGR',
  XBGR: 'ABGR',
};

export function convertPixelData({ buffer, width, height, pixelFormat }: RawPixelData): Frame {
  const channelOrder = CHANNEL_ORDERS[pixelFormat];
  if (!channelOrder) throw new Error(`Expected a 4-byte pixelFormat, received "${pixelFormat}".`);
  return { pixels: new Uint8Array(buffer), width, height, channelOrder };
}
