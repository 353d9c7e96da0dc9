import { extname, join } from 'node:path';
import type { WantedTitle } from '@spinehound/logic';
import type { SpineRead } from '@spinehound/types';
import workerpool, { type Pool } from 'workerpool';
import { ApiError } from '../http/ApiError';
import type { Settings } from '../settings';
import type { ReadPhoto } from './readPhoto.worker';
import { createInvalidImageError } from './validatePhoto';

// The worker is this module's sibling, as TypeScript in src/ and as JavaScript in dist/.
const WORKER_PATH = join(import.meta.dirname, `readPhoto.worker${extname(import.meta.filename)}`);
const READ_TIMEOUT_MS = 90_000;
const RETRY_AFTER_SECONDS = 10;

/**
 * Reads photos in child processes, which start with the first photos. Unlike a thread, a process
 * that crashes in a native decoder or runs out of memory does not end the server.
 */
export class ReaderPool {
  private readonly pool: Pool;

  constructor(private readonly settings: Settings) {
    this.pool = workerpool.pool(WORKER_PATH, {
      workerType: 'process',
      maxWorkers: settings.VISION_WORKER_COUNT,
      forkOpts: { execArgv: process.execArgv, serialization: 'advanced' },
    });
  }

  async readPhoto(bytes: Uint8Array, titles: WantedTitle[]): Promise<SpineRead[]> {
    const { VISION_QUEUE_SIZE, VISION_MODEL_DIRECTORY } = this.settings;
    if (this.pool.stats().pendingTasks >= VISION_QUEUE_SIZE) {
      const message = `The photo queue is full. Retry in ${RETRY_AFTER_SECONDS} s.`;
      throw new ApiError(503, 'queue_full', message, { 'Retry-After': `${RETRY_AFTER_SECONDS}` });
    }
    try {
      return await this.pool
        .exec<ReadPhoto>('readPhoto', [bytes, titles, VISION_MODEL_DIRECTORY])
        .timeout(READ_TIMEOUT_MS);
    } catch (error) {
      // An error keeps its name across the process boundary, but not its class.
      const isDecodeError = error instanceof Error && error.name === 'ImageDecodeError';
      throw isDecodeError ? createInvalidImageError() : error;
    }
  }

  async close(): Promise<void> {
    await this.pool.terminate(true);
  }
}
