import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  computeCharges,
  computeFreightBasis,
  computeFreightFen,
  computeRatedWeight,
  DEFAULT_CONFIG,
} from '../../src';

const { rates } = DEFAULT_CONFIG;

/** Costs ¥100.00 by the formula. */
const SHIPMENT = {
  serviceType: 'consolidated',
  tempBand: 'fresh',
  distanceKm: 100,
  weightKg: 1000,
  volumeM3: 1,
  vehicleLengthM: 4.2,
};

describe('rated weight', () => {
  test.each([
    ['consolidated', 80, 30, 9990, 'volume'],
    ['consolidated', 80, 0.9, 300, 'minimum'],
    ['consolidated', 80, 1.1, 366.3, 'volume'],
    ['consolidated', 300, 0.5, 300, 'actual'],
    ['consolidated', 366.3, 1.1, 366.3, 'actual'],
    ['market', 80, 3, 1000, 'minimum'],
    ['market', 80, 30, 9990, 'volume'],
    ['market', 10_000, 30, 10_000, 'actual'],
  ])('%s, %d kg in %d m³, is %d kg (%s)', (serviceType, weightKg, volumeM3, ratedKg, reason) => {
    expect(computeRatedWeight(serviceType, { weightKg, volumeM3 }, rates)).toMatchObject({
      weightKg: ratedKg,
      reason,
    });
  });

  test.each([undefined, null])(
    'ignores the volume if volumetricKgPerM3 is %s',
    (volumetricKgPerM3) => {
      expect(
        computeFreightFen({ ...SHIPMENT, volumeM3: 30 }, { ...rates, volumetricKgPerM3 }),
      ).toBe(10_000);
    },
  );

  test('is null for a dedicated vehicle', () => {
    expect(
      computeFreightBasis({ ...SHIPMENT, serviceType: 'dedicated' }, rates).ratedWeight,
    ).toBeNull();
  });

  test('gives the freight of integer arithmetic, rounded half up', () => {
    const upTo = (max) => fc.integer({ min: 1, max });

    fc.assert(
      fc.property(upTo(50_000), upTo(49_000_000), upTo(90_000), (hectometers, grams, liters) => {
        const shipment = {
          ...SHIPMENT,
          tempBand: 'frozen',
          distanceKm: hectometers / 10,
          weightKg: grams / 1000,
          volumeM3: liters / 1000,
        };
        const ratedGrams = Math.max(grams, 300_000, liters * 333);
        const nanofen = BigInt(hectometers) * BigInt(ratedGrams) * 100n * 115n;

        expect(computeFreightFen(shipment, rates)).toBe(
          Number((nanofen + 500_000_000n) / 1_000_000_000n),
        );
      }),
    );
  });
});

describe('minimum freight', () => {
  test.each([
    [undefined, 10_000, false],
    [{ consolidated: 10_000 }, 10_000, false],
    [{ consolidated: 10_001 }, 10_001, true],
    [{ dedicated: 50_000, market: 50_000 }, 10_000, false],
  ])('%j gives a consolidated order %i fen', (minFreightFen, freightFen, isMinFreight) => {
    const ratesWithMinimum = { ...rates, minFreightFen };

    expect(computeFreightFen(SHIPMENT, ratesWithMinimum)).toBe(freightFen);
    expect(computeFreightBasis(SHIPMENT, ratesWithMinimum)).toMatchObject({ isMinFreight });
  });

  test('does not count extras', () => {
    const ratesWithMinimum = { ...rates, minFreightFen: { consolidated: 11_000 } };

    expect(computeCharges({ ...SHIPMENT, receiptReturn: true }, ratesWithMinimum)).toEqual([
      { kind: 'freight', amountFen: 11_000 },
      { kind: 'receipt_return', amountFen: 2000 },
    ]);
  });
});
