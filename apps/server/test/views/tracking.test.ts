import {
  buildAddress,
  CITY_CODES,
  createShipmentInTransit,
  reportPosition,
  reportReadings,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR, MINUTE } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { expectErrorCode, START_TIME, test } from '../support/fixtures';

const STOPS = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
const ROAD_POINT = { lat: 31.4, lng: 121 };

/** Starts a two-stop trip whose legs take two hours each, with the vehicle at the pickup. */
async function startTrip(stack) {
  const shipment = await createShipmentInTransit(stack, { stops: STOPS });
  vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue({
    distanceKm: 120,
    durationSec: 7200,
  });
  await reportPosition(stack, shipment, shipment.order.pickup);
  return shipment;
}

async function createLink(stack, { shipper, params }, seq) {
  const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq } });
  return { token, api: stack.createClient(token) };
}

async function reportNextPosition(stack, shipment, point) {
  await stack.advanceTime(HOUR);
  await reportPosition(stack, shipment, point);
}

/** The position that the consignee of the last stop sees. */
async function getTrackedPosition(stack, shipment) {
  const { api } = await createLink(stack, shipment, STOPS.length);
  return (await api.getTrackedDelivery()).position;
}

const listEstimates = ({ shipper, params }) => shipper.api.listArrivalEstimates({ params });

describe('arrival estimates', () => {
  test('add each leg and the unloading time at earlier stops', async ({ stack }) => {
    expect(await listEstimates(await startTrip(stack))).toMatchObject([
      { stopSeq: 1, arrivalAt: addMs(START_TIME, 2 * HOUR), isPositionStale: false },
      { stopSeq: 2, arrivalAt: addMs(START_TIME, 4.5 * HOUR), isPositionStale: false },
    ]);
  });

  test('follow a new position without calling the distance provider again', async ({ stack }) => {
    const shipment = await startTrip(stack);
    await reportNextPosition(stack, shipment, { ...STOPS[0], lat: STOPS[0].lat - 0.02 });
    await listEstimates(shipment);

    await stack.advanceTime(MINUTE);
    await reportPosition(stack, shipment, STOPS[0]);

    expect((await listEstimates(shipment))[0].arrivalAt).toBe(stack.clock.now());
    expect(stack.distanceProvider.measureLeg).toHaveBeenCalledTimes(STOPS.length);
  });

  test('are marked stale after 15 minutes without a position', async ({ stack }) => {
    const shipment = await startTrip(stack);

    await stack.advanceTime(15 * MINUTE);

    expect((await listEstimates(shipment))[0]).toMatchObject({
      isPositionStale: true,
      positionAt: START_TIME,
    });
  });

  test('start from a stop that was unloaded after the latest position', async ({ stack }) => {
    const shipment = await startTrip(stack);
    await stack.advanceTime(3 * HOUR);

    await shipment.carrier.api.recordUnloading({ params: { ...shipment.params, seq: 1 } });

    expect(await listEstimates(shipment)).toMatchObject([
      { stopSeq: 2, arrivalAt: addMs(START_TIME, 5 * HOUR) },
    ]);
  });

  test('are never in the past', async ({ stack }) => {
    const shipment = await startTrip(stack);

    await stack.advanceTime(3 * HOUR);

    expect((await listEstimates(shipment))[0].arrivalAt).toBe(stack.clock.now());
  });
});

describe('a tracking link', () => {
  test('shows no price, phone number or other stop', async ({ stack }) => {
    const shipment = await startTrip(stack);
    const { api } = await createLink(stack, shipment, 2);

    const json = JSON.stringify(await api.getTrackedDelivery());

    expect(json).toContain(CITY_CODES.nanjing);
    expect(json).not.toMatch(new RegExp(`Fen|"1\\d{10}"|${CITY_CODES.suzhou}`));
  });

  test('shows the position on the road', async ({ stack }) => {
    const shipment = await startTrip(stack);

    await reportNextPosition(stack, shipment, ROAD_POINT);

    expect(await getTrackedPosition(stack, shipment)).toMatchObject(ROAD_POINT);
  });

  test.for([
    ['the pickup', buildAddress(CITY_CODES.shanghai)],
    ['another stop', STOPS[0]],
  ])('shows no position near %s', async ([, point], { stack }) => {
    const shipment = await startTrip(stack);

    await reportNextPosition(stack, shipment, point);

    expect(await getTrackedPosition(stack, shipment)).toBeNull();
  });

  test('shows no position once the vehicle has arrived at another stop', async ({ stack }) => {
    const shipment = await startTrip(stack);
    await reportNextPosition(stack, shipment, ROAD_POINT);

    await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });

    expect(await getTrackedPosition(stack, shipment)).toBeNull();
  });

  test('does not show the position at which another stop was unloaded', async ({ stack }) => {
    const shipment = await startTrip(stack);
    await reportNextPosition(stack, shipment, ROAD_POINT);

    await shipment.carrier.api.recordUnloading({ params: { ...shipment.params, seq: 1 } });
    await stack.advanceTime(HOUR);

    expect(await getTrackedPosition(stack, shipment)).toBeNull();
  });

  test('shows the position again after the vehicle leaves another stop', async ({ stack }) => {
    const shipment = await startTrip(stack);
    await shipment.carrier.api.recordUnloading({ params: { ...shipment.params, seq: 1 } });

    await reportNextPosition(stack, shipment, ROAD_POINT);

    expect(await getTrackedPosition(stack, shipment)).toMatchObject(ROAD_POINT);
  });

  test('shows no telemetry from after its stop is unloaded', async ({ stack }) => {
    const shipment = await startTrip(stack);
    const { api } = await createLink(stack, shipment, 1);
    await reportReadings(stack, shipment, [[1, -20]]);

    await shipment.carrier.api.recordUnloading({ params: { ...shipment.params, seq: 1 } });
    await reportReadings(stack, shipment, [[2, -5]]);

    expect(await api.getTrackedDelivery()).toMatchObject({
      status: 'unloaded',
      position: null,
      latestReadings: [],
    });
    expect((await api.getTrackedTemperature()).series).toMatchObject([
      { statistics: { maxCelsius: -20 } },
    ]);
  });

  test('is the same link when it is created again', async ({ stack }) => {
    const shipment = await startTrip(stack);

    expect((await createLink(stack, shipment, 1)).token).toBe(
      (await createLink(stack, shipment, 1)).token,
    );
  });

  test('stays revoked when a new link is created', async ({ stack }) => {
    const shipment = await startTrip(stack);
    const { api } = await createLink(stack, shipment, 1);

    await shipment.shipper.api.revokeTrackingLink({ params: { ...shipment.params, seq: 1 } });
    await createLink(stack, shipment, 1);

    await expectErrorCode(api.getTrackedDelivery(), 'unauthorized');
  });

  test('expires 14 days after the pickup window', async ({ stack }) => {
    const shipment = await startTrip(stack);
    const { api } = await createLink(stack, shipment, 1);

    await stack.clock.setTime(addMs(shipment.order.windowEnd, 14 * DAY));

    await expectErrorCode(api.getTrackedDelivery(), 'unauthorized');
  });
});

test('a consignee is told of a sensor that has no valid reading', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [
    [0, -20],
    [0, 85, 'rear'],
  ]);
  const { api } = await createLink(stack, shipment, 1);

  expect((await api.getTrackedDelivery()).sensorProblems).toEqual([
    { sensorId: 'rear', kind: 'no_reading' },
  ]);
});
