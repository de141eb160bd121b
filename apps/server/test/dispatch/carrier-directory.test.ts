import {
  bookOrder,
  copyRows,
  createCarrier,
  createMatchedShipment,
  createOperationsClient,
  registerVehicle,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { HOUR, MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { START_MATCHING_JOB } from '../../src/modules/booking/orders/matching-jobs';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { expectErrorCode, isolatedTest, START_TIME, test } from '../support/fixtures';
import { bookOrders, listOffers, runMatchingJob, toOfferParams } from '../support/offers';
import { REASON } from '../support/operations';
import { getReleasedShipment, RELEASED_STATE, upgradeTest } from '../support/released-database';

const NANJING = { lat: 32.06, lng: 118.8, datum: 'bd09' };

const suspendCarrier = (stack, { id }) =>
  createOperationsClient(stack).suspendCarrier({ params: { carrierId: id }, body: REASON });
const reinstateCarrier = (stack, { id }) =>
  createOperationsClient(stack).reinstateCarrier({ params: { carrierId: id }, body: REASON });
const revokeKey = (stack, { id, keyId }) =>
  createOperationsClient(stack).revokeCarrierKey({ params: { carrierId: id, keyId } });
const issueKey = (stack, { id }) =>
  createOperationsClient(stack).createCarrierKey({ params: { carrierId: id } });

/** Reads the table, because a carrier without a key cannot list its offers. */
const listOpenOffers = (stack) => queryRows(stack, "select * from offers where state = 'open'");

async function createCarrierWithVehicle(stack, overrides) {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier, overrides);
  return carrier;
}

describe.for([
  ['suspended', suspendCarrier, reinstateCarrier],
  ['keyless', revokeKey, issueKey],
])('a %s carrier', ([, deactivateCarrier, activateCarrier]) => {
  test('gets no offer', async ({ stack }) => {
    await deactivateCarrier(stack, await createCarrierWithVehicle(stack));

    await bookOrder(stack, await signInShipper(stack));

    expect(await listOpenOffers(stack)).toEqual([]);
  });

  test('loses its open offer to the next carrier at once', async ({ stack }) => {
    const nearer = await createCarrierWithVehicle(stack);
    const further = await createCarrierWithVehicle(stack, { location: NANJING });
    await bookOrder(stack, await signInShipper(stack));
    expect(await listOpenOffers(stack)).toMatchObject([{ carrierId: nearer.id }]);

    await deactivateCarrier(stack, nearer);
    await stack.server.worker.drain();

    expect(await listOpenOffers(stack)).toMatchObject([{ carrierId: further.id }]);
  });

  test('is offered a waiting order once it is active again', async ({ stack }) => {
    const carrier = await createCarrierWithVehicle(stack);
    await bookOrder(stack, await signInShipper(stack));
    await deactivateCarrier(stack, carrier);
    await stack.server.worker.drain();

    await activateCarrier(stack, carrier);
    await stack.advanceTime(MINUTE);

    expect(await listOpenOffers(stack)).toMatchObject([{ carrierId: carrier.id }]);
  });

  test('does not count as able to carry an unmatched order', async ({ stack }) => {
    await deactivateCarrier(stack, await createCarrierWithVehicle(stack));
    const shipper = await signInShipper(stack);
    const params = { orderId: (await bookOrder(stack, shipper)).id };

    await stack.advanceTime(2 * HOUR);

    expect((await shipper.api.getOrder({ params })).matchNotice).toBe('no_capable_truck');
  });
});

test('a carrier that has another key keeps its offer', async ({ stack }) => {
  const carrier = await createCarrierWithVehicle(stack);
  await bookOrder(stack, await signInShipper(stack));
  const [{ id }] = await listOffers(carrier);

  await issueKey(stack, carrier);
  await revokeKey(stack, carrier);
  await stack.server.worker.drain();

  expect(await listOpenOffers(stack)).toMatchObject([{ id }]);
});

test('a suspended carrier can read the reason', async ({ stack }) => {
  const carrier = await createCarrier(stack);

  await suspendCarrier(stack, carrier);

  expect(await carrier.api.getCarrierProfile()).toMatchObject({
    id: carrier.id,
    suspension: { since: START_TIME, ...REASON },
  });
});

test('a new key or vehicle brings a suspended carrier no offer', async ({ stack }) => {
  const carrier = await createCarrierWithVehicle(stack);
  await suspendCarrier(stack, carrier);

  await issueKey(stack, carrier);
  await registerVehicle(carrier);
  await bookOrder(stack, await signInShipper(stack));

  expect(await listOpenOffers(stack)).toEqual([]);
});

test('a suspended carrier cannot accept an offer that is not yet withdrawn', async ({ stack }) => {
  const carrier = await createCarrierWithVehicle(stack);
  await bookOrder(stack, await signInShipper(stack));
  const [offer] = await listOffers(carrier);

  await suspendCarrier(stack, carrier);

  await expectErrorCode(carrier.api.acceptOffer(toOfferParams(offer)), 'offer_closed');
});

test('an offer that is made during the suspension is withdrawn too', async ({ stack }) => {
  const carrier = await createCarrierWithVehicle(stack);
  await bookOrders(stack, await signInShipper(stack), 1);
  const releaseLocks = await holdLocks(stack, 'lock table carrier_events');
  const search = runMatchingJob(stack, START_MATCHING_JOB);
  await waitForBlockedQueries(stack, 1);
  const suspension = suspendCarrier(stack, carrier);
  await waitForBlockedQueries(stack, 2);

  await Promise.all([releaseLocks(), search, suspension]);
  await stack.server.worker.drain();

  expect(await queryRows(stack, 'select state from offers')).toEqual([{ state: 'withdrawn' }]);
});

test('a suspended carrier finishes its order, and its readings still alert', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  const { shipper, carrier, params } = shipment;
  await suspendCarrier(stack, carrier);

  await carrier.api.recordPickup({ params });
  await carrier.api.recordDeparture({ params });
  await reportReadings(
    stack,
    shipment,
    [0, 11].map((minute) => [minute, -12]),
  );

  expect((await unloadShipment(shipment)).order.status).toBe('unloaded');
  expect(await shipper.api.listOrderAlerts({ params })).toHaveLength(1);
});

isolatedTest('reinstating restores more vehicles than one job does', async ({ stack }) => {
  const carrier = await createCarrierWithVehicle(stack);
  await copyRows(
    stack,
    { table: 'vehicles', predicate: 'true', copyCount: 500 },
    { id: 'gen_random_uuid()', plate: "'COPY' || n" },
  );
  await suspendCarrier(stack, carrier);

  await reinstateCarrier(stack, carrier);
  await stack.server.worker.drain();

  expect(await queryRows(stack, 'select count(*) from vacancies')).toEqual([{ count: 501 }]);
});

test.for([{ name: '鲜达' }, { isSuspended: true }])(
  'the list selects by %o',
  async (query, { stack }) => {
    const carrier = await createCarrier(stack, '上海鲜达冷链');
    await registerVehicle(carrier);
    await suspendCarrier(stack, carrier);
    await createCarrierWithVehicle(stack);

    expect((await createOperationsClient(stack).listCarriers({ query })).items).toEqual([
      {
        id: carrier.id,
        name: '上海鲜达冷链',
        suspension: { since: START_TIME, ...REASON },
        keyIds: [carrier.keyId],
        vehicleCount: 1,
      },
    ]);
  },
);

upgradeTest.extend({
  setupSql: `
    delete from public.carrier_keys where carrier_id in (
      select carrier_id from public.offers where order_id = '${RELEASED_STATE.orderIds.offered}'
    )`,
})('the upgrade withdraws the offers and vacancies of a keyless carrier', async ({ stack }) => {
  const { params } = await getReleasedShipment(stack, 'offered');

  await stack.server.worker.drain();

  const { offers } = await createOperationsClient(stack).getOrderForOperations({ params });
  expect(new Set(offers.map(({ state }) => state))).toEqual(new Set(['withdrawn']));
  expect(
    await queryRows(
      stack,
      'select from vacancies join vehicles on id = vehicle_id where carrier_id = $1',
      [offers[0].carrierId],
    ),
  ).toEqual([]);
});
