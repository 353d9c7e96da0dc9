import { resolve } from 'node:path';
import { defineConfig, mergeConfig } from 'vite';
import { createBaseConfig } from '../../apps/web/vite.config.ts';

const publicDir = resolve(import.meta.dirname, '../../apps/web/public');

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig(environment), { publicDir }),
);
