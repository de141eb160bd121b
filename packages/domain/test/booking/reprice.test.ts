import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyCoupon,
  computeCharges,
  DEFAULT_CONFIG,
  repriceOrder,
  SERVICE_TYPES,
  TEMP_BANDS,
  VEHICLE_LENGTHS_M,
} from '../../src';

const rates = { ...DEFAULT_CONFIG.rates, minFreightFen: { market: 500_000 } };

const changeableFields = {
  distanceKm: fc.integer({ min: 2, max: 50_000 }).map((tenths) => tenths / 10),
  weightKg: fc.integer({ min: 1, max: 49_000 }),
  vehicleLengthM: fc.constantFrom(...VEHICLE_LENGTHS_M),
};
const shipments = fc.record({
  ...changeableFields,
  volumeM3: fc.integer({ min: 1, max: 900 }).map((tenths) => tenths / 10),
  serviceType: fc.constantFrom(...SERVICE_TYPES),
  tempBand: fc.constantFrom(...TEMP_BANDS),
  declaredValueFen: fc.option(fc.nat(100_000_000)),
  receiptReturn: fc.boolean(),
  warehouseDelivery: fc.constantFrom(null, {}),
});
const coupons = fc.option(
  fc.record({ valueFen: fc.integer({ min: 1, max: 100_000 }), minOrderFen: fc.nat(1_000_000) }),
);

test('a changed order costs what booking it that way would have', () => {
  fc.assert(
    fc.property(shipments, fc.record(changeableFields), coupons, (shipment, changes, coupon) => {
      const quote = (fields) => applyCoupon(computeCharges(fields, rates), coupon);
      const order = { ...shipment, priceLines: quote(shipment) };

      expect(repriceOrder(order, changes, { rates, coupon })).toEqual(
        quote({ ...shipment, ...changes }),
      );
    }),
  );
});

/** 100 km cost ¥350 at the bundled rates. */
function repriceTo(distanceKm, amountsByKind, coupon = null) {
  const priceLines = Object.entries(amountsByKind).map(([kind, amountFen]) => ({
    kind,
    amountFen,
  }));
  const order = {
    serviceType: 'dedicated',
    tempBand: 'fresh',
    vehicleLengthM: 4.2,
    distanceKm: 100,
    priceLines,
  };
  const lines = repriceOrder(order, { distanceKm }, { rates, coupon });
  return Object.fromEntries(lines.map(({ kind, amountFen }) => [kind, amountFen]));
}

test('a raise stays', () => {
  expect(repriceTo(200, { freight: 35_000, raise: 5000 })).toEqual({
    freight: 70_000,
    raise: 5000,
  });
});

test("a raise does not count toward the coupon's minimum", () => {
  const lines = { freight: 35_000, coupon: -2000, raise: 5000 };

  expect(repriceTo(20, lines, { valueFen: 2000, minOrderFen: 10_000 })).toEqual({
    freight: 7000,
    raise: 5000,
  });
});

test('an order that was booked at unknown rates keeps its price per km and its extras', () => {
  expect(repriceTo(150, { freight: 30_000, receipt_return: 1500 })).toEqual({
    freight: 45_000,
    receipt_return: 1500,
  });
});
