import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import type { Environment } from '@spinehound/server/settings';
import getPort from 'get-port';

const SOURCE_ARGUMENTS = ['--import', 'tsx', 'apps/server/src/main.ts'];

/** Runs the production entry point in a child process and resolves when it is listening. */
export async function spawnServerProcess(
  environment: Environment,
  nodeArguments = SOURCE_ARGUMENTS,
) {
  const port = environment.PORT ?? String(await getPort());
  const child = spawn(process.execPath, nodeArguments, {
    cwd: resolve(import.meta.dirname, '../..'),
    env: { ...environment, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  await new Promise<void>((resolveListening, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      if (chunk.includes('"msg":"listening"')) resolveListening();
    });
    child.on('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  return { url: `http://127.0.0.1:${port}`, child, stop };
}
