import type { ServerAdapters } from '@spinehound/server/createServer';
import type { Environment } from '@spinehound/server/settings';
import type { Hono } from 'hono';
import type { TestClock } from './TestClock';

export interface StandInOptions {
  /** The origin of the dev server. */
  url: string;
  clock: TestClock;
}

/** A local replacement for an outside service. */
export interface StandIn {
  /** Settings that point the server at the stand-in. */
  environment?: Environment;
  adapters?: ServerAdapters;
  /** Mounted under /dev. */
  routes?: Hono;
  close?: () => Promise<void>;
}
