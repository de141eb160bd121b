import isEqual from 'lodash/isEqual';

/**
 * The browser context that the tests of one worker use in turn. Its idle first page keeps the
 * renderer process and the app's compiled code alive, which lowers the cost of opening the app.
 */
export class ReusedContext {
  #browser;
  #context;
  #options;

  constructor(browser) {
    this.#browser = browser;
  }

  /** The page's device has agreed to the privacy prompt. */
  async openPage(options) {
    if (!isEqual(options, this.#options)) {
      await this.discard();
      this.#context = await this.#browser.newContext(options);
      this.#options = options;
      await (await this.#context.newPage()).goto('/health');
    }
    const [idlePage] = this.#context.pages();
    await idlePage.evaluate(() => localStorage.setItem('privacy-consent-v1', '"agreed"'));
    return this.#context.newPage();
  }

  /** Closes the test's pages and clears localStorage, which holds everything that the app stores. */
  async reset() {
    const [idlePage, ...testPages] = this.#context?.pages() ?? [];
    // A route handler that is still fetching would throw, and fail the test.
    await testPages[0]?.unrouteAll({ behavior: 'ignoreErrors' });
    await Promise.all(testPages.map((page) => page.close()));
    await idlePage?.evaluate(() => localStorage.clear());
  }

  async discard() {
    await this.reset();
    await this.#context?.close();
    this.#context = undefined;
    this.#options = undefined;
  }
}
