import {
  createScratchDatabase,
  createScratchStack,
  registerCheckoutRoutes,
  registerMapPage,
  startDevServer,
} from '@coldchain/dev-server';
import { expect, test as baseTest } from '@playwright/test';
import getPort from 'get-port';

import { computeClockOffsetMs, shiftDeviceClock } from '../../apps/server/test/support/start-time';
import { reusedDatabase } from '../../apps/server/test/support/worker-database';
import { WEB_DIRECTORY } from './browser';
import { ReusedContext } from './reused-context';

/** Any request or socket can be in progress when a test calls `context.setOffline`. */
const OFFLINE_ERROR_PATTERN = /ERR_INTERNET_DISCONNECTED|WebSocket is closed before the connection/;

export const test = baseTest.extend({
  reusedDatabase,

  reusedContext: [
    async ({ browser }, provide) => {
      const reusedContext = new ReusedContext(browser);
      await provide(reusedContext);
      await reusedContext.discard();
    },
    { scope: 'worker' },
  ],

  /** The browser caches compiled code by URL, so a worker's servers all use one port. */
  port: [async ({}, provide) => provide(await getPort()), { scope: 'worker' }],

  /** With this offset, the server's and the browser's clocks run from `START_TIME`. */
  clockOffsetMs: ({}, provide) => provide(computeClockOffsetMs()),

  stackOptions: ({ clockOffsetMs }, provide) =>
    provide({ webDirectory: WEB_DIRECTORY, getBaseTimeMs: () => Date.now() + clockOffsetMs }),

  /** A server with an empty database, running jobs and serving the app. */
  async stack({ stackOptions, reusedDatabase, port }, provide) {
    const stack = await createScratchStack({ ...stackOptions, reusedDatabase });
    registerCheckoutRoutes(stack);
    registerMapPage(stack);
    await stack.listen({ host: '127.0.0.1', port });
    stack.server.worker.start();

    async function advanceTime(durationMs) {
      // A job in progress would compute its next run from the advanced time.
      await stack.server.worker.drain();
      await stack.advanceTime(durationMs);
    }

    await provide({ ...stack, advanceTime });

    await stack.close();
  },

  baseURL: ({ stack }, provide) => provide(stack.getUrl()),

  /** `test.use` can change only the context options that are listed here. */
  async page(
    { reusedContext, baseURL, colorScheme, hasTouch, locale, timezoneId, userAgent, viewport },
    provide,
  ) {
    const options = { baseURL, colorScheme, hasTouch, locale, timezoneId, userAgent, viewport };
    await provide(await reusedContext.openPage(options));
    await reusedContext.reset();
  },

  /** For a test that changes the network or permissions. No later test gets this context. */
  async context({ page, reusedContext }, provide) {
    await provide(page.context());
    await reusedContext.discard();
  },

  clockScript: [
    async ({ page, clockOffsetMs }, provide) =>
      provide(await page.addInitScript(shiftDeviceClock, clockOffsetMs)),
    { auto: true },
  ],

  /** For a test that moves the browser's time. It replaces the timers from the next page load. */
  async browserClock({ context, clockScript, stack }, provide) {
    await clockScript.dispose();
    await context.clock.install({ time: stack.clock.now() });
    await provide(context.clock);
  },

  /** Any console error fails the test, unless the test adds a pattern that matches it. */
  expectedConsoleErrors: [
    async ({ page }, provide) => {
      const patterns = [OFFLINE_ERROR_PATTERN];
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

      await provide(patterns);

      expect(errors.filter((text) => !patterns.some((pattern) => pattern.test(text)))).toEqual([]);
    },
    { auto: true },
  ],
});

/** `stack` has the simulators and the control page. */
export const devServerTest = test.extend({
  async stack({ stackOptions }, provide) {
    const database = await createScratchDatabase();
    const devServer = await startDevServer({ ...stackOptions, databaseUrl: database.url });

    await provide(devServer);

    await devServer.close();
    await database.drop();
  },
});
