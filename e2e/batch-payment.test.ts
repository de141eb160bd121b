import {
  cloneUnloadedOrder,
  createUnloadedShipment,
  fileClaim,
  payShipment,
} from '@coldchain/dev-server';
import { formatYuan } from '@coldchain/domain';
import { devices, expect } from '@playwright/test';

import {
  completeCheckout,
  getButton,
  getCard,
  getChoice,
  getText,
  openSignedIn,
} from './support/app';
import { test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** The oldest of thirty unpaid orders at one price. */
  async shipment({ stack }, provide) {
    const shipment = await createUnloadedShipment(stack);
    await cloneUnloadedOrder(stack, shipment.order.id, 29);
    await provide(shipment);
  },
});

test.use({ userAgent: devices['Pixel 7'].userAgent });

const formatTotal = ({ order }, orderCount) => formatYuan(orderCount * order.finalFen);

test('an order with an open claim is marked and not preselected', async ({ page, shipment }) => {
  await fileClaim(shipment);
  await openSignedIn(page, shipment.shipper, '/wallet');
  await expect(getCard(page, 'To pay')).toContainText(formatTotal(shipment, 30));

  await getButton(page, 'Pay now').click();

  await expect(page.getByRole('checkbox', { name: 'Claim open' })).not.toBeChecked();
  await expect(getCard(page, 'Total to pay')).toContainText(formatTotal(shipment, 29));
});

test('a declined payment is retried with its orders and its method', async ({
  page,
  stack,
  shipment,
}) => {
  await openSignedIn(page, shipment.shipper, '/unpaid-orders');
  await page.getByRole('checkbox', { name: shipment.order.number }).click();
  await getChoice(page, 'WeChat Pay').click();
  await completeCheckout(page, 'Decline');
  await expect(getText(page, 'The payment failed')).toBeVisible();
  await page.reload();

  await getButton(page, 'Pay again').click();
  await completeCheckout(page, 'Approve');

  await expect(getText(page, /^Paid$/)).toBeVisible();
  expect(stack.paymentGateways.wechat_pay.listEntries()).toMatchObject([
    { status: { state: 'declined' } },
    { status: { state: 'paid', amountFen: 29 * shipment.order.finalFen } },
  ]);
});

test('the history shows which order of a batch was paid twice', async ({
  page,
  stack,
  shipment,
}) => {
  const { api } = shipment.shipper;
  const orderIds = (await api.listUnpaidOrders()).map(({ id }) => id);
  const payment = await api.startBatchPayment({ body: { orderIds } });
  await payShipment(stack, shipment);
  await stack.paymentGateway.approvePayment(payment.providerRef);
  await api.confirmPayment({ params: { paymentId: payment.id } });
  await openSignedIn(page, shipment.shipper, '/payments');

  await getButton(page, '30 orders').click();

  await expect(getButton(page, 'Already paid')).toContainText(shipment.order.number);
  await expect(getText(page, formatTotal(shipment, 29))).toBeVisible();
});
