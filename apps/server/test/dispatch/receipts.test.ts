import {
  buildAddress,
  CITY_CODES,
  createCarrier,
  createShipmentInTransit,
  createUnloadedShipment,
  signInShipper,
  uploadReceipt,
} from '@coldchain/dev-server';
import { addMs, HOUR } from '@coldchain/domain';
import times from 'lodash/times';
import { expect } from 'vitest';

import { expectErrorCode, START_TIME, test } from '../support/fixtures';
import { createImage, uploadImage } from '../support/paperwork';

test("the first stop's receipt is visible while the truck drives on", async ({ stack }) => {
  const stops = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
  const shipment = await createShipmentInTransit(stack, { stops });
  const { shipper, carrier, params } = shipment;
  await carrier.api.recordArrival({ params: { ...params, seq: 1 } });

  await uploadReceipt(shipment, { signer: ' 收货员 ', notes: '外箱破损\r\n2 件' });

  expect(await shipper.api.listReceipts({ params })).toMatchObject([
    { stopSeq: 1, signer: '收货员', signedAt: START_TIME, notes: '外箱破损 2 件' },
  ]);
});

test('a receipt needs an arrival at its stop', async ({ stack }) => {
  await expectErrorCode(uploadReceipt(await createShipmentInTransit(stack)), 'conflict');
});

test('concurrent repeats of an upload store one receipt', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const image = await createImage().jpeg().toBuffer();

  await Promise.all(times(10, () => uploadImage(shipment, image)));

  expect(await shipment.shipper.api.getOrder(shipment)).toMatchObject({ receiptCount: 1 });
});

test('a signed receipt cannot be replaced', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const details = { signer: '收货员' };
  await uploadReceipt(shipment, details);

  await expectErrorCode(uploadImage(shipment, await createImage().jpeg().toBuffer()), 'conflict');
  await expectErrorCode(uploadReceipt(shipment, { signer: '门卫' }), 'conflict');
  await expectErrorCode(uploadReceipt(shipment, { ...details, notes: '破损' }), 'conflict');
});

test('a late upload keeps the time of signing', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await stack.advanceTime(HOUR);

  expect(await uploadReceipt(shipment, { signedAt: START_TIME })).toMatchObject({
    signedAt: START_TIME,
  });
});

test('signedAt cannot be before pickup or in the future', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);

  for (const signedAt of [addMs(START_TIME, -HOUR), addMs(START_TIME, HOUR)]) {
    await expectErrorCode(uploadReceipt(shipment, { signedAt }), 'invalid_request');
  }
});

test("a carrier cannot upload a receipt for another carrier's order", async ({ stack }) => {
  const { params } = await createUnloadedShipment(stack);
  const carrier = await createCarrier(stack);
  const image = await createImage().jpeg().toBuffer();

  await expectErrorCode(uploadImage({ carrier, params }, image), 'not_found');
});

test("a shipper cannot read another shipper's receipt", async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await uploadReceipt(shipment);
  const { api } = await signInShipper(stack);
  const { params } = shipment;

  await expectErrorCode(api.listReceipts({ params }), 'not_found');
  await expectErrorCode(api.getReceiptImage({ params: { ...params, seq: 1 } }), 'not_found');
});
