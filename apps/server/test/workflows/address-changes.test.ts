import {
  bookOrder,
  buildAddress,
  buildAddressProposal,
  CITY_CODES,
  closeShipment,
  createCarrier,
  createOperationsClient,
  createShipmentInTransit,
  proposeAddress,
  proposeWeight,
  registerVehicle,
  reportPosition,
  signInShipper,
  transferToSpareVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import {
  addMs,
  DEFAULT_CONFIG,
  getElapsedMs,
  HOUR,
  MAX_CHANGES_PER_KIND,
  MINUTE,
} from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { listAllRows } from '../support/database';
import { countOutcomes, expectErrorCode, test } from '../support/fixtures';
import { getLatestMessage } from '../support/messages';
import { listCarrierEvents, listOffers, toOfferParams } from '../support/offers';
import {
  createChangeableShipment,
  getLatestChange,
  NANJING,
  setLegDistances,
  SHARED_LOAD,
  SUZHOU,
} from '../support/order-changes';
import { getOrder } from '../support/orders';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

async function changeAddress(shipment, address, stopSeq) {
  await shipment.carrier.api.acceptAddressChange(await proposeAddress(shipment, address, stopSeq));
  return getOrder(shipment);
}

const quoteTotal = async (shipment, address) =>
  (await buildAddressProposal(shipment, address)).expectedTotalFen;

async function acceptAnotherOrder(stack, { shipper, carrier }, overrides) {
  await bookOrder(stack, shipper, overrides);
  await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));
}

describe('a proposed address', () => {
  test('leaves the order as it is', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);

    await proposeAddress(shipment, NANJING);

    expect(await getOrder(shipment)).toMatchObject({
      stops: shipment.order.stops,
      quoteFen: 119_600,
      pendingChangeKind: 'address',
    });
  });

  test("reaches the carrier with the carrier's own price", async ({ stack }) => {
    const shipment = await createChangeableShipment(stack, { receiptReturn: true });
    await proposeAddress(shipment, NANJING);

    const [event] = await listCarrierEvents(shipment.carrier, 'change_proposed');

    expect(await shipment.carrier.api.listTripChanges(shipment)).toMatchObject([
      {
        id: event.details.changeId,
        previous: { offeredFen: 119_600 },
        proposed: { offeredFen: 179_400, address: NANJING },
      },
    ]);
  });

  test('is stored once if its request is repeated', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const { shipper, params } = shipment;
    const body = await buildAddressProposal(shipment, NANJING);

    await Promise.all([1, 2, 3].map(() => shipper.api.proposeAddressChange({ params, body })));

    expect(await shipper.api.listOrderChanges({ params })).toHaveLength(1);
  });

  test('is refused at another total than the shipper saw', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const body = { ...(await buildAddressProposal(shipment, NANJING)), expectedTotalFen: 119_600 };

    await expect(
      shipment.shipper.api.proposeAddressChange({ ...shipment, body }),
    ).rejects.toMatchObject({
      code: 'price_changed',
      details: { totalFen: 179_400 },
    });
  });

  test('keeps its quoted distance when the map fails', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const body = await buildAddressProposal(shipment, NANJING);
    stack.distanceProvider.measureLeg = () => Promise.reject(new Error('No route'));

    const change = await shipment.shipper.api.proposeAddressChange({ ...shipment, body });

    expect(change.proposed.distanceKm).toBe(300);
  });

  test('blocks a second change by either party', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);

    const proposals = [
      proposeAddress(shipment, NANJING),
      proposeAddress(shipment, SUZHOU),
      proposeWeight(shipment, 3000),
    ];

    expect(await countOutcomes(proposals)).toEqual({ ok: 1, change_pending: 2 });
  });

  test('cannot be accepted by the shipper', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);

    await expectErrorCode(
      shipment.shipper.api.acceptWeightChange(await proposeAddress(shipment, SUZHOU)),
      'conflict',
    );
  });

  test('is either withdrawn or accepted when the two race', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const change = await proposeAddress(shipment, NANJING);

    const answers = [
      shipment.shipper.api.withdrawAddressChange(change),
      shipment.carrier.api.acceptAddressChange(change),
    ];

    expect(await countOutcomes(answers)).toEqual({ ok: 1, conflict: 1 });
  });

  test.for([
    ['accept', 'address_accepted', 179_400],
    ['decline', 'address_declined', 119_600],
  ])(
    'that the carrier answers twice with %s sends %s',
    async ([answer, type, quoteFen], { stack }) => {
      const shipment = await createChangeableShipment(stack);
      const change = await proposeAddress(shipment, NANJING);

      await shipment.carrier.api[`${answer}AddressChange`](change);
      await shipment.carrier.api[`${answer}AddressChange`](change);

      expect(await getLatestMessage(shipment)).toMatchObject({ type, seq: 2 });
      expect(await getOrder(shipment)).toMatchObject({ quoteFen, pendingChangeKind: null });
    },
  );

  test('lapses when the vehicle reaches the old one', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const change = await proposeAddress(shipment, NANJING);

    await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });

    await expectErrorCode(shipment.carrier.api.acceptAddressChange(change), 'conflict');
    await stack.server.worker.drain();
    expect((await getLatestChange(shipment)).state).toBe('lapsed');
    expect((await getLatestMessage(shipment)).type).toBe('address_lapsed');
  });

  test('outlasts the unloading of an earlier stop', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, {
      stops: [SUZHOU, buildAddress(CITY_CODES.hangzhou)],
    });
    const change = await proposeAddress(shipment, NANJING, 2);
    await shipment.carrier.api.recordUnloading({ params: { ...shipment.params, seq: 1 } });
    await stack.server.worker.drain();

    await shipment.carrier.api.acceptAddressChange(change);

    expect((await getOrder(shipment)).stops).toMatchObject([
      { unloadedAt: stack.clock.now() },
      { address: NANJING },
    ]);
  });

  test('lapses without a message when the order is cancelled', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    await proposeAddress(shipment, NANJING);

    await shipment.shipper.api.cancelOrder(shipment);
    await stack.server.worker.drain();

    expect((await getLatestChange(shipment)).state).toBe('lapsed');
    expect((await getLatestMessage(shipment)).type).toBe('matched');
  });

  test('lapses without a message when the goods are lost', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await proposeAddress(shipment, NANJING);

    await closeShipment(stack, shipment, { outcome: 'lost' });
    await stack.server.worker.drain();

    expect((await getLatestChange(shipment)).state).toBe('lapsed');
    expect((await getLatestMessage(shipment)).type).toBe('closed');
  });

  test('can be accepted after a transfer', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const change = await proposeAddress(shipment, NANJING);

    await transferToSpareVehicle(shipment);
    await stack.server.worker.drain();

    expect((await shipment.carrier.api.acceptAddressChange(change)).state).toBe('accepted');
  });

  test('applies when the carrier releases the order', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    await proposeAddress(shipment, NANJING);

    await shipment.carrier.api.releaseOrder({ ...shipment, body: { reason: '车辆故障' } });
    await stack.server.worker.drain();

    expect(await getOrder(shipment)).toMatchObject({
      status: 'pending_match',
      stops: [{ address: NANJING }],
      quoteFen: 179_400,
    });
    expect(await listCarrierEvents(shipment.carrier, 'change_accepted')).toEqual([]);
  });

  test('cannot be accepted if it takes a shared vehicle to another city', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack, SHARED_LOAD);
    await acceptAnotherOrder(stack, shipment, SHARED_LOAD);

    await expectErrorCode(changeAddress(shipment, NANJING), 'conflict');
  });

  test('cannot be accepted if the vehicle would miss its next pickup', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const windowStart = addMs(shipment.order.windowEnd, 9 * HOUR);
    await acceptAnotherOrder(stack, shipment, { windowStart, windowEnd: addMs(windowStart, HOUR) });

    await expectErrorCode(changeAddress(shipment, NANJING), 'conflict');
  });

  test("is erased with the shipper's account", async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    await proposeAddress(shipment, NANJING);
    await shipment.shipper.api.cancelOrder(shipment);

    await shipment.shipper.api.deleteAccount();

    expect((await listAllRows(stack)).join()).not.toContain('江宁冷库');
  });
});

describe('an accepted address', () => {
  test('sets the final price', async ({ stack }) => {
    setLegDistances(stack);
    const shipment = await createShipmentInTransit(stack);

    await changeAddress(shipment, NANJING);

    expect((await unloadShipment(shipment)).order).toMatchObject({
      distanceKm: 300,
      finalFen: 179_400,
    });
  });

  test('can be the pickup', async ({ stack }) => {
    const order = await changeAddress(await createChangeableShipment(stack), SUZHOU, null);

    expect(order.pickup).toMatchObject({ ...SUZHOU, city: '苏州市' });
  });

  test('replaces the old one in searches', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    await changeAddress(shipment, NANJING);

    for (const [search, count] of Object.entries({ 上海到南京: 1, 江宁冷库: 1, 杭州: 0 })) {
      expect(
        (await shipment.shipper.api.listOrders({ query: { search } })).items,
        search,
      ).toHaveLength(count);
    }
  });

  test("revokes only its own stop's tracking link", async ({ stack }) => {
    const shipment = await createChangeableShipment(stack, {
      stops: [SUZHOU, buildAddress(CITY_CODES.hangzhou)],
    });
    for (const seq of [1, 2])
      await shipment.shipper.api.createTrackingLink({ params: { ...shipment.params, seq } });

    await changeAddress(shipment, NANJING, 2);

    expect(await shipment.shipper.api.listTrackingLinks(shipment)).toMatchObject([{ stopSeq: 1 }]);
  });

  test('moves the arrival estimate at once', async ({ stack }) => {
    setLegDistances(stack);
    const shipment = await createShipmentInTransit(stack);
    await reportPosition(stack, shipment, shipment.order.pickup);
    const [previous] = await shipment.shipper.api.listArrivalEstimates(shipment);

    await changeAddress(shipment, NANJING);

    const [current] = await shipment.shipper.api.listArrivalEstimates(shipment);
    // 100 more minutes of driving, which add a rest of 20.
    expect(getElapsedMs(previous.arrivalAt, current.arrivalAt)).toBe(120 * MINUTE);
  });

  test('lets the vehicle take a next load that starts there', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const windowStart = addMs(shipment.order.windowEnd, 7 * HOUR);
    await bookOrder(stack, shipment.shipper, {
      pickup: NANJING,
      windowStart,
      windowEnd: addMs(windowStart, HOUR),
    });
    expect(await listOffers(shipment.carrier)).toEqual([]);

    await changeAddress(shipment, NANJING);
    await stack.server.worker.drain();

    expect(await listOffers(shipment.carrier)).toHaveLength(1);
  });

  test('keeps a contact that was edited while it was pending', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack);
    const change = await proposeAddress(shipment, NANJING);
    const contact = { contactName: '夜班收货', contactPhone: '10000000002' };
    await shipment.shipper.api.updateOrderContact({
      ...shipment,
      body: { stopSeq: 1, ...contact },
    });

    await shipment.carrier.api.acceptAddressChange(change);

    expect((await getOrder(shipment)).stops[0].address).toMatchObject({ ...NANJING, ...contact });
  });

  test.for([
    ['keeps a coupon whose minimum is met', NANJING, 169_400, 'used'],
    ['returns a coupon whose minimum is missed', SUZHOU, 59_800, 'available'],
  ])('%s', async ([, address, quoteFen, state], { stack }) => {
    const shipper = await signInShipper(stack);
    await shipper.api.claimGift();
    const [, coupon] = await shipper.api.listCoupons();
    const shipment = await createChangeableShipment(stack, { shipper, couponId: coupon.id });

    const order = await changeAddress(shipment, address);

    expect(order).toMatchObject({ quoteFen, couponId: state === 'used' ? coupon.id : null });
    expect(await shipper.api.listCoupons()).toContainEqual({ ...coupon, state });
  });
});

describe('without a carrier', () => {
  async function createWaitingShipment(stack) {
    setLegDistances(stack);
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    const shipper = await signInShipper(stack);
    return { shipper, carrier, params: { orderId: (await bookOrder(stack, shipper)).id } };
  }

  test('a new address applies at once', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);

    await proposeAddress(shipment, NANJING);

    expect(await getOrder(shipment)).toMatchObject({
      stops: [{ address: NANJING }],
      quoteFen: 179_400,
      pendingChangeKind: null,
    });
  });

  test('an offer for the old address cannot be accepted, even before a job has run', async ({
    stack,
  }) => {
    const shipment = await createWaitingShipment(stack);
    const [offer] = await listOffers(shipment.carrier);

    await proposeAddress(shipment, NANJING);

    await expectErrorCode(shipment.carrier.api.acceptOffer(toOfferParams(offer)), 'offer_closed');
  });

  test('the order is offered again at the new price', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);

    await proposeAddress(shipment, NANJING);
    await stack.server.worker.drain();

    expect(await listOffers(shipment.carrier)).toMatchObject([
      { offeredFen: 179_400, distanceKm: 300 },
    ]);
  });

  test('the number of changes is limited', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);
    for (let index = 0; index < MAX_CHANGES_PER_KIND; index += 1) {
      await proposeAddress(shipment, { ...SUZHOU, text: `${index} 号库` });
    }

    await expectErrorCode(proposeAddress(shipment, NANJING), 'too_many_changes');
  });
});

describe('the quote', () => {
  test('has the rates of the booking', async ({ stack }) => {
    const operations = createOperationsClient(stack);
    const bandFactor = { frozen: 2, chilled: 1, fresh: 1 };
    await operations.setConfigOverride({
      body: { rates: { ...DEFAULT_CONFIG.rates, bandFactor } },
    });
    const shipment = await createChangeableShipment(stack);

    await operations.setConfigOverride({ body: { rates: null } });

    expect(await quoteTotal(shipment, NANJING)).toBe(300 * 520 * 2);
  });

  test('keeps the distance if only the street changes', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await stack.advanceTime(25 * HOUR);
    setLegDistances(stack);

    expect(await quoteTotal(shipment, buildAddress(CITY_CODES.hangzhou, { text: '2 号库' }))).toBe(
      shipment.order.quoteFen,
    );
  });

  test.for([
    ['city_not_served', buildAddress(CITY_CODES.lhasa)],
    ['nothing_changed', buildAddress(CITY_CODES.shanghai)],
  ])('is refused with %s', async ([code, address], { stack }) => {
    const shipment = await createChangeableShipment(stack, SHARED_LOAD);

    await expectErrorCode(buildAddressProposal(shipment, address, null), code);
  });

  test('ignores that the unchanged end is no longer served', async ({ stack }) => {
    const shipment = await createChangeableShipment(stack, SHARED_LOAD);
    const coverage = { ...DEFAULT_CONFIG.coverage, pickupCities: [] };

    await createOperationsClient(stack).setConfigOverride({ body: { coverage } });

    expect(await quoteTotal(shipment, NANJING)).toBe(34_500);
  });
});

describe.for([
  ['the same rates', ''],
  ['no override', `update public.config_override set sections = '{}';`],
  [
    'later rates',
    `update public.config_override set sections = jsonb_set(sections, '{rates,bandFactor,frozen}', '2.3');`,
  ],
])('an order of the first release, upgraded with %s,', ([, setupSql]) => {
  upgradeTest.extend({ setupSql })('keeps its price per km', async ({ stack }) => {
    setLegDistances(stack);

    expect(await quoteTotal(await getReleasedShipment(stack, 'matched'), NANJING)).toBe(179_400);
  });
});
