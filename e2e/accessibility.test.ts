import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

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

test('no screen has a serious accessibility violation, in light or dark', async ({
  page,
  stack,
}) => {
  test.slow();
  const { shipper, paths } = await createSampleAccount(stack);
  await openDraft(page, { shipper });

  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
});
