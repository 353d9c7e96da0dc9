import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Router } from './http/router';
import type { Settings } from './settings';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** The dependencies that every feature receives. */
export interface ServerContext {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
  /** Aborts when shutdown begins, so that long polls return and timers stop. */
  shutdownSignal: AbortSignal;
}

export interface ServerFeature {
  routes: Router;
  /** Releases resources after the last request has been answered. */
  close?: () => Promise<void>;
}
