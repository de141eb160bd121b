/** Writes the README's pictures. With `--all`, writes every screen in every variant instead. */
import { createScratchStack } from '@coldchain/dev-server';
import { chromium } from '@playwright/test';

import { START_TIME } from '../apps/server/test/support/start-time';
import { waitUntilLoaded } from './support/app';
import { openDraft } from './support/booking';
import { getLaunchOptions, WEB_DIRECTORY } from './support/browser';
import { markMessagesShown } from './support/notifications';
import { createSampleAccount } from './support/sample-account';

const README_SHOTS = [
  { name: 'home', locale: 'zh-CN' },
  { name: 'summary', locale: 'en-US' },
  { name: 'order', locale: 'zh-CN' },
  { name: 'temperature', locale: 'en-US', colorScheme: 'dark' },
  { name: 'receipt', locale: 'zh-CN' },
].map((shot) => ({ ...shot, deviceScaleFactor: 2, path: `docs/screenshots/${shot.name}.png` }));

/** A card's temperature loads after its screen, with no skeleton to wait for. */
const SETTLE_DELAY_MS = 2500;

const DRAFT_EXTRAS = { receiptReturn: true, declaredValueYuan: '50000' };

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
  await stack.clock.setTime(START_TIME);
  const { shipper, paths } = await createSampleAccount(stack);
  const shots = process.argv.includes('--all') ? listAllShots(Object.keys(paths)) : README_SHOTS;

  for (const { name, path, width = 390, ...options } of shots) {
    const page = await browser.newPage({ ...options, baseURL, viewport: { width, height: 844 } });
    await markMessagesShown(page, shipper);
    await openDraft(page, { shipper, path: paths[name], ...DRAFT_EXTRAS });
    await waitUntilLoaded(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path });
    await page.close();
  }
} finally {
  await browser.close();
  await stack.close();
}
