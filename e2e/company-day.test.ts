import {
  addColleague,
  createCarrier,
  createOperationsClient,
  createSettledShipment,
  issueInvoice,
  registerVehicle,
  requestInvoice,
} from '@coldchain/dev-server';
import {
  addMs,
  formatChinaDate,
  formatYuan,
  HOUR,
  MINUTE,
  parseChinaDate,
} from '@coldchain/domain';
import { expect } from '@playwright/test';

import { buildDeliveryWorkbook } from '../apps/server/test/support/delivery-sheets';
import {
  completeCheckout,
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  openSignedIn,
  openTab,
} from './support/app';
import { test } from './support/fixtures';
import { getCheckbox, submitRequest } from './support/invoices';
import { importWorkbook } from './support/order-import';
import { startTapCounter } from './support/tap-counter';

const ORDER_COUNT = 30;
/** The tap in the system's file picker or on the provider's page, which the app does not receive. */
const EXTERNAL_TAP_COUNT = 1;
const EMAIL = 'accounts@example.com';

/** Returns the owner. The app suggests the pickup and the invoice title of her one earlier order. */
async function createCompany(stack) {
  const { shipper, order } = await createSettledShipment(stack);
  await requestInvoice(shipper, [order.id]);
  return shipper;
}

async function deliverNextOrder(stack, { api }) {
  await stack.server.worker.drain();
  const [offer] = (await api.listOffers({ query: {} })).items;
  const params = { orderId: offer.orderId };

  await api.acceptOffer({ params: { offerId: offer.id } });
  await api.recordPickup({ params });
  await api.recordDeparture({ params });
  await api.recordUnloading({ params: { ...params, seq: 1 } });
}

test('a company books thirty orders in five taps, pays in three and gets a special invoice', async ({
  page,
  stack,
}) => {
  // At noon the import suggests tomorrow's pickup, which one vehicle can reach after each delivery.
  await stack.clock.setTime(addMs(parseChinaDate(formatChinaDate(stack.clock.now())), 12 * HOUR));
  const owner = await createCompany(stack);
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  const finance = await addColleague(stack, owner, 'finance');

  const previewTotal = await test.step('the dispatcher imports a workbook', async () => {
    await openSignedIn(page, dispatcher);
    const getTapCount = await startTapCounter(page);

    await importWorkbook(page, await buildDeliveryWorkbook(ORDER_COUNT));
    await getButton(page, 'See prices').click();
    const total = await getText(page.getByTestId('pinned-footer'), '¥').innerText();
    await getButton(page, `Book ${ORDER_COUNT} orders`).click();

    await expect(getText(page, `${ORDER_COUNT} orders booked`)).toBeVisible();
    expect((await getTapCount()) + EXTERNAL_TAP_COUNT).toBe(5);
    return total;
  });

  await test.step('a carrier delivers the orders', async () => {
    await page.goto('about:blank');
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    // The search for a vehicle repeats every minute.
    await stack.advanceTime(MINUTE);
    for (let index = 0; index < ORDER_COUNT; index++) await deliverNextOrder(stack, carrier);
  });

  await test.step("the finance member pays the preview's total", async () => {
    await openSignedIn(page, finance);
    const getTapCount = await startTapCounter(page);

    await getButton(page, `${previewTotal} Pay now`).click();
    await completeCheckout(page, 'Approve');

    await expect(getText(page, /^Paid$/)).toBeVisible();
    expect((await getTapCount()) + EXTERNAL_TAP_COUNT).toBe(3);
    expect(await finance.api.getAmountDue()).toMatchObject({ amountFen: 0 });
  });

  const invoiceId = await test.step('she requests a special invoice', async () => {
    await getButton(page, 'Back').click();
    await openTab(page, 'Wallet');
    await getButton(page, 'Invoices').click();
    await getButton(page, 'Request Invoice').click();
    await getCheckbox(page, 'Select all of this month').click();
    await getChoice(page, 'Special VAT').click();
    await getField(page, 'Receiving email').fill(EMAIL);
    await submitRequest(page);

    await expect(getCard(page, 'Invoice')).toContainText('Submitted');
    return page.url().split('/').at(-1);
  });

  await test.step('the issued invoice reaches her email', async () => {
    const request = await finance.api.getInvoice({ params: { invoiceId } });
    const invoice = await issueInvoice(createOperationsClient(stack), request);

    expect([invoice.kind, formatYuan(invoice.amountFen)]).toEqual(['special', previewTotal]);
    await expect
      .poll(() => stack.emailSender.outbox)
      .toMatchObject([{ to: EMAIL, text: expect.stringContaining(invoice.number) }]);
  });
});
