import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { createAccountFeature } from './account/feature';
import { createAdsFeature } from './ads/feature';
import { createAuthFeature, type AuthAdapters } from './auth/feature';
import { createBillingFeature, type BillingAdapters } from './billing/feature';
import { schedulePurge } from './cleanup/purgeExpiredRows';
import type { Clock, ServerContext } from './context';
import { createCrashReportsFeature } from './crashReports/feature';
import { connectDatabase } from './db/database';
import { runMigrations } from './db/runMigrations';
import { createHealthFeature } from './health/feature';
import { createApp } from './http/createApp';
import { drainHttpServer } from './http/drainHttpServer';
import type { Router } from './http/router';
import type { Settings } from './settings';
import { createSharingFeature } from './sharing/feature';
import { createSyncFeature } from './sync/feature';
import { createVisionFeature } from './vision/feature';

/** Outside services. One that is not handed in is built from the settings. */
export type ServerAdapters = AuthAdapters & BillingAdapters;

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  adapters?: ServerAdapters;
  /** Handles the requests that no API route matches. */
  webAppRoutes: Router;
}

export interface Server {
  app: Router;
  context: ServerContext;
  /** Ends long polls, lets the requests on `httpServer` finish, then releases all resources. */
  shutDown(httpServer: HttpServer): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings, clock, logger, adapters = {}, webAppRoutes } = options;
  const db = connectDatabase(settings, logger);
  await runMigrations(db);

  const shutdown = new AbortController();
  const context = { settings, db, clock, logger, shutdownSignal: shutdown.signal };

  schedulePurge(context);
  const billing = createBillingFeature(context, adapters);
  const features = [
    createHealthFeature(context),
    createAuthFeature(context, adapters),
    createAccountFeature(context, adapters, billing.refreshTier),
    createSyncFeature(context, billing.refreshTier),
    createAdsFeature(context, billing.refreshTier),
    billing,
    createSharingFeature(context),
    createCrashReportsFeature(context),
    createVisionFeature(context),
  ];

  return {
    app: createApp(context, [...features.map((feature) => feature.routes), webAppRoutes]),
    context,
    async shutDown(httpServer) {
      shutdown.abort();
      await drainHttpServer(httpServer);
      for (const feature of features) await feature.close?.();
      await db.$client.end();
    },
  };
}
