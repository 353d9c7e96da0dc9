import { resolve } from 'node:path';
import { defineConfig, mergeConfig } from 'vite';
import createWebConfig from '../../apps/web/vite.config.ts';

const publicDir = resolve(import.meta.dirname, '../../apps/web/public');

export default defineConfig((environment) =>
  mergeConfig(createWebConfig(environment), { publicDir }),
);
