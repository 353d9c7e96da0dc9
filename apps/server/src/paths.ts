import { resolve } from 'node:path';

// This file and the bundle in dist/ are both one level below the package root.
const packageDirectory = resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = resolve(packageDirectory, 'drizzle');
export const WEB_APP_DIRECTORY = resolve(packageDirectory, '../web/dist');
