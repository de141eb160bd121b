import map from 'lodash/map';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import { addMs, MINUTE, planDriverSms } from '../../src';

const START = '2027-01-08T02:00:00.000Z';
const DAY_MINUTES = 24 * 60;

const getTime = (minute) => addMs(START, minute * MINUTE);

function buildAlert(minute, overrides = {}) {
  return {
    id: `alert-${minute}`,
    since: getTime(minute - 11),
    raisedAt: getTime(minute),
    hasOngoingExcursion: false,
    isReportedToDriver: false,
    orderNumber: 'CC1',
    transferredAt: null,
    vehicleId: 'truck',
    plate: '沪D00001',
    ...overrides,
  };
}

/** Plays a day, and returns the SMS that were sent. */
function simulateSms(allAlerts, { hasFailed = false } = {}) {
  const sentSms = [];

  for (const minute of range(DAY_MINUTES)) {
    const now = getTime(minute);
    const alerts = allAlerts.filter(({ raisedAt }) => raisedAt <= now);
    const { coveredAlerts, nextSms } = planDriverSms({ alerts, sentSms }, now);

    for (const { smsId, alertIds } of coveredAlerts) sentSms[smsId].alertIds.push(...alertIds);
    if (nextSms && nextSms.sendAt <= now) {
      sentSms.push({
        ...nextSms,
        id: sentSms.length,
        sentAt: now,
        isOutOfBand: true,
        hasFailed,
        minute,
      });
    }
  }
  return sentSms;
}

test("an SMS covers its vehicle's alerts of the next ten minutes", () => {
  const sentSms = simulateSms([0, 9, 10].map((minute) => buildAlert(minute)));

  expect(map(sentSms, 'alertIds')).toEqual([['alert-0', 'alert-9'], ['alert-10']]);
});

test('an SMS that does not arrive is resent twice', () => {
  expect(map(simulateSms([buildAlert(0)], { hasFailed: true }), 'minute')).toEqual([0, 1, 16]);
});

test('an excursion that began in the previous vehicle and has ended is not sent', () => {
  expect(simulateSms([buildAlert(30, { transferredAt: getTime(25) })])).toEqual([]);
});

test("many vehicles with one number stay within the provider's 50 a day", () => {
  const alerts = range(100).map((minute) => buildAlert(minute, { vehicleId: `truck-${minute}` }));

  expect(simulateSms(alerts)).toHaveLength(50);
});

test("a vehicle that alerts all day does not delay another vehicle's first SMS", () => {
  const repeats = range(0, DAY_MINUTES, 15).map((minute) => buildAlert(minute));

  const sentSms = simulateSms([...repeats, buildAlert(1201, { vehicleId: 'other' })]);

  expect(sentSms.find(({ vehicleId }) => vehicleId === 'other').minute).toBe(1201);
});
