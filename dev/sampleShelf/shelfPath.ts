import { resolve } from 'node:path';

export const SAMPLE_SHELF_PATH = resolve(import.meta.dirname, 'shelf.jpg');
