import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { waitUntilLoaded } from './support/app';
import { openDraft } from './support/booking';
import { test } from './support/fixtures';
import { createSampleAccount } from './support/sample-account';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious accessibility violation in ${colorScheme} mode`, async ({
    page,
    stack,
  }) => {
    test.slow();
    const { shipper, paths } = await createSampleAccount(stack);
    await page.emulateMedia({ colorScheme });
    await openDraft(page, { shipper });

    for (const [name, path] of Object.entries(paths)) {
      await page.goto(path);
      await waitUntilLoaded(page);

      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }
  });
}
