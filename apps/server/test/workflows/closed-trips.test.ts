import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  closeShipment,
  createMatchedShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  fileClaim,
  payShipment,
  reportReadings,
  signInShipper,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { DAY, HOUR } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { readReportText } from '../support/files';
import { countOutcomes, expectErrorCode, START_TIME, test } from '../support/fixtures';
import { listMessages, listMessagesOfType } from '../support/messages';
import { listCarrierEvents, listOffers } from '../support/offers';
import { getOrder } from '../support/orders';
import { putVehicleOnDuty } from '../support/pickups';
import { getTimeAtMinute, getVerdict, listAlertKinds } from '../support/temperature';
import { listAssignments } from '../support/transfers';

const LOST = { outcome: 'lost' };
const DELIVERED = { outcome: 'delivered' };

async function createClosedShipment(stack, request) {
  const shipment = await createShipmentInTransit(stack);
  await closeShipment(stack, shipment, request);
  return shipment;
}

describe('closing as delivered', () => {
  test('unloads the remaining stops and charges the price', async ({ stack }) => {
    const shipment = await createClosedShipment(stack, DELIVERED);

    expect(await getOrder(shipment)).toMatchObject({
      status: 'unloaded',
      stops: [{ unloadedAt: START_TIME }],
      chargedFen: shipment.order.quoteFen,
    });
  });

  test('lets the carrier upload the receipt afterwards', async ({ stack }) => {
    const shipment = await createClosedShipment(stack, DELIVERED);

    await uploadReceipt(shipment);

    expect((await getOrder(shipment)).receiptCount).toBe(1);
  });

  test('with an earlier at qualifies the verdict for the readings that it excludes', async ({
    stack,
  }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportReadings(
      stack,
      shipment,
      [0, 10, 20, 35].map((minute) => [minute, minute > 10 ? 5 : -20]),
    );

    await closeShipment(stack, shipment, { ...DELIVERED, at: getTimeAtMinute(10) });

    expect(await getVerdict(shipment)).toBe('in_band_as_reported');
  });
});

describe('closing as lost', () => {
  test('settles the order without a charge or an unloaded stop', async ({ stack }) => {
    expect(await getOrder(await createClosedShipment(stack, LOST))).toMatchObject({
      status: 'settled',
      closeOutcome: 'lost',
      stops: [{ unloadedAt: null }],
      chargedFen: 0,
    });
  });

  test('sends its own message in place of the one for an unloading', async ({ stack }) => {
    const { shipper } = await createClosedShipment(stack, LOST);

    expect(await listMessages(shipper)).toMatchObject([
      { type: 'matched' },
      { type: 'closed', details: { closure: { outcome: 'lost', chargeFen: 0 } } },
    ]);
  });

  test('shows as cancelled only to the consignees who got nothing', async ({ stack }) => {
    const stops = [CITY_CODES.hangzhou, CITY_CODES.nanjing].map((code) => buildAddress(code));
    const shipment = await createShipmentInTransit(stack, { stops });
    const { shipper, carrier, params } = shipment;
    async function getTrackedStatus(seq) {
      const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq } });
      return (await stack.createClient(token).getTrackedDelivery()).status;
    }
    await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });

    await closeShipment(stack, shipment, LOST);

    expect([await getTrackedStatus(1), await getTrackedStatus(2)]).toEqual([
      'unloaded',
      'cancelled',
    ]);
  });

  test.for([
    [0, { ok: 1 }],
    [100, { coupon_used: 1 }],
  ])(
    'with chargeFen %i, booking with its coupon gives %j',
    async ([chargeFen, outcomes], { stack }) => {
      const shipper = await signInShipper(stack);
      const [{ id: couponId }] = await shipper.api.claimGift();
      const shipment = await createShipmentInTransit(stack, { shipper, couponId });

      await closeShipment(stack, shipment, { ...LOST, chargeFen });

      expect(await countOutcomes([bookOrder(stack, shipper, { couponId })])).toEqual(outcomes);
    },
  );

  test('is stated in the report', async ({ stack }) => {
    const text = await readReportText(await createClosedShipment(stack, LOST), 'zh');

    expect(text).toMatch(/货物丢失，平台已结束运输.*承运方失联/);
  });

  test('refuses at, which would remove evidence', async ({ stack }) => {
    await expectErrorCode(
      createClosedShipment(stack, { ...LOST, at: START_TIME }),
      'invalid_request',
    );
  });
});

describe('closing', () => {
  test('works without a reported departure', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    await shipment.carrier.api.recordPickup({ params: shipment.params });

    expect((await closeShipment(stack, shipment, DELIVERED)).status).toBe('unloaded');
  });

  test.for([
    ['before pickup', createMatchedShipment],
    ['after the last unloading', createUnloadedShipment],
  ])('is refused %s', async ([, createShipment], { stack }) => {
    await expectErrorCode(closeShipment(stack, await createShipment(stack), LOST), 'conflict');
  });

  test('collects exactly chargeFen', async ({ stack }) => {
    const shipment = await createClosedShipment(stack, { ...LOST, chargeFen: 12_345 });

    await payShipment(stack, shipment);

    const { items } = await shipment.shipper.api.listPayments({ query: shipment.params });
    expect(items).toMatchObject([{ state: 'paid', amountFen: 12_345 }]);
  });

  test('refuses a chargeFen above the price', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const request = { ...DELIVERED, chargeFen: shipment.order.quoteFen + 1 };

    await expectErrorCode(closeShipment(stack, shipment, request), 'invalid_request');
  });

  test('stops the monitoring', async ({ stack }) => {
    const shipment = await createClosedShipment(stack, LOST);

    await reportReadings(
      stack,
      shipment,
      [1, 12].map((minute) => [minute, 5]),
    );
    await stack.advanceTime(2 * HOUR);

    expect(await listAlertKinds(shipment)).toEqual([]);
  });

  test('ends the assignment with the reason', async ({ stack }) => {
    expect(await listAssignments(await createClosedShipment(stack, LOST))).toMatchObject([
      { endedAt: START_TIME, endReason: 'closed', endNote: '承运方失联' },
    ]);
  });

  test('frees the vehicle for a waiting order', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await putVehicleOnDuty(shipment);
    const waitingOrder = await bookOrder(stack, shipment.shipper);

    await closeShipment(stack, shipment, LOST);
    await stack.server.worker.drain();

    expect(map(await listOffers(shipment.carrier), 'orderId')).toEqual([waitingOrder.id]);
  });

  test('tells the carrier', async ({ stack }) => {
    const { carrier } = await createClosedShipment(stack, LOST);

    expect(await listCarrierEvents(carrier, 'order_closed')).toMatchObject([
      { details: { closeOutcome: 'lost' } },
    ]);
  });

  test.for([LOST, { ...DELIVERED, at: START_TIME }])(
    'with %j after three weeks opens the claim window',
    async (request, { stack }) => {
      const shipment = await createShipmentInTransit(stack);
      await stack.advanceTime(21 * DAY);
      await closeShipment(stack, shipment, request);
      await stack.advanceTime(6 * DAY);

      expect(await fileClaim(shipment)).toMatchObject({ orderId: shipment.order.id });
    },
  );

  test('again is harmless', async ({ stack }) => {
    const shipment = await createClosedShipment(stack, LOST);

    await closeShipment(stack, shipment, LOST);

    expect(await listMessagesOfType(shipment, 'closed')).toHaveLength(1);
  });

  test.for([DELIVERED, { ...LOST, chargeFen: 1 }])(
    'again with %j is a conflict',
    async (request, { stack }) => {
      const shipment = await createClosedShipment(stack, LOST);

      await expectErrorCode(closeShipment(stack, shipment, request), 'conflict');
    },
  );

  test('and a concurrent unloading cannot both succeed', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);

    const outcomes = await countOutcomes([
      closeShipment(stack, shipment, LOST),
      unloadShipment(shipment),
    ]);

    expect(outcomes).toEqual({ ok: 1, conflict: 1 });
  });
});
