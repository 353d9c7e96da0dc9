import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const DEV_APP_DIRECTORY = resolve(import.meta.dirname, 'dist');

/** Builds the dev entry point for production use, unless `REUSE_DEV_BUILD` is set. */
export function buildDevApp(): void {
  if (process.env.REUSE_DEV_BUILD) return;
  // A child process, because Vitest sets NODE_ENV to "test" in this one.
  execFileSync('npx', ['vite', 'build', import.meta.dirname, '--logLevel', 'warn'], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
}
