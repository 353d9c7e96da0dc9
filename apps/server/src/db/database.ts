import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function getConnectionConfig(settings: Settings): pg.ClientConfig {
  return {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A connection that is waiting sends nothing, so only TCP keep-alive detects a lost host.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  };
}

export function connectDatabase(settings: Settings, logger: Logger): Database {
  const pool = new pg.Pool({ ...getConnectionConfig(settings), max: settings.DATABASE_POOL_SIZE });
  // Without these listeners a PostgreSQL restart is an unhandled 'error' event, which ends the
  // process. The pool's listener covers idle connections only.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
