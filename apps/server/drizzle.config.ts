import { defineConfig } from 'drizzle-kit';

// Paths are relative to the repository root, where `npm run db:generate` runs.
export default defineConfig({
  dialect: 'postgresql',
  schema: './apps/server/src/**/schema.ts',
  out: './apps/server/drizzle',
  casing: 'snake_case',
});
