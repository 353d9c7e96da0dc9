import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker runs servers with connection pools, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    setupFiles: ['test/support/runChildProcessesWithTsx.ts'],
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['apps/server/test/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'app', include: ['apps/{mobile,web}/test/unit/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'integration', include: ['test/integration/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: 'test/support/buildDevApp.ts',
          testTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
          // Chromium and the OCR model need the cores, so these run after the other projects.
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
