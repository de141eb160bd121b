import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMs, canCarryOrder, HOUR, projectVehicleLocation } from '../../src';

const ORIGIN = { lat: 31, lng: 121 };
/** The estimated drive back to `ORIGIN` takes 2.4 hours. */
const DESTINATION = { lat: 32, lng: 121 };

const getTimeAtHour = (hour) => addMs('2027-01-09T00:00:00.000Z', hour * HOUR);

/** Occupies five hours: a window of one, a drive of three, and one of handling. */
const createOrder = (startHour, overrides = {}) => ({
  serviceType: 'dedicated',
  tempBand: 'frozen',
  weightKg: 4000,
  volumeM3: 10,
  cityCodes: ['310100', '320600'],
  windowStart: getTimeAtHour(startHour),
  windowEnd: getTimeAtHour(startHour + 1),
  pickup: ORIGIN,
  stops: [{ address: DESTINATION }],
  durationSec: 3 * 3600,
  ...overrides,
});

const createVehicle = (...activeOrders) => ({
  ...ORIGIN,
  lengthM: 6.8,
  coldestBand: 'frozen',
  payloadKg: 8000,
  volumeM3: 35,
  available: true,
  activeOrders,
});

const canAddOrder = (activeOrders, order, hour = 0) =>
  canCarryOrder(createVehicle(...activeOrders), order, getTimeAtHour(hour));

test.each([
  [12, true],
  [13, false],
  [20, false],
  [27, false],
  [28, true],
])('with a load at hour 20, a load at hour %i is possible: %s', (startHour, expected) => {
  expect(canAddOrder([createOrder(20)], createOrder(startHour))).toBe(expected);
});

test('a return load needs no travel time', () => {
  const returnOrder = createOrder(25, { pickup: DESTINATION, stops: [{ address: ORIGIN }] });

  expect(canAddOrder([createOrder(20)], returnOrder)).toBe(true);
});

test('a load fits between two others', () => {
  expect(canAddOrder([createOrder(20), createOrder(4)], createOrder(12))).toBe(true);
});

test('a shared load must not extend its trip into the next one', () => {
  const shared = { serviceType: 'consolidated' };
  const activeOrders = [createOrder(4, shared), createOrder(12)];

  expect(canAddOrder(activeOrders, createOrder(4, shared))).toBe(true);
  expect(
    canAddOrder(activeOrders, createOrder(4, { ...shared, windowEnd: getTimeAtHour(7) })),
  ).toBe(false);
});

test('a late departure postpones the end of the period', () => {
  const departedAt = getTimeAtHour(8);

  expect(
    canAddOrder([createOrder(1, { pickedUpAt: departedAt, departedAt })], createOrder(12), 8),
  ).toBe(false);
});

test('a vehicle drives to a later pickup from its previous destination', () => {
  const vehicle = createVehicle(createOrder(1));

  expect(projectVehicleLocation(vehicle, createOrder(20), getTimeAtHour(0))).toMatchObject(
    DESTINATION,
  );
});

test('whether two loads fit does not depend on which was accepted first', () => {
  const point = fc.constantFrom(ORIGIN, DESTINATION);
  const order = fc
    .tuple(
      fc.integer({ min: 1, max: 20 }),
      fc.constantFrom('dedicated', 'consolidated'),
      point,
      point,
    )
    .map(([hour, serviceType, pickup, address]) =>
      createOrder(hour, { serviceType, pickup, stops: [{ address }] }),
    );

  fc.assert(
    fc.property(order, order, (first, second) => {
      expect(canAddOrder([first], second)).toBe(canAddOrder([second], first));
    }),
  );
});
