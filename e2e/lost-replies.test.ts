import {
  createShipmentInTransit,
  createUnloadedShipment,
  DEFAULT_INVOICE_TITLE,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import {
  completeCheckout,
  getButton,
  getCard,
  getField,
  getText,
  openOrder,
  openSignedIn,
  submitSignIn,
} from './support/app';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';
import { reportExcursion } from './support/notifications';

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

test('a sign-in whose reply is lost asks for a new code', async ({ page, stack }) => {
  await page.goto('/sign-in');
  await dropNextReply(page, 'POST', '**/auth/sessions');

  await submitSignIn(page, stack, '13800000000');

  await expect(getText(page, 'The connection dropped while signing in')).toBeVisible();
});

test('a new title whose reply is lost is listed once', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/invoice-titles');
  await dropNextReply(page, 'POST', '**/v1/invoice-titles');

  await getButton(page, 'Add title').click();
  await getField(page, 'Invoice title').fill(DEFAULT_INVOICE_TITLE.title);
  await getField(page, 'Tax ID').fill(DEFAULT_INVOICE_TITLE.taxId);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getCard(page, DEFAULT_INVOICE_TITLE.title)).toHaveCount(1);
});

test('a title deletion whose reply is lost succeeds', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await shipper.api.createInvoiceTitle({ body: DEFAULT_INVOICE_TITLE });
  await openSignedIn(page, shipper, '/invoice-titles');
  await dropNextReply(page, 'DELETE', '**/v1/invoice-titles/*');

  await getButton(page, 'Delete title').click();
  await getButton(page, /^Delete$/).click();

  await expect(getText(page, 'No invoice titles')).toBeVisible();
});

test('a company name whose reply is lost closes its dialog', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');
  await dropNextReply(page, 'PATCH', '**/v1/me');

  await getButton(page, 'Edit company name').click();
  await getField(page, 'Company name').fill('Example Foods');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getText(page, 'Example Foods')).toBeVisible();
});

test('a second contact whose reply is lost is listed', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');
  await getButton(page, 'Add a second contact').click();
  await getField(page, 'Phone number').fill('13700000001');
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Code sent')).toBeVisible();
  await dropNextReply(page, 'PUT', '**/second-contact');

  await getField(page, 'SMS code').fill(stack.smsSender.getLatestCode('13700000001'));
  await getButton(page, 'Confirm contact').click();

  await expect(getButton(page, 'Remove second contact')).toBeVisible();
});

test('an account deletion whose reply is lost is confirmed', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack, '13800000000'), '/me');
  await dropNextReply(page, 'DELETE', '**/v1/me');

  await getButton(page, 'Delete account').click();
  await getButton(page.getByRole('dialog'), 'Delete account').click();

  await expect(getText(page, 'Account 138 0000 0000 was deleted')).toBeVisible();
});

test('an acknowledgement whose reply is lost closes its dialog', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);
  await openOrder(page, shipment);
  await dropNextReply(page, 'POST', '**/acknowledgements');

  await getButton(page, 'Acknowledge').click();
  await getButton(page.getByRole('dialog'), 'Acknowledge').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getCard(page, '1 alert acknowledged')).toBeVisible();
});

test('a revocation whose reply is lost is confirmed', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await shipment.shipper.api.createTrackingLink({ params: { ...shipment.params, seq: 1 } });
  await openOrder(page, shipment);
  await dropNextReply(page, 'DELETE', '**/tracking-link');

  await getButton(page, 'Tracking link').click();
  await getButton(page, 'Revoke link').click();
  await expect(page.getByRole('dialog')).toContainText(shipment.order.number);
  await getButton(page, 'Revoke link').click();

  await expect(getText(page, 'was revoked')).toBeVisible();
});

test('a payment whose reply is lost opens its checkout', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await openOrder(page, shipment);
  await getButton(page, /^Pay ¥/).click();
  await dropNextReply(page, 'POST', '**/v1/payments');

  await completeCheckout(page, 'Approve');

  await expect
    .poll(() => shipment.shipper.api.getOrder(shipment))
    .toMatchObject({ status: 'settled' });
});
