import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createShipmentInTransit,
  reportPosition,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, HOUR, SECOND } from '@coldchain/domain';
import sum from 'lodash/sum';
import { describe, expect, vi } from 'vitest';

import { START_TIME, test } from '../support/fixtures';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const STOPS = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
/** Three hours for a truck. */
const CAR_LEG = { distanceKm: 225, durationSec: 7200, estimated: false };

describe('with a provider that times a car', () => {
  test.beforeEach(({ stack }) => {
    vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue(CAR_LEG);
  });

  test("an order has a truck's time for each leg", async ({ stack }) => {
    expect(await bookOrder(stack, await signInShipper(stack), { stops: STOPS })).toMatchObject({
      durationSec: 22_800,
      legDurationsSec: [10_800, 12_000],
    });
  });

  test('the live estimate at the pickup equals the booked time', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, { stops: STOPS });
    const { shipper, order, params } = shipment;
    await reportPosition(stack, shipment, order.pickup);

    const estimates = await shipper.api.listArrivalEstimates({ params });

    expect(estimates[1].arrivalAt).toBe(addMs(START_TIME, order.durationSec * SECOND + HOUR / 2));
  });

  test('a consignee sees the forecast until there is a position', async ({ stack }) => {
    const { shipper, order, params } = await createMatchedShipment(stack);
    const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq: 1 } });

    expect((await stack.createClient(token).getTrackedDelivery()).forecast).toEqual({
      from: addMs(order.windowStart, 3.5 * HOUR),
      to: addMs(order.windowEnd, 3.5 * HOUR),
    });
  });
});

test("before a line's departure, the live estimate is its arrival", async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack, { serviceType: 'consolidated' });
  const { shipper, order, params } = shipment;
  await reportPosition(stack, shipment, order.pickup);

  expect(await shipper.api.listArrivalEstimates({ params })).toMatchObject([
    { arrivalAt: order.departure.arrivesAt },
  ]);
});

describe("an order from the release with a car's time", () => {
  upgradeTest.override({
    setupSql: 'update public.orders set distance_km = 1275, duration_sec = 45000;',
  });

  upgradeTest("gets a truck's time, divided among its legs", async ({ stack }) => {
    const { order } = await getReleasedShipment(stack, 'underWay');

    expect(order.durationSec).toBe(17 * 3600 + 4 * 1200);
    expect(order.legDurationsSec).toHaveLength(order.stops.length);
    expect(sum(order.legDurationsSec)).toBe(order.durationSec);
  });
});

describe('a drive of 16 hours on a line with a transit time of 12', () => {
  test.beforeEach(({ stack }) => {
    vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue({
      ...CAR_LEG,
      distanceKm: 1125,
    });
  });

  const DEPARTS_AT = addMs(START_TIME, 34 * HOUR);

  test('cannot meet a latest arrival at the scheduled time', async ({ stack }) => {
    const request = { serviceType: 'consolidated', latestArrivalAt: addMs(DEPARTS_AT, 12 * HOUR) };

    await expect(bookOrder(stack, await signInShipper(stack), request)).rejects.toMatchObject({
      details: { earliestArrivalAt: addMs(DEPARTS_AT, 16 * HOUR) },
    });
  });

  test('has a live estimate that counts from the departure', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, { serviceType: 'consolidated' });
    const { shipper, order, params } = shipment;
    await reportPosition(stack, shipment, order.pickup);

    expect(await shipper.api.listArrivalEstimates({ params })).toMatchObject([
      { arrivalAt: addMs(DEPARTS_AT, 16 * HOUR) },
    ]);
  });
});
