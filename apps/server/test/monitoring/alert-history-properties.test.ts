import { randomUUID } from 'node:crypto';

import { buildReadings, createShipmentInTransit, uploadReadings } from '@coldchain/dev-server';
import { findRuns, isExcursion, updateAlertHistory } from '@coldchain/domain';
import fc from 'fast-check';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { test } from '../support/fixtures';

const FROZEN_LIMITS = { min: -Infinity, max: -18 };
const MINUTES_BETWEEN_UPLOADS = 4;

/** Mostly a warm load, whose excursions late in-band readings split. */
const anyUpload = fc.oneof(
  { weight: 6, arbitrary: fc.constant({ delayMinutes: 0, celsius: -12 }) },
  {
    weight: 3,
    arbitrary: fc.record({ delayMinutes: fc.nat(20), celsius: fc.constantFrom(-20, -20, -8) }),
  },
);

function listComparedFields(records) {
  return sortBy(records, 'startedAt').map((record) =>
    pick(
      record,
      'startedAt',
      'lastAt',
      'ongoing',
      'peakCelsius',
      'alertedTemperatures',
      'revisedAt',
    ),
  );
}

test('incremental detection records the same alerts as a full replay after each upload', ({
  stack,
}) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyUpload, { minLength: 24, maxLength: 24 }), async (uploads) => {
      const shipment = await createShipmentInTransit(stack);
      const tuples = uploads.map(({ delayMinutes, celsius }, index) => [
        Math.max(0, index * MINUTES_BETWEEN_UPLOADS - delayMinutes),
        celsius,
      ]);
      const readings = uniqBy(buildReadings(shipment, tuples), 'at');
      let expected = { alerts: [], alertedExcursions: [] };

      for (const [index, reading] of readings.entries()) {
        await uploadReadings(stack, shipment.carrier, [reading]);

        const runs = findRuns(sortBy(readings.slice(0, index + 1), 'at'), FROZEN_LIMITS);
        const options = { limits: FROZEN_LIMITS, now: stack.clock.now(), createId: randomUUID };
        expected = updateAlertHistory(expected, runs.filter(isExcursion), options);
      }

      const statement = 'select * from alerted_excursions where order_id = $1';
      const records = await queryRows(stack, statement, [shipment.order.id]);
      expect(listComparedFields(records)).toEqual(listComparedFields(expected.alertedExcursions));
    }),
    { numRuns: 8, unbiased: true, endOnFailure: true },
  ));
