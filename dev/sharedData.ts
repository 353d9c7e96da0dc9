import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const sharedDataDirectory =
  process.env.SHARED_DATA_DIRECTORY ?? resolve(import.meta.dirname, '../../shared');

/** Whether the third-party evaluation data, which is kept outside the repository, is present. */
export const hasSharedData = existsSync(resolve(sharedDataDirectory, 'shelves/labels.json'));

export function resolveSharedPath(...segments: string[]): string {
  return resolve(sharedDataDirectory, ...segments);
}
