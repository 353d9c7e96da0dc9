import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://spinehound:spinehound@127.0.0.1:5432/spinehound';

function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName('postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
}

async function dropDatabase(name: string): Promise<void> {
  // `with (force)` fails for a role that is no superuser while autovacuum is attached.
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
    [name],
  );
  await runMaintenanceQuery(`drop database ${name}`);
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const name = `spinehound_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    url: replaceDatabaseName(name),
    drop: () => dropDatabase(name),
  };
}
