import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/browser';

/** Fewer processes, and no optimizing compiler, which costs more than it saves in a short test. */
const LOW_OVERHEAD_ARGS = [
  '--process-per-site',
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
  '--js-flags=--no-opt --no-maglev --no-flush-bytecode',
];

const { executablePath, args } = getLaunchOptions();

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: '../test-results',
  globalSetup: '../apps/server/test/support/template-database.ts',
  // tsx compiles every file already.
  build: { external: ['**/{apps,dev,packages}/**'] },
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath,
      args: [...args, ...LOW_OVERHEAD_ARGS],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from China, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
