export * from './api';
export type { ChannelOrder, Frame } from './frame';
export * from './runtime';
export { createLiveScanner } from './createLiveScanner';
export { createSpineReader } from './createSpineReader';
