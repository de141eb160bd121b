import { expect, test } from 'vitest';

import { canCarryOrder, rankVehicles } from '../../src';

const NOW = '2027-01-09T00:00:00.000Z';
const PICKUP = { lat: 31, lng: 121 };

const createOrder = (overrides = {}) => ({
  serviceType: 'consolidated',
  vehicleLengthM: null,
  cityCodes: ['310100', '110100'],
  tempBand: 'chilled',
  weightKg: 4000,
  volumeM3: 10,
  windowStart: '2027-01-09T00:00:00.000Z',
  windowEnd: '2027-01-09T04:00:00.000Z',
  pickup: PICKUP,
  stops: [{ address: PICKUP }],
  durationSec: 3600,
  ...overrides,
});

const createVehicle = (overrides = {}) => ({
  id: 'vehicle',
  lengthM: 6.8,
  coldestBand: 'chilled',
  payloadKg: 8000,
  volumeM3: 35,
  available: true,
  activeOrders: [],
  ...PICKUP,
  ...overrides,
});

test('ranks by length, then temperature capability, then distance', () => {
  const vehicles = [
    createVehicle({ id: 'longer', lengthM: 9.6 }),
    createVehicle({ id: 'colder', coldestBand: 'frozen' }),
    createVehicle({ id: 'farther', lat: 31.2 }),
    createVehicle({ id: 'nearest', lat: 31.1 }),
  ];

  const ranked = rankVehicles(vehicles, PICKUP);

  expect(ranked.map(({ id }) => id)).toEqual(['nearest', 'farther', 'colder', 'longer']);
});

test.each([
  ['is unavailable', { available: false }],
  ['cannot hold the band', { coldestBand: 'fresh' }],
  ['is too short', { lengthM: 4.2 }],
  ['has too little payload', { payloadKg: 3999 }],
])('excludes a vehicle that %s', (_, overrides) => {
  const order = createOrder({ serviceType: 'dedicated', vehicleLengthM: 6.8 });

  expect(canCarryOrder(createVehicle(overrides), order, NOW)).toBe(false);
});

test('two loads that exactly fill a vehicle share it', () => {
  expect(canCarryOrder(createVehicle({ activeOrders: [createOrder()] }), createOrder(), NOW)).toBe(
    true,
  );
});

test.each([
  ['is dedicated', { serviceType: 'dedicated' }],
  ['has another city pair', { cityCodes: ['310100', '440100'] }],
  ['has another band', { tempBand: 'fresh' }],
  ['has a disjoint window', { windowEnd: '2027-01-09T00:00:00.000Z' }],
  ['leaves too little payload', { weightKg: 4001 }],
  ['has departed', { pickedUpAt: NOW, departedAt: NOW }],
])('a vehicle is not shared with an order that %s', (_, overrides) => {
  const vehicle = createVehicle({ activeOrders: [createOrder(overrides)] });

  expect(canCarryOrder(vehicle, createOrder(), NOW)).toBe(false);
});

test('fractional loads that exactly fill a vehicle share it', () => {
  const vehicle = createVehicle({ volumeM3: 0.3, activeOrders: [createOrder({ volumeM3: 0.1 })] });

  expect(canCarryOrder(vehicle, createOrder({ volumeM3: 0.2 }), NOW)).toBe(true);
});

test.each([
  ['city pair', { cityCodes: ['310100', '440100'] }],
  ['window', { windowStart: '2027-01-09T04:00:00.000Z', windowEnd: '2027-01-09T05:00:00.000Z' }],
])('an order must match the %s of every load on the vehicle', (_, overrides) => {
  const activeOrders = [createOrder(), createOrder(overrides)];

  expect(
    canCarryOrder(createVehicle({ payloadKg: 20_000, activeOrders }), createOrder(), NOW),
  ).toBe(false);
});
