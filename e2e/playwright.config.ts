import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/browser';

/** These start three unused renderer processes for each test. */
const COSTLY_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Chromium reads only the last `--disable-features`, so this repeats the list of Playwright 1.64. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

/** Fewer processes, and no optimizing compiler, which costs more than it saves in a short test. */
const LOW_OVERHEAD_ARGS = [
  '--process-per-site',
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
  '--js-flags=--no-opt --no-maglev --no-flush-bytecode',
];

const disabledFeatures = [...COSTLY_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES];
const { executablePath, args } = getLaunchOptions();

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: '../test-results',
  globalSetup: '../apps/server/test/support/template-database.ts',
  // tsx compiles every file already.
  build: { external: ['**/{apps,dev,packages}/**'] },
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath,
      args: [...args, ...LOW_OVERHEAD_ARGS, `--disable-features=${disabledFeatures.join()}`],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from China, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
