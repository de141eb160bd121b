import {
  ADJUSTMENT_REASON,
  adjustOrder,
  createOperationsClient,
  createSettledShipment,
  createUnloadedShipment,
  refundOrder,
} from '@coldchain/dev-server';
import { formatYuan } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  completeCheckout,
  expectHeading,
  getButton,
  getCard,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { test } from './support/fixtures';

test('an adjusted order shows the reason and is paid at its new price', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await shipment.shipper.api.startPayment(shipment);
  await openOrder(page, shipment);

  const { dueFen } = await adjustOrder(createOperationsClient(stack), {
    ...shipment.params,
    amountFen: -10_001,
  });

  await expect(getCard(page, 'Price')).toContainText(
    `Adjustment−¥100.01${ADJUSTMENT_REASON}Total${formatYuan(dueFen)}`,
  );
  await getButton(page, `Pay ${formatYuan(dueFen)}`).click();
  await completeCheckout(page, 'Approve');
  await expectHeading(page, 'Settled');
  expect(stack.paymentGateway.listEntries().at(-1).amountFen).toBe(dueFen);
});

test('no checkout opens for an amount that the screen does not show', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 409/);
  const { shipper, order, params } = await createUnloadedShipment(stack);
  // Without a connection to the server, the socket delivers no event.
  await page.routeWebSocket('**/v1/live', () => {});
  await openSignedIn(page, shipper, `/orders/${order.id}/pay`);
  await expect(getButton(page, 'Continue to payment')).toBeVisible();
  const { dueFen } = await adjustOrder(createOperationsClient(stack), {
    ...params,
    amountFen: 5000,
  });

  await getButton(page, 'Continue to payment').click();

  await expect(getText(page, `The price has changed to ${formatYuan(dueFen)}`)).toBeVisible();
  expect(stack.paymentGateway.listEntries()).toEqual([]);
});

test('a failed refund shows until its retry succeeds', async ({ page, stack }) => {
  stack.server.http.log.level = 'silent';
  const operations = createOperationsClient(stack);
  const shipment = await createSettledShipment(stack);
  const { order, params } = shipment;
  await openOrder(page, shipment);
  await stack.paymentGateway.setRefusingRefunds(true);
  await refundOrder(operations, { ...params, amountFen: 10_000 });
  await expect(getCard(page, 'Price')).toContainText('A refund of ¥100.00 failed');

  await stack.paymentGateway.setRefusingRefunds(false);
  await operations.retryRefunds({ params, body: { reason: 'Balance restored' } });

  await expect(getCard(page, 'Price')).toContainText(
    `Net paid${formatYuan(order.finalFen - 10_000)}`,
  );
  await expect(getCard(page, 'Price')).not.toContainText('failed');
});

test('the order list, payment history and statement agree after two refunds', async ({
  page,
  stack,
}) => {
  const { shipper, order, params } = await createSettledShipment(stack);
  for (const amountFen of [10_001, 2002])
    await refundOrder(createOperationsClient(stack), { ...params, amountFen });
  const netAmount = formatYuan(order.finalFen - 12_003);

  await openSignedIn(page, shipper, '/orders');
  await expect(getButton(page, 'Shanghai → Hangzhou')).toContainText(netAmount);

  await page.goto('/payments');
  await expect(getButton(page, 'Net paid')).toContainText(`Net paid${netAmount}`);

  await page.goto('/statement');
  await expect(getCard(page, 'Orders settled this month')).toContainText(
    `Adjustment−¥120.03Total${netAmount}`,
  );
});

test('the statement explains the difference that a failed refund leaves', async ({
  page,
  stack,
}) => {
  stack.server.http.log.level = 'silent';
  const { shipper, params } = await createSettledShipment(stack);
  await stack.paymentGateway.setRefusingRefunds(true);
  await refundOrder(createOperationsClient(stack), { ...params, amountFen: 2002 });

  await openSignedIn(page, shipper, '/statement');

  await expect(getCard(page, 'Orders settled this month')).toContainText(
    'Net paid is ¥20.02 higher',
  );
});
