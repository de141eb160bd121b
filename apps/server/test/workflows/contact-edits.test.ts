import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createShipmentInTransit,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { expectErrorCode, getOutcome, sharedStackTest as test } from '../support/fixtures';
import { listCarrierEvents } from '../support/offers';
import { NANJING, SUZHOU } from '../support/order-changes';

const CONTACT = { contactName: '夜班收货', contactPhone: '10000000002' };

const updateContact = ({ shipper, params }, stopSeq, contact = CONTACT) =>
  shipper.api.updateOrderContact({ params, body: { stopSeq, ...contact } });

test('the carrier sees the new contact at the same address', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  const contact = { ...CONTACT, contactExtension: '52' };

  await updateContact(shipment, null, contact);

  expect((await shipment.carrier.api.getTrip(shipment)).pickup).toEqual({
    ...shipment.order.pickup,
    ...contact,
  });
});

test('the carrier hears of a repeated edit once', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);

  await Promise.all([updateContact(shipment, 1), updateContact(shipment, 1)]);

  expect(await listCarrierEvents(shipment.carrier, 'contact_changed')).toMatchObject([
    { details: { stopSeq: 1 } },
  ]);
});

test("the new contact does not inherit the old one's extension", async ({ stack }) => {
  const stops = [buildAddress(CITY_CODES.hangzhou, { contactExtension: '52' })];

  const order = await updateContact(await createMatchedShipment(stack, { stops }), 1);

  expect(order.stops[0].address).not.toHaveProperty('contactExtension');
});

test('a contact can be edited until the goods are loaded or unloaded there', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack, { stops: [SUZHOU, NANJING] });
  await shipment.carrier.api.recordUnloading({ params: { ...shipment.params, seq: 1 } });
  await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 2 } });

  const outcomes = [null, 1, 2, 3].map((stopSeq) => getOutcome(updateContact(shipment, stopSeq)));

  expect(await Promise.all(outcomes)).toEqual(['conflict', 'conflict', 'ok', 'not_found']);
});

test('a cancelled order keeps its contacts', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  await shipment.shipper.api.cancelOrder(shipment);

  await expectErrorCode(updateContact(shipment, 1), 'conflict');
});
