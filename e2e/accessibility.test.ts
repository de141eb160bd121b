import { createRequire } from 'node:module';

import { expect } from '@playwright/test';

import { waitUntilLoaded } from './support/app';
import { openDraft } from './support/booking';
import { test } from './support/fixtures';
import { createSampleAccount } from './support/sample-account';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function listSeriousViolations(page) {
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function switchColorScheme(page, colorScheme) {
  const heading = page.getByRole('heading').first();
  const previousColor = await heading.evaluate((element) => getComputedStyle(element).color);

  await page.emulateMedia({ colorScheme });

  await expect(heading).not.toHaveCSS('color', previousColor);
}

test('no screen has a serious accessibility violation, light or dark', async ({ page, stack }) => {
  test.slow();
  const { shipper, paths } = await createSampleAccount(stack);
  await openDraft(page, { shipper });
  await page.addInitScript({ path: AXE_PATH });

  for (const [name, path] of Object.entries(paths)) {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.goto(path);
    await waitUntilLoaded(page);
    expect.soft(await listSeriousViolations(page), `${name}, light`).toEqual([]);

    await switchColorScheme(page, 'dark');
    expect.soft(await listSeriousViolations(page), `${name}, dark`).toEqual([]);
  }
});
