import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the rows of every table as text. Needs `pg_dump` on the PATH. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const { stdout } = await promisify(execFile)('pg_dump', ['--data-only', databaseUrl]);
  return stdout;
}
