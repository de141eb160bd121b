import { randomUUID } from 'node:crypto';

import {
  buildClaimTransfer,
  createOperationsClient,
  createShipmentInTransit,
  createUnloadedShipment,
  DEFAULT_PAYEE,
  fileClaim,
  payShipment,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { DAY, formatYuan } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { createImage } from '../apps/server/test/support/paperwork';
import { getButton, getCard, getChoice, getField, getText, openSignedIn } from './support/app';
import { openDraft, setLegDistance } from './support/booking';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';
import { getMessageBanner, markMessagesShown, reportExcursion } from './support/notifications';
import { downloadSharedFile } from './support/shared-files';

async function openScreen(page, { shipper }, path) {
  await markMessagesShown(page, shipper);
  await openSignedIn(page, shipper, path);
}

async function choosePhotos(page, count) {
  const file = {
    name: 'goods.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  };
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  await (await fileChooser).setFiles(Array(count).fill(file));
}

async function listClaims({ shipper }) {
  return (await shipper.api.listClaims({ query: {} })).items;
}

test('a claim for a thawed load goes through to its refund and transfer', async ({
  page,
  stack,
}) => {
  const operations = createOperationsClient(stack);
  const shipment = await createShipmentInTransit(stack, { declaredValueFen: 12_000_000 });
  await reportExcursion(stack, shipment);
  const { order } = await payShipment(stack, await unloadShipment(shipment));
  await uploadReceipt(shipment, { outcome: 'refused', pieces: 40, notes: '化冻，拒收' });
  await openScreen(page, shipment, `/orders/${order.id}`);

  await getButton(page, 'File a claim').click();
  await expect(getCard(page, 'Claim limit')).toContainText('¥120,000.00');
  await expect(getChoice(page, 'Thawed or spoiled')).toBeChecked();
  await expect(getField(page, 'Description')).toHaveValue('化冻，拒收');
  await getChoice(page, '40 of 200 pieces').click();
  await getButton(page, 'Submit claim').click();
  await expect(getCard(page, 'Claim')).toContainText('¥24,000.00');

  const [claim] = await listClaims(shipment);
  const params = { claimId: claim.id };
  const report = await downloadSharedFile(page, 'Open the report');
  expect(report.name).toBe(`${claim.number}-temperature.pdf`);

  await getButton(page, 'Back').click();
  await expect(getButton(page, `Claim ${claim.number}`)).toContainText('Under review');
  const question = { requestId: randomUUID(), reason: 'Send the purchase invoice' };
  await operations.requestClaimInformation({ params, body: question });
  await getMessageBanner(page).getByText('Claim update').click();
  await page.getByRole('button', { name: 'Answer', exact: true }).click();
  await getField(page, 'Your message').fill('Here it is');
  await choosePhotos(page, 1);
  await getButton(page, 'Send').click();
  await expect(getButton(getCard(page, 'History'), 'Photo 1')).toBeVisible();

  const award = { freightReductionFen: 50_001, compensationFen: 2_000_000, reason: 'Confirmed' };
  await operations.approveClaim({ params, body: award });
  await getButton(page, 'Add bank account').click();
  await getField(page, 'Account holder').fill(DEFAULT_PAYEE.accountName);
  await getField(page, 'Bank and branch').fill(DEFAULT_PAYEE.bankName);
  await getField(page, 'Account number').fill(DEFAULT_PAYEE.accountNumber);
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'Claim')).toContainText('Awaiting transfer');

  const transfer = buildClaimTransfer(stack.clock.now());
  await operations.recordClaimTransfer({ params, body: transfer });
  await expect(getCard(page, 'Bank account')).toContainText(transfer.transferReference);

  await page.goto('/wallet');
  await expect(getText(page, formatYuan(order.finalFen - 50_001))).toBeVisible();
  await getButton(page, 'Statement').click();
  await expect(getCard(page, 'Payments and refunds')).toContainText('−¥500.01');
  await expect(getCard(page, 'Compensation')).toContainText('¥20,000.00');
});

test.describe('Order Detail of a refused load', () => {
  const DECLARED_VALUE_FEN = 12_000_000;
  const getPinnedButtons = (page) => page.getByTestId('pinned-footer').getByRole('button');
  let shipment;

  test.beforeEach(async ({ page, stack }) => {
    shipment = await createShipmentInTransit(stack, { declaredValueFen: DECLARED_VALUE_FEN });
    await reportExcursion(stack, shipment);
    await uploadReceipt(await unloadShipment(shipment), { outcome: 'refused' });
    await openScreen(page, shipment, `/orders/${shipment.order.id}`);
  });

  test('makes the claim its main action', async ({ page }) => {
    await expect(getPinnedButtons(page)).toHaveText([/^Pay ¥/, 'File a claim']);
    await expect(getCard(page, '1 alert needs you').getByRole('button')).toHaveText([
      'Acknowledge',
    ]);
  });

  test('leads from a question to its answer', async ({ page, stack }) => {
    await createOperationsClient(stack).requestClaimInformation({
      params: { claimId: (await fileClaim(shipment)).id },
      body: { requestId: randomUUID(), reason: 'Send the purchase invoice' },
    });
    await expect(getText(page, 'The freight can wait')).toBeVisible();

    await getButton(page, 'Answer our question').click();
    await getField(page, 'Your message').fill('Here it is');
    await getButton(page, 'Send').click();

    await expect(getCard(page, 'History')).toContainText('Here it is');
  });

  test('offers no further claim once the limit is approved', async ({ page, stack }) => {
    await createOperationsClient(stack).approveClaim({
      params: { claimId: (await fileClaim(shipment, { amountFen: DECLARED_VALUE_FEN })).id },
      body: { freightReductionFen: 0, compensationFen: DECLARED_VALUE_FEN, reason: 'Confirmed' },
    });

    await expect(getPinnedButtons(page)).toHaveText([/^Pay ¥/, 'Get your compensation']);
    await expect(getButton(page, 'Claim for damage or loss')).toBeHidden();
  });
});

test('Home leads to a paid order with an open claim', async ({ page, stack }) => {
  const shipment = await payShipment(stack, await createUnloadedShipment(stack));
  await fileClaim(shipment);
  await openScreen(page, shipment, '/');

  await getButton(page, 'Claims in progress').click();

  await expect(getButton(page, shipment.order.number)).toContainText('Claim · Under review');
});

test.describe('the form', () => {
  let shipment;

  test.beforeEach(async ({ page, stack, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
    shipment = await createUnloadedShipment(stack);
    await openScreen(page, shipment, `/orders/${shipment.order.id}/claim`);
    await getChoice(page, 'Damaged').click();
    await getField(page, 'Amount claimed').fill('1,200');
    await getField(page, 'Description').fill('Crushed boxes');
  });

  test('files one claim if the reply is lost', async ({ page }) => {
    await dropNextReply(page, 'POST', '**/claims');

    await getButton(page, 'Submit claim').click();

    await expect(getCard(page, 'History')).toContainText('Crushed boxes');
    expect(await listClaims(shipment)).toMatchObject([{ kind: 'damage', amountFen: 120_000 }]);
  });

  test('uploads a failed photo again on submission', async ({ page }) => {
    await page.route('**/claim-photos', (route) => route.abort(), { times: 1 });
    await choosePhotos(page, 2);
    await expect(getText(page, 'Photo 1 did not upload')).toBeVisible();

    await getButton(page, 'Submit claim').click();

    await expect(getButton(getCard(page, 'History'), 'Photo')).toHaveCount(2);
  });

  test('keeps its text if another device files first', async ({ page }) => {
    await fileClaim(shipment);

    await expect(getText(page, 'This order already has an open claim')).toBeVisible();
    await expect(getField(page, 'Description')).toHaveValue('Crushed boxes');
  });
});

test('a claim is found in Wallet and withdrawn', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const { number } = await fileClaim(shipment);
  await openScreen(page, shipment, '/wallet');

  await getButton(page, 'Claims').click();
  await getButton(page, number).click();
  await getButton(page, 'Withdraw claim').click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();

  await expect(getCard(page, 'Claim')).toContainText('Withdrawn');
});

test('an overdue order offers a claim for the delay', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await stack.advanceTime(2 * DAY);
  await openScreen(page, shipment, `/orders/${shipment.order.id}`);

  await getButton(page, 'File a claim').click();

  await expect(getChoice(page, 'Late')).toBeChecked();
});

test('the limit shows before booking, and follows the declared value', async ({ page, stack }) => {
  setLegDistance(stack, 200);
  await openDraft(page);
  await expect(getCard(page, 'Claim limit')).toContainText('¥3,588.00');

  await getButton(page, 'Extra services').click();
  await getField(page, 'Declared value').fill('12万');

  await expect(getCard(page, 'Claim limit')).toContainText('¥120,000.00');
});
