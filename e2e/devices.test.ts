import { signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';

test('another device is listed and signed out', async ({ page, stack }) => {
  const phone = await signInShipper(stack);
  await phone.api.setDeviceName({ body: { name: 'iPhone' } });
  await stack.advanceTime(MINUTE);
  await openSignedIn(page, await signInShipper(stack, phone.user.phone), '/me');
  await getButton(page, 'Signed-in devices').click();
  await expect(page.getByRole('group', { name: 'Chrome' })).toContainText('This device');

  await getButton(getCard(page, 'iPhone'), 'Remove').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();

  await expect(getText(page, 'iPhone')).toHaveCount(0);
  await expect(phone.api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
});
