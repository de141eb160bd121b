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
    kind: 'excursion',
    since: getTime(minute - 11),
    raisedAt: getTime(minute),
    isOngoingInVehicle: false,
    isReportedToDriver: false,
    isRaisedBeforeTransfer: false,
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

    for (const { smsId, alertIds } of coveredAlerts)
      sentSms[smsId].driverAlertIds.push(...alertIds);
    if (nextSms && nextSms.sendAt <= now) {
      sentSms.push({
        vehicleId: nextSms.vehicleId,
        driverAlertIds: nextSms.alertIds,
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

test("an SMS covers the other orders' alerts of the next ten minutes", () => {
  const alerts = [0, 9, 10].map((minute) => buildAlert(minute, { orderNumber: `CC${minute}` }));

  expect(map(simulateSms(alerts), 'driverAlertIds')).toEqual([
    ['alert-0', 'alert-9'],
    ['alert-10'],
  ]);
});

test('an SMS does not cover another kind of alert', () => {
  const alerts = [buildAlert(0), buildAlert(4, { kind: 'worsening' })];

  expect(map(simulateSms(alerts), 'minute')).toEqual([0, 4]);
});

test('an order that worsens each minute gets one SMS in ten minutes', () => {
  const alerts = range(6).map((minute) => buildAlert(minute, { kind: 'worsening' }));

  expect(map(simulateSms(alerts), 'minute')).toEqual([0, 10]);
});

test('orders that are transferred after an SMS share the next one', () => {
  const alerts = [0, 2, 4].map((minute) =>
    buildAlert(minute, {
      orderNumber: `CC${minute}`,
      transferredAt: getTime(minute - 1),
      isOngoingInVehicle: true,
    }),
  );

  expect(map(simulateSms(alerts), 'driverAlertIds')).toEqual([['alert-0'], ['alert-2', 'alert-4']]);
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
