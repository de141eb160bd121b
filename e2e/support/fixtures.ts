import { createScratchStack, registerCheckoutRoutes, registerMapPage } from '@coldchain/dev-server';
import { expect, test as baseTest } from '@playwright/test';

import { reusedDatabase } from '../../apps/server/test/support/worker-database';
import { WEB_DIRECTORY } from './browser';

export const test = baseTest.extend({
  reusedDatabase,

  /** A server with an empty database, running jobs and serving the app. */
  async stack({ reusedDatabase }, provide) {
    const stack = await createScratchStack({ webDirectory: WEB_DIRECTORY, reusedDatabase });
    registerCheckoutRoutes(stack);
    registerMapPage(stack);
    await stack.listen();
    stack.server.worker.start();

    await provide(stack);

    await stack.close();
  },

  baseURL: ({ stack }, provide) => provide(stack.getUrl()),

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
