import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  applyCoupon,
  computeCharges,
  computeCouponExpiry,
  DEFAULT_CONFIG,
  estimateStraightLineLeg,
  formatYuan,
  getCouponState,
  listSuggestedRaises,
  multiplyToFen,
  sumPriceLines,
} from '../../src';

function computeLines(overrides, coupon = null) {
  const shipment = {
    serviceType: 'dedicated',
    weightKg: 1000,
    volumeM3: 0.5,
    vehicleLengthM: null,
    declaredValueFen: null,
    receiptReturn: false,
    warehouseDelivery: null,
    ...overrides,
  };
  return applyCoupon(computeCharges(shipment, DEFAULT_CONFIG.rates), coupon);
}

describe('quote', () => {
  test('dedicated, 1,200 km, 6.8 m, frozen, all extras and a coupon costs ¥7,746.00', () => {
    const lines = computeLines(
      {
        distanceKm: 1200,
        vehicleLengthM: 6.8,
        tempBand: 'frozen',
        declaredValueFen: 20_000_000,
        receiptReturn: true,
        warehouseDelivery: {},
      },
      { valueFen: 10_000, minOrderFen: 100_000 },
    );

    expect(formatYuan(sumPriceLines(lines))).toBe('¥7,746.00');
  });

  test('dedicated, 1,387.5 km, 9.6 m, chilled costs ¥10,198.13', () => {
    const lines = computeLines({ distanceKm: 1387.5, vehicleLengthM: 9.6, tempBand: 'chilled' });

    expect(lines).toEqual([{ kind: 'freight', amountFen: 1_019_813 }]);
  });

  test('consolidated rates a 50 kg load at 300 kg and rounds each line once', () => {
    const lines = computeLines({
      serviceType: 'consolidated',
      distanceKm: 170.3,
      weightKg: 50,
      tempBand: 'frozen',
      declaredValueFen: 1_234_500,
    });

    expect(lines).toEqual([
      { kind: 'freight', amountFen: 5875 },
      { kind: 'insurance', amountFen: 3704 },
    ]);
  });

  test('market, 512.4 km, 6,250 kg, fresh costs ¥1,761.38', () => {
    const lines = computeLines({
      serviceType: 'market',
      distanceKm: 512.4,
      weightKg: 6250,
      tempBand: 'fresh',
    });

    expect(sumPriceLines(lines)).toBe(176_138);
  });

  test('market rates a 200 kg load at 1,000 kg', () => {
    const lines = computeLines({
      serviceType: 'market',
      distanceKm: 100,
      weightKg: 200,
      tempBand: 'fresh',
    });

    expect(sumPriceLines(lines)).toBe(5500);
  });

  test.each([
    [4.2, 350],
    [6.8, 520],
    [7.6, 580],
    [9.6, 700],
    [13, 880],
    [15, 980],
  ])('a dedicated %d m vehicle costs %i fen per km', (vehicleLengthM, expected) => {
    const lines = computeLines({ distanceKm: 1, vehicleLengthM, tempBand: 'fresh' });

    expect(sumPriceLines(lines)).toBe(expected);
  });

  test('the straight-line estimate is 1.3 times the great-circle distance', () => {
    const leg = estimateStraightLineLeg({ lat: 30, lng: 120 }, { lat: 31, lng: 120 });

    expect(leg).toMatchObject({ distanceKm: expect.closeTo(111.195 * 1.3), estimated: true });
  });

  test('suggested raises are percentages of the freight line only', () => {
    const raises = listSuggestedRaises([
      { kind: 'freight', amountFen: 100_010 },
      { kind: 'insurance', amountFen: 5000 },
    ]);

    expect(raises.map(({ amountFen }) => amountFen)).toEqual([5001, 10_001, 20_002]);
  });
});

describe('multiplyToFen', () => {
  test('rounds 0.7 × 435 up, where floating point rounds down', () => {
    expect(multiplyToFen(0.7, 435)).toBe(305);
  });

  test('equals integer arithmetic rounded half up', () => {
    fc.assert(
      fc.property(fc.nat(60_000), fc.nat(2000), fc.nat(200), (hectometres, rate, percent) => {
        const expected = Math.floor((hectometres * rate * percent + 500) / 1000);

        expect(multiplyToFen(hectometres / 10, rate, percent / 100)).toBe(expected);
      }),
    );
  });
});

describe('coupon', () => {
  const coupon = { valueFen: 2000, minOrderFen: 10_000 };

  test.each([
    [9999, 9999],
    [10_000, 8000],
  ])('a subtotal of %i fen totals %i fen', (amountFen, expected) => {
    expect(sumPriceLines(applyCoupon([{ kind: 'freight', amountFen }], coupon))).toBe(expected);
  });

  test('never makes the total negative', () => {
    fc.assert(
      fc.property(fc.nat(100_000), fc.nat(100_000), (amountFen, valueFen) => {
        const lines = applyCoupon([{ kind: 'freight', amountFen }], { valueFen, minOrderFen: 0 });

        expect(sumPriceLines(lines)).toBe(Math.max(0, amountFen - valueFen));
      }),
    );
  });

  test('expires at the end of its last day in China', () => {
    expect(computeCouponExpiry('2027-01-31T16:30:00.000Z', 1)).toBe('2027-02-02T15:59:59.999Z');
  });

  test('stays used after its expiry date while an order holds it', () => {
    const heldCoupon = { expiresAt: '2027-01-01T00:00:00.000Z', orderId: 'order' };

    expect(getCouponState(heldCoupon, '2027-02-01T00:00:00.000Z')).toBe('used');
  });
});
