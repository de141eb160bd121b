import { signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getText, openSignedIn, openTab } from './support/app';
import { test } from './support/fixtures';

test('acceptance 2: Orders without orders shows the empty state and Book', async ({
  page,
  stack,
}) => {
  await openSignedIn(page, await signInShipper(stack));

  await openTab(page, 'Orders');

  await expect(getText(page, 'No shipments yet')).toBeVisible();
  await expect(getButton(page, /^Book$/)).toBeVisible();
});
