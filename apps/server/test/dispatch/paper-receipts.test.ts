import {
  buildAddress,
  CITY_CODES,
  closeShipment,
  createMatchedShipment,
  createOperationsClient,
  createShipmentInTransit,
  createUnloadedShipment,
  payShipment,
  SAMPLE_MAILING,
} from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import { expect } from 'vitest';

import { listAllRows } from '../support/database';
import { expectErrorCode, getOutcome, START_TIME, test } from '../support/fixtures';
import { listMessages } from '../support/messages';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const OFFICE = buildAddress(CITY_CODES.beijing, { text: '财务部 801 室' });
const CORRECTION = { ...SAMPLE_MAILING, trackingNumber: 'SL0000000002' };

const createShipment = (stack, options) =>
  createUnloadedShipment(stack, { receiptReturn: true, ...options });
const mailReceipt = ({ carrier, params }, body = SAMPLE_MAILING) =>
  carrier.api.mailPaperReceipt({ params, body });
const setAddress = ({ shipper, params }) => shipper.api.setMailingAddress({ params, body: OFFICE });
const confirmArrival = ({ shipper, params }) => shipper.api.confirmPaperReceipt({ params });
const getPaperReceipt = async ({ shipper, params }) =>
  (await shipper.api.getOrder({ params })).paperReceipt;

async function listUnmailedTrips({ carrier }) {
  return (await carrier.api.listTrips({ query: { state: 'unmailed' } })).items;
}

async function listNotifiedMailings({ shipper }) {
  const messages = await listMessages(shipper);
  return messages.flatMap(({ details }) => details.mailing ?? []);
}

test('the mailing address defaults to the pickup', async ({ stack }) => {
  const { order } = await createShipment(stack);

  expect(order.paperReceipt).toMatchObject({ state: 'awaiting', address: order.pickup });
});

test('the carrier sees the mailing address of the booking', async ({ stack }) => {
  const { carrier, params } = await createShipment(stack, { mailingAddress: OFFICE });

  const { paperReceipt } = await carrier.api.getTrip({ params });

  expect(paperReceipt.address).toMatchObject({ ...OFFICE, city: '北京市' });
});

test('an order without receiptReturn has no paper receipt', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack, { mailingAddress: OFFICE });

  expect(shipment.order.paperReceipt).toBeNull();
  for (const sendRequest of [setAddress, mailReceipt, confirmArrival]) {
    await expectErrorCode(sendRequest(shipment), 'conflict');
  }
});

test('a cancelled order has no paper receipt', async ({ stack }) => {
  const { shipper, params } = await createMatchedShipment(stack, { receiptReturn: true });

  expect((await shipper.api.cancelOrder({ params })).paperReceipt).toBeNull();
});

test('the carrier hears of a repeated change of address once', async ({ stack }) => {
  const shipment = await createShipment(stack);

  await Promise.all([setAddress(shipment), setAddress(shipment)]);

  const { items } = await shipment.carrier.api.listCarrierEvents({ query: {} });
  expect(items.filter(({ type }) => type === 'paper_receipt_changed')).toHaveLength(1);
});

test('the address cannot change after the mailing', async ({ stack }) => {
  const shipment = await createShipment(stack);
  await mailReceipt(shipment);

  await expectErrorCode(setAddress(shipment), 'conflict');
});

test('a change of address that races with the mailing precedes it or is refused', async ({
  stack,
}) => {
  const shipment = await createShipment(stack);

  const [outcome, trip] = await Promise.all([
    getOutcome(setAddress(shipment)),
    mailReceipt(shipment),
  ]);

  expect(trip.paperReceipt.address).toMatchObject({ ok: OFFICE, conflict: trip.pickup }[outcome]);
  expect(await getPaperReceipt(shipment)).toEqual(trip.paperReceipt);
});

test('a paper receipt is neither mailed nor received before unloading', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack, { receiptReturn: true });

  await expectErrorCode(mailReceipt(shipment), 'conflict');
  await expectErrorCode(confirmArrival(shipment), 'conflict');
});

test('a mailing that is repeated in another spelling notifies once', async ({ stack }) => {
  const shipment = await createShipment(stack);

  await mailReceipt(shipment, { ...SAMPLE_MAILING, trackingNumber: ' ｓl 00000-00001' });
  await mailReceipt(shipment);

  expect(await listNotifiedMailings(shipment)).toEqual([SAMPLE_MAILING]);
});

test("operations' correction notifies again and keeps the time of mailing", async ({ stack }) => {
  const shipment = await createShipment(stack);
  await mailReceipt(shipment);
  await stack.advanceTime(HOUR);

  const { paperReceipt } = await createOperationsClient(stack).mailPaperReceiptForOperations({
    params: shipment.params,
    body: { ...CORRECTION, reason: '单号录错' },
  });

  expect(paperReceipt).toMatchObject({ ...CORRECTION, state: 'mailed', mailedAt: START_TIME });
  expect(await listNotifiedMailings(shipment)).toEqual([SAMPLE_MAILING, CORRECTION]);
});

test('a repeated confirmation keeps its first time', async ({ stack }) => {
  const shipment = await createShipment(stack);
  await confirmArrival(shipment);
  await stack.advanceTime(HOUR);

  const { paperReceipt } = await confirmArrival(shipment);

  expect(paperReceipt).toMatchObject({ state: 'received', receivedAt: START_TIME });
});

test('after the confirmation, a mailing can be repeated but not corrected', async ({ stack }) => {
  const shipment = await createShipment(stack);
  await mailReceipt(shipment);
  await confirmArrival(shipment);

  expect((await mailReceipt(shipment)).paperReceipt.state).toBe('received');
  await expectErrorCode(mailReceipt(shipment, CORRECTION), 'conflict');
});

test('deleting the account erases the mailing address and the tracking number', async ({
  stack,
}) => {
  const shipment = await payShipment(
    stack,
    await createShipment(stack, { mailingAddress: OFFICE }),
  );
  await mailReceipt(shipment);

  await shipment.shipper.api.deleteAccount();

  await expectErrorCode(mailReceipt(shipment), 'conflict');
  const storedText = (await listAllRows(stack)).join();
  expect(storedText).not.toContain(OFFICE.text);
  expect(storedText).not.toContain(SAMPLE_MAILING.trackingNumber);
});

test('the carrier lists a receipt that it has yet to mail', async ({ stack }) => {
  const shipment = await createShipment(stack);

  expect(await listUnmailedTrips(shipment)).toMatchObject([{ id: shipment.order.id }]);
});

test.for([
  ['its mailing', mailReceipt],
  ['its arrival', confirmArrival],
  ["the account's deletion", ({ shipper }) => shipper.api.deleteAccount()],
])('a receipt is not listed as unmailed after %s', async ([, sendRequest], { stack }) => {
  const shipment = await payShipment(stack, await createShipment(stack));

  await sendRequest(shipment);

  expect(await listUnmailedTrips(shipment)).toEqual([]);
});

test('goods that were lost before any stop leave no receipt to mail', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack, { receiptReturn: true });

  await closeShipment(stack, shipment, { outcome: 'lost' });

  expect(await listUnmailedTrips(shipment)).toEqual([]);
});

upgradeTest('an order that the release unloaded awaits no mailing', async ({ stack }) => {
  const shipment = await getReleasedShipment(stack, 'invoiced');

  expect(shipment.order.paperReceipt.state).toBe('untracked');
  expect(await listUnmailedTrips(shipment)).toEqual([]);
});

upgradeTest('a released order with receiptReturn is mailed to its pickup', async ({ stack }) => {
  const shipment = await getReleasedShipment(stack, 'invoiced');

  const { paperReceipt } = await mailReceipt(shipment);

  expect(paperReceipt).toMatchObject({ state: 'mailed', address: shipment.order.pickup });
});
