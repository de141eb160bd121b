import uniqueId from 'lodash/uniqueId';
import { expect, test } from 'vitest';

import { addMs, MINUTE, updateAlertHistory } from '../../src';

const toTime = (minute) => addMs('2027-01-08T02:00:00.000Z', minute * MINUTE);

function createExcursion(sensorId, startMinute, lastMinute, peakCelsius) {
  return {
    sensorId,
    startedAt: toTime(startMinute),
    confirmedAt: toTime(startMinute + 11),
    lastAt: toTime(lastMinute),
    recoveredAt: null,
    peakCelsius,
    oppositePeakCelsius: null,
    lastCelsius: peakCelsius,
  };
}

/** Each update is the current minute and all of the order's excursions at that minute. */
function buildHistory(...updates) {
  let history = { alerts: [], alertedExcursions: [] };
  for (const [minute, ...excursions] of updates) {
    const options = {
      limits: { min: -Infinity, max: -18 },
      now: toTime(minute),
      createId: uniqueId,
    };
    history = updateAlertHistory(history, excursions, options);
  }
  return history;
}

test.each([
  [15, 1],
  [16, 2],
])('excursions that start %i minutes apart raise %i alerts', (startMinute, expectedCount) => {
  const { alerts } = buildHistory([
    30,
    createExcursion('front', 0, 30, -12),
    createExcursion('rear', startMinute, 30, -12),
  ]);

  expect(alerts).toHaveLength(expectedCount);
});

test('a door probe stuck at −17 °C does not mask a later breakdown', () => {
  const { alerts } = buildHistory(
    [11, createExcursion('door', 0, 11, -17)],
    [300, createExcursion('door', 0, 300, -17)],
    [310, createExcursion('door', 0, 310, -14)],
  );

  expect(alerts).toMatchObject([{ kind: 'excursion' }, { kind: 'worsening', celsius: -14 }]);
});

test('an excursion that late readings split is marked revised and does not alert again', () => {
  const { alerts, alertedExcursions } = buildHistory(
    [60, createExcursion('front', 0, 60, -12)],
    [90, createExcursion('front', 0, 20, -12), createExcursion('front', 40, 60, -12)],
  );

  expect(alerts).toHaveLength(1);
  expect(alertedExcursions).toMatchObject([{ revisedAt: toTime(90) }]);
});

test('the record of an excursion that keeps crossing the band does not grow', () => {
  let history = { alerts: [], alertedExcursions: [] };
  for (let minute = 11; minute <= 100; minute += 1) {
    const excursion = {
      ...createExcursion('front', 0, minute, 10),
      oppositePeakCelsius: -4,
      lastCelsius: minute % 2 ? 10 : -4,
    };
    const options = { limits: { min: 0, max: 4 }, now: toTime(minute), createId: uniqueId };
    history = updateAlertHistory(history, [excursion], options);
  }

  expect(history.alertedExcursions).toMatchObject([{ alertedTemperatures: [10, -4] }]);
});
