import {
  createScratchDatabase,
  createScratchStack,
  registerCheckoutRoutes,
  registerMapPage,
  startDevServer,
} from '@coldchain/dev-server';
import { expect, test as baseTest } from '@playwright/test';
import getPort from 'get-port';

import { reusedDatabase } from '../../apps/server/test/support/worker-database';
import { WEB_DIRECTORY } from './browser';
import { ReusedContext } from './reused-context';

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

  /** A server with an empty database, running jobs and serving the app. */
  async stack({ reusedDatabase, port }, provide) {
    const stack = await createScratchStack({ webDirectory: WEB_DIRECTORY, reusedDatabase });
    registerCheckoutRoutes(stack);
    registerMapPage(stack);
    await stack.listen({ host: '127.0.0.1', port });
    stack.server.worker.start();

    await provide(stack);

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

  /** For a test that changes the clock, network or permissions. No later test gets this context. */
  async context({ page, reusedContext }, provide) {
    await provide(page.context());
    await reusedContext.discard();
  },

  /** Any console error fails the test, unless the test adds a pattern that matches it. */
  expectedConsoleErrors: [
    async ({ page }, provide) => {
      const patterns = [];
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
  async stack({}, provide) {
    const database = await createScratchDatabase();
    const devServer = await startDevServer({
      databaseUrl: database.url,
      webDirectory: WEB_DIRECTORY,
    });

    await provide(devServer);

    await devServer.close();
    await database.drop();
  },
});
