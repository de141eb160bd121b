import {
  buildAddress,
  CITY_CODES,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, test } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { createImage } from '../support/paperwork';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const THAWED_NOTES = '全部化冻，少 40 件，拒收';

async function getException({ shipper, params }) {
  return (await shipper.api.getOrder({ params })).deliveryException;
}

test.for([
  [{ outcome: 'short', pieces: 40 }, 'short'],
  [{ outcome: 'refused' }, 'refused'],
  [{ notes: THAWED_NOTES }, 'noted'],
  [{ notes: '外箱完好，货物化冻' }, 'noted'],
  [{ outcome: 'intact', notes: THAWED_NOTES }, 'noted'],
])('a receipt with %j reports the exception %s', async ([findings, exception], { stack }) => {
  const shipment = await createUnloadedShipment(stack);

  await uploadReceipt(shipment, findings);

  expect(await getException(shipment)).toBe(exception);
  expect(await listMessagesOfType(shipment, 'delivery_exception')).toMatchObject([
    { details: { receipt: findings } },
  ]);
});

test.for([
  [{}, null],
  [{ notes: '无异常。' }, null],
  [{ outcome: 'intact', notes: 'N/A' }, 'intact'],
  [{ outcome: 'intact', pieces: 0, notes: ' ' }, 'intact'],
])('a receipt with %j reports no exception', async ([findings, outcome], { stack }) => {
  const shipment = await createUnloadedShipment(stack);

  expect(await uploadReceipt(shipment, findings)).toMatchObject({ outcome, pieces: null });

  expect(await getException(shipment)).toBeNull();
  expect(await listMessagesOfType(shipment, 'delivery_exception')).toEqual([]);
});

test('turning off the unloading topic does not mute an exception', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await shipment.shipper.api.updateAlertSettings({ body: { unloadingEnabled: false } });

  await uploadReceipt(shipment, { outcome: 'damaged' });

  expect(await listMessagesOfType(shipment, 'delivery_exception')).toMatchObject([
    { muted: false },
  ]);
});

test('the unloading message carries the exception of an earlier receipt', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });
  await uploadReceipt(shipment, { outcome: 'refused' });

  await unloadShipment(shipment);

  expect(await listMessagesOfType(shipment, 'unloaded')).toMatchObject([
    { details: { deliveryException: 'refused' } },
  ]);
});

test('an order keeps the most severe exception of its stops', async ({ stack }) => {
  const stops = [CITY_CODES.suzhou, CITY_CODES.nanjing, CITY_CODES.hangzhou].map((code) =>
    buildAddress(code),
  );
  const shipment = await createUnloadedShipment(stack, { stops });

  for (const [index, outcome] of ['refused', 'short', 'intact'].entries()) {
    await uploadReceipt(shipment, { seq: index + 1, outcome });
  }

  expect(await getException(shipment)).toBe('refused');
});

test('a repeated upload notifies once', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const findings = { outcome: 'short', pieces: 40 };

  await Promise.all([uploadReceipt(shipment, findings), uploadReceipt(shipment, findings)]);

  expect(await listMessagesOfType(shipment, 'delivery_exception')).toHaveLength(1);
});

test('the outcome and the pieces cannot be replaced', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await uploadReceipt(shipment, { outcome: 'short', pieces: 40 });

  await expectErrorCode(uploadReceipt(shipment, { outcome: 'intact', pieces: 40 }), 'conflict');
  await expectErrorCode(uploadReceipt(shipment, { outcome: 'short', pieces: 4 }), 'conflict');
});

test.for([{ pieces: 40 }, { outcome: 'short', pieces: 201 }])(
  'a receipt with %j is refused for an order of 200 pieces',
  async (findings, { stack }) => {
    const shipment = await createUnloadedShipment(stack, { pieces: 200 });

    await expectErrorCode(uploadReceipt(shipment, findings), 'invalid_request');
  },
);

test('a deleted account gets no message for a late receipt', async ({ stack }) => {
  const shipment = await createSettledShipment(stack);
  await shipment.shipper.api.deleteAccount();

  await shipment.carrier.api.uploadReceipt({
    params: { ...shipment.params, seq: 1 },
    query: { signer: '收货员', outcome: 'short' },
    body: await createImage().jpeg().toBuffer(),
    contentType: 'image/jpeg',
  });

  expect(await queryRows(stack, 'select type from messages')).toEqual([]);
});

upgradeTest(
  'a released order has an exception only if its receipt has notes',
  async ({ stack }) => {
    expect(await getException(await getReleasedShipment(stack, 'invoiced'))).toBe('noted');
    expect(await getException(await getReleasedShipment(stack, 'refunded'))).toBeNull();
  },
);

upgradeTest.extend({ setupSql: `update public.receipts set notes = '无'` })(
  'released notes that deny an exception report none',
  async ({ stack }) => {
    expect(await getException(await getReleasedShipment(stack, 'invoiced'))).toBeNull();
  },
);
