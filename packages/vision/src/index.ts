export * from './api';
export type { ChannelOrder, Frame } from './frame';
export * from './runtime';
