/** Writes the README's pictures. With `--all`, writes every screen in every variant instead. */
import { createScratchStack } from '@coldchain/dev-server';
import { chromium } from '@playwright/test';

import { getLaunchOptions, WEB_DIRECTORY } from './support/browser';
import { openDraft } from './support/booking';
import { createSampleAccount } from './support/sample-account';

const README_SHOTS = [
  { name: 'home', locale: 'zh-CN' },
  { name: 'summary', locale: 'en-US' },
  { name: 'order', locale: 'zh-CN' },
  { name: 'temperature', locale: 'en-US', colorScheme: 'dark' },
  { name: 'receipt', locale: 'zh-CN' },
].map((shot) => ({ ...shot, deviceScaleFactor: 2, path: `docs/screenshots/${shot.name}.png` }));

function listAllShots(names) {
  const variants = ['zh-CN', 'en-US'].flatMap((locale) =>
    ['light', 'dark'].flatMap((colorScheme) =>
      [320, 390].map((width) => ({ locale, colorScheme, width })),
    ),
  );
  return variants.flatMap((variant) =>
    names.map((name) => ({
      ...variant,
      name,
      path: `test-results/screens/${name}-${Object.values(variant).join('-')}.png`,
    })),
  );
}

const stack = await createScratchStack({ webDirectory: WEB_DIRECTORY });
const browser = await chromium.launch(getLaunchOptions());

try {
  const baseURL = await stack.listen();
  const { shipper, paths } = await createSampleAccount(stack);
  const shots = process.argv.includes('--all') ? listAllShots(Object.keys(paths)) : README_SHOTS;

  for (const { name, path, width = 390, ...options } of shots) {
    const page = await browser.newPage({ ...options, baseURL, viewport: { width, height: 844 } });
    await openDraft(page, { shipper, path: paths[name] });
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path });
    await page.close();
  }
} finally {
  await browser.close();
  await stack.close();
}
