import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,dev/server,production/server}/test/**/*.test.ts'],
    setupFiles: ['./packages/domain/test/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    isolate: false,
  },
});
