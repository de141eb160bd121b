import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addMs,
  addReadings,
  findRuns,
  getCurrentTemperature,
  getTempLimits,
  isExcursion,
  isOutOfBand,
  isProbeFault,
  MINUTE,
  parseTimestamp,
} from '../../src';

const FROZEN_LIMITS = { min: -Infinity, max: -18 };
const START = '2027-01-08T02:00:00.000Z';
const atMinute = (minute) => addMs(START, minute * MINUTE);
const createReading = ([minute, celsius, sensorId = 'front']) => ({
  sensorId,
  at: atMinute(minute),
  celsius,
});
const findExcursions = (rows) =>
  findRuns(rows.map(createReading), FROZEN_LIMITS).filter(isExcursion);

test.each([
  ['frozen', -18, false],
  ['frozen', -17.9, true],
  ['frozen', -40, false],
  ['chilled', 0, false],
  ['chilled', 4, false],
  ['chilled', -0.1, true],
  ['fresh', 5, false],
  ['fresh', 10, false],
  ['fresh', 85, false],
])('%s at %d °C is out of band: %s', (tempBand, celsius, expected) => {
  expect(isOutOfBand(celsius, getTempLimits({ tempBand, tempRange: null }))).toBe(expected);
});

test.each([
  [70, false],
  [-70, false],
  [85, true],
  [-127, true],
  [3276.7, true],
  [4294967294, true],
])('%d °C is a probe fault: %s', (celsius, expected) => {
  expect(isProbeFault(celsius)).toBe(expected);
});

describe('excursions', () => {
  test.each([
    [
      'exactly ten minutes out of band',
      0,
      [
        [0, -12],
        [10, -12],
      ],
    ],
    [
      'eleven minutes out of band',
      1,
      [
        [0, -12],
        [11, -12],
      ],
    ],
    [
      'an in-band reading in between',
      0,
      [
        [0, -12],
        [5, -20],
        [11, -12],
      ],
    ],
    [
      'a probe fault in between',
      1,
      [
        [0, -12],
        [5, -127],
        [11, -12],
      ],
    ],
  ])('%s gives %i', (_, expectedCount, rows) => {
    expect(findExcursions(rows)).toHaveLength(expectedCount);
  });

  test('resuming from an open run equals one pass over all readings', () => {
    const series = fc.array(fc.constantFrom(-20, -17, -12, 85), { maxLength: 40 });

    fc.assert(
      fc.property(series, fc.nat(40), (values, splitIndex) => {
        const readings = values.map((celsius, index) => createReading([index * 4, celsius]));
        const head = findRuns(readings.slice(0, splitIndex), FROZEN_LIMITS);
        const openRun = head.at(-1)?.recoveredAt === null ? head.pop() : undefined;
        const tail = findRuns(readings.slice(splitIndex), FROZEN_LIMITS, openRun && [openRun]);

        expect([...head, ...tail]).toEqual(findRuns(readings, FROZEN_LIMITS));
      }),
    );
  });
});

describe('getCurrentTemperature', () => {
  const trip = { tempBand: 'frozen', pickedUpAt: START };

  test('is the worst reading among the sensors that are online', () => {
    const latest = [
      [0, -5, 'offline'],
      [20, -17, 'door'],
      [20, -22, 'front'],
    ].map(createReading);

    expect(getCurrentTemperature({ latestReadings: latest }, trip, atMinute(21))).toMatchObject({
      state: 'out_of_band',
      reading: { sensorId: 'door' },
    });
  });

  test.each([
    ['is offline', 'partly_offline', [createReading([0, -20, 'rear'])], []],
    ['has no valid reading', 'partly_offline', [], [{ sensorId: 'rear', kind: 'no_reading' }]],
    [
      'is suspect',
      'suspect_probe',
      [createReading([20, -20, 'rear'])],
      [{ sensorId: 'rear', kind: 'suspect_probe' }],
    ],
  ])(
    'an in-band load whose other sensor %s is %s',
    (_, expected, otherReadings, sensorProblems) => {
      const latestReadings = [createReading([20, -22]), ...otherReadings];

      expect(
        getCurrentTemperature({ latestReadings, sensorProblems }, trip, atMinute(21)).state,
      ).toBe(expected);
    },
  );

  test.each([
    ['online', 20, 'front'],
    ['offline', 0, 'rear'],
  ])(
    'a suspect rear probe beside a front sensor that is %s',
    (_, frontMinute, expectedSensorId) => {
      const conditions = {
        latestReadings: [
          [frontMinute, -22, 'front'],
          [20, -18.5, 'rear'],
        ].map(createReading),
        sensorProblems: [{ sensorId: 'rear', kind: 'suspect_probe' }],
      };

      expect(getCurrentTemperature(conditions, trip, atMinute(21))).toMatchObject({
        state: 'suspect_probe',
        reading: { sensorId: expectedSensorId },
      });
    },
  );

  test.each([
    [14, 'waiting'],
    [15, 'offline'],
  ])('%i minutes after pickup with no reading is %s', (minute, expected) => {
    expect(getCurrentTemperature({ latestReadings: [] }, trip, atMinute(minute)).state).toBe(
      expected,
    );
  });
});

test.each([
  [0, 1],
  [0.4, 0],
])(
  'after a reading of %d °C, a probe stuck at 0 °C leaves %i problems',
  (celsius, expectedCount) => {
    const conditions = {
      latestReadings: [createReading([0, 0])],
      sensorProblems: [{ sensorId: 'front', kind: 'suspect_probe' }],
    };

    expect(addReadings(conditions, [createReading([1, celsius])]).sensorProblems).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  '2027-01-08T10:00:00.000+0800',
  '2027-01-08T10:00+08',
  '2027-01-08 10:00:00+08:00',
  '2027-01-08t02:00:00,000z',
])('%s is a timestamp', (text) => {
  expect(parseTimestamp(text)).toBe(Date.parse(START));
});

test.each(['2027-01-08T10:00:00', '2027-01-08', '2027-02-30T10:00+0800'])(
  '%s is no timestamp',
  (text) => {
    expect(parseTimestamp(text)).toBeNaN();
  },
);
