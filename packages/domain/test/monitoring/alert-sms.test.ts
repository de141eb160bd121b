import fc from 'fast-check';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniqueId from 'lodash/uniqueId';
import { describe, expect, test } from 'vitest';

import {
  addMs,
  composeAlertSms,
  computeNextSmsTime,
  DAY,
  getElapsedMs,
  HOUR,
  MINUTE,
} from '../../src';

const START_TIME = '2027-01-08T00:00:00.000Z';
const KINDS = ['excursion', 'worsening', 'offline_out_of_band', 'silence'];
/** Each run simulates about a day of alerts. */
const PROPERTY_OPTIONS = { numRuns: 15 };

function buildAlert({ minute = 0, orderIndex = 0, celsius = -12, kind = 'excursion', ...rest }) {
  return {
    id: uniqueId(),
    orderNumber: `CC${100001 + orderIndex}`,
    tempBand: 'frozen',
    since: addMs(START_TIME, (minute - 11) * MINUTE),
    raisedAt: addMs(START_TIME, minute * MINUTE),
    kind,
    celsius: kind === 'silence' ? null : celsius,
    late: false,
    hasOngoingExcursion: false,
    ...rest,
  };
}

/** Runs the rules as the server's job does: at each new alert and at each time that they return. */
function simulateDelivery(alerts, { isDelivered = true } = {}) {
  const futureAlerts = sortBy(alerts, 'raisedAt');
  const state = { openAlertCount: 0, unreportedAlerts: [], sentAlerts: [], sentSms: [] };

  let now = futureAlerts[0]?.raisedAt;
  while (now) {
    while (futureAlerts[0]?.raisedAt <= now) state.unreportedAlerts.push(futureAlerts.shift());
    state.openAlertCount = alerts.length - futureAlerts.length;

    const sendAt = computeNextSmsTime(state, now);
    if (sendAt && sendAt <= now) {
      const sms = { ...composeAlertSms(state, now), sentAt: now };
      const sentAlerts = state.unreportedAlerts.filter(({ id }) => sms.alertIds.includes(id));
      state.sentAlerts.push(...sentAlerts.map((alert) => ({ ...alert, sentAt: sms.sentAt })));
      state.sentSms.push(sms);
      if (isDelivered) state.unreportedAlerts = [];
    }
    now = min([computeNextSmsTime(state, now), futureAlerts[0]?.raisedAt]);
  }
  return state.sentSms;
}

function getDelayMs(alert, outbox) {
  const { sentAt } = outbox.find(({ alertIds }) => alertIds.includes(alert.id));
  return getElapsedMs(alert.raisedAt, sentAt);
}

function simulateDelayMs(alert, otherAlerts) {
  return getDelayMs(alert, simulateDelivery([...otherAlerts, alert]));
}

/** Up to 120 alerts, on average 15 minutes apart, which is more than the quota. */
function generateAlerts({ orderCount, kinds = KINDS }) {
  const fields = fc.record({
    gapMinutes: fc.nat(30),
    orderIndex: fc.nat(orderCount - 1),
    celsius: fc.integer({ min: -17, max: 20 }),
    late: fc.boolean(),
    hasOngoingExcursion: fc.boolean(),
    kind: fc.constantFrom(...kinds),
  });

  return fc.array(fields, { maxLength: 120, size: 'max' }).map((rows) => {
    let minute = 0;
    return rows.map(({ gapMinutes, ...row }) =>
      buildAlert({ ...row, minute: (minute += gapMinutes) }),
    );
  });
}

/** The last alert is raised at minute 585. */
const buildFlappingAlerts = (fields) =>
  times(40, (index) => buildAlert({ minute: 15 * index, ...fields }));

describe('the quota', () => {
  const anyAlerts = generateAlerts({ orderCount: 300 });

  test('allows at most 50 SMS in 24 hours', () => {
    const firstAlerts = times(300, (index) =>
      buildAlert({ minute: 10 * index, orderIndex: index }),
    );

    const outbox = simulateDelivery(firstAlerts);

    const spansMs = outbox
      .slice(50)
      .map(({ sentAt }, index) => getElapsedMs(outbox[index].sentAt, sentAt));
    expect(min(spansMs)).toBe(DAY);
  });

  test('defers no alert for more than two hours', () => {
    fc.assert(
      fc.property(anyAlerts, (alerts) => {
        const outbox = simulateDelivery(alerts);
        const delaysMs = alerts.map((alert) => getDelayMs(alert, outbox));
        expect(Math.max(...delaysMs)).toBeLessThanOrEqual(2 * HOUR);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('lets every alert be reported exactly once', () => {
    fc.assert(
      fc.property(anyAlerts, (alerts) => {
        const sentIds = simulateDelivery(alerts).flatMap(({ alertIds }) => alertIds);
        expect(sentIds.sort()).toEqual(alerts.map(({ id }) => id).sort());
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('an SMS is on time', () => {
  test.for(KINDS)("for an order's first %s alert, whatever another order raises", (kind) => {
    fc.assert(
      fc.property(generateAlerts({ orderCount: 1 }), fc.nat(1500), (alerts, minute) => {
        const firstAlert = buildAlert({ minute, kind, orderIndex: 1 });
        expect(simulateDelayMs(firstAlert, alerts)).toBeLessThanOrEqual(5 * MINUTE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for the first excursions of 17 orders in a row, after a flapping probe', () => {
    const firstAlerts = times(17, (index) =>
      buildAlert({ minute: 600 + 6 * index, orderIndex: index + 1 }),
    );

    const outbox = simulateDelivery([...buildFlappingAlerts(), ...firstAlerts]);

    const delaysMs = firstAlerts.map((alert) => getDelayMs(alert, outbox));
    expect(Math.max(...delaysMs)).toBe(5 * MINUTE);
  });

  test('for a repeated excursion, however many orders are silent', () => {
    const silenceAlerts = generateAlerts({ orderCount: 300, kinds: ['silence'] });

    fc.assert(
      fc.property(silenceAlerts, fc.nat(1500), (alerts, minute) => {
        const otherAlerts = [buildAlert({ minute: 0 }), ...alerts];
        expect(simulateDelayMs(buildAlert({ minute }), otherAlerts)).toBeLessThanOrEqual(
          5 * MINUTE,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.for([
    ['a worsening', { celsius: 8, kind: 'worsening' }],
    ['a new peak', { celsius: 11 }],
    ['an excursion on the other side of the band', { celsius: -1 }],
  ])('for %s of an order whose probe flaps', ([, fields]) => {
    const flappingAlerts = buildFlappingAlerts({ tempBand: 'chilled', celsius: 10 });
    const alert = buildAlert({ minute: 555, tempBand: 'chilled', ...fields });

    expect(simulateDelayMs(alert, flappingAlerts)).toBe(5 * MINUTE);
  });
});

test('a deferred excursion is sent once it has lasted 30 minutes', () => {
  const alert = buildAlert({ minute: 555, hasOngoingExcursion: true });

  expect(simulateDelayMs(alert, buildFlappingAlerts())).toBe(19 * MINUTE);
});

test('an SMS that never arrives is resent after 1 and 15 more minutes', () => {
  const outbox = simulateDelivery([buildAlert({})], { isDelivered: false });

  expect(outbox.map(({ sentAt }) => getElapsedMs(START_TIME, sentAt) / MINUTE)).toEqual([5, 6, 21]);
});

test.for([
  ['a silence', { kind: 'silence' }],
  ['an in-band alert that has a temperature', { kind: 'suspect_probe', celsius: -20 }],
  ['a smaller excursion', { celsius: -17 }],
  ['an excursion found from late readings', { celsius: 5, late: true }],
])('an SMS names the order of an excursion rather than that of %s', ([, fields]) => {
  const [{ params }] = simulateDelivery([buildAlert(fields), buildAlert({ orderIndex: 8 })]);

  expect(params).toEqual({ orderNumbers: 'CC100009', alertCount: '2' });
});
