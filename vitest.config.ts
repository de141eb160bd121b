import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,dev/server,production/server}/test/**/*.test.ts'],
    globalSetup: [
      './apps/server/test/support/template-database.ts',
      './apps/server/test/support/compile-server.ts',
    ],
    setupFiles: ['./packages/domain/test/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    isolate: false,
    // The default, one less than the core count, is too slow on two cores and exceeds PostgreSQL's
    // default of 100 connections on many.
    maxWorkers: 3,
  },
});
