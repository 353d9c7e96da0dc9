import { readdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const sourceDirectory = resolve(import.meta.dirname, '../src');
const outputDirectory = resolve(import.meta.dirname, '../dist');

const entryPoints = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
  .filter((path) => path === 'main.ts' || /\.(worker|cli)\.ts$/.test(path))
  .map((path) => resolve(sourceDirectory, path));

rmSync(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints,
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages export TypeScript source, so they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@spinehound/')),
  logLevel: 'info',
});
