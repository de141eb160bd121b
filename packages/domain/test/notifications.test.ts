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
  selectMessagesToNotify,
} from '../src';

const START_TIME = '2027-01-08T00:00:00.000Z';

function buildAlert({
  minute = 0,
  orderIndex = 0,
  celsius = -12,
  late = false,
  kind = 'excursion',
}) {
  return {
    id: uniqueId(),
    orderNumber: `CC${100001 + orderIndex}`,
    tempBand: 'frozen',
    raisedAt: addMs(START_TIME, minute * MINUTE),
    kind: celsius === null ? 'silence' : kind,
    celsius,
    late,
  };
}

/** Runs the rules as the server's job does: at each new alert and at each time that they return. */
function simulateDelivery(alerts) {
  const futureAlerts = sortBy(alerts, 'raisedAt');
  const state = { openAlerts: [], sentAlerts: [] };
  const outbox = [];

  let now = futureAlerts[0]?.raisedAt;
  while (now) {
    while (futureAlerts[0]?.raisedAt <= now) state.openAlerts.push(futureAlerts.shift());

    const sendAt = computeNextSmsTime(state, now);
    if (sendAt && sendAt <= now) {
      const sms = { ...composeAlertSms(state, now), sentAt: now };
      const sentAlerts = alerts.filter(({ id }) => sms.alertIds.includes(id));
      state.sentAlerts.push(...sentAlerts.map((alert) => ({ ...alert, sentAt: sms.sentAt })));
      outbox.push(sms);
    }
    now = min([computeNextSmsTime(state, now), futureAlerts[0]?.raisedAt]);
  }
  return outbox;
}

function getDelayMs(alert, earlierAlerts) {
  const sms = simulateDelivery([...earlierAlerts, alert]).find(({ alertIds }) =>
    alertIds.includes(alert.id),
  );
  return getElapsedMs(alert.raisedAt, sms.sentAt);
}

function generateAlerts({ orderCount, maxMinute }) {
  const alert = fc.record({
    minute: fc.nat(maxMinute),
    orderIndex: fc.nat(orderCount - 1),
    celsius: fc.option(fc.integer({ min: -17, max: 20 })),
    late: fc.boolean(),
    kind: fc.constantFrom('excursion', 'worsening', 'offline_out_of_band'),
  });
  return fc.array(alert.map(buildAlert), { maxLength: 50, size: 'max' });
}

describe('alert SMS', () => {
  const anyAlerts = generateAlerts({ orderCount: 30, maxMinute: 600 });

  test.for([
    [1, MINUTE],
    [5, HOUR],
    [10, DAY],
  ])('never exceed %i in %i ms', ([maxCount, windowMs]) => {
    fc.assert(
      fc.property(anyAlerts, (alerts) => {
        const outbox = simulateDelivery(alerts);
        for (const [index, { sentAt }] of outbox.slice(maxCount).entries()) {
          expect(getElapsedMs(outbox[index].sentAt, sentAt)).toBeGreaterThanOrEqual(windowMs);
        }
      }),
    );
  });

  test('report every alert exactly once', () => {
    fc.assert(
      fc.property(anyAlerts, (alerts) => {
        const sentIds = simulateDelivery(alerts).flatMap(({ alertIds }) => alertIds);
        expect(sentIds.sort()).toEqual(alerts.map(({ id }) => id).sort());
      }),
    );
  });

  test("about one order never delay another order's breakdown", () => {
    fc.assert(
      fc.property(
        generateAlerts({ orderCount: 1, maxMinute: 600 }),
        fc.nat(700),
        (alerts, minute) => {
          const breakdown = buildAlert({ minute, orderIndex: 1 });
          expect(getDelayMs(breakdown, alerts)).toBeLessThanOrEqual(6 * MINUTE);
        },
      ),
    );
  });

  test('about many silent orders do not delay a breakdown', () => {
    const silenceAlerts = times(20, (index) =>
      buildAlert({ minute: 10 * index, orderIndex: index, celsius: null }),
    );

    expect(getDelayMs(buildAlert({ minute: 300 }), silenceAlerts)).toBe(5 * MINUTE);
  });

  test('about repeated door openings do not delay a slow breakdown of the same truck', () => {
    const doorAlerts = times(10, (index) => buildAlert({ minute: 30 * index, celsius: 10 }));
    const breakdown = buildAlert({ minute: 400, kind: 'worsening' });

    expect(getDelayMs(breakdown, doorAlerts)).toBe(5 * MINUTE);
  });

  test('name only whole order numbers, in at most 35 characters', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(1e9), { minLength: 1 }), (orderIndexes) => {
        const [{ params }] = simulateDelivery(
          orderIndexes.map((orderIndex) => buildAlert({ orderIndex })),
        );
        const expectedNumbers = orderIndexes.map((index) => `CC${100001 + index}`);

        expect(params.orderNumbers.length).toBeLessThanOrEqual(35);
        expect(expectedNumbers).toEqual(
          expect.arrayContaining(params.orderNumbers.replace(/…$/, '').split(',')),
        );
      }),
    );
  });

  test('name a breakdown before silent orders', () => {
    const silenceAlerts = times(5, (orderIndex) => buildAlert({ orderIndex, celsius: null }));

    const [{ params }] = simulateDelivery([...silenceAlerts, buildAlert({ orderIndex: 8 })]);

    expect(params).toEqual({ orderNumbers: 'CC100009,CC100001,CC100002…', alertCount: '6' });
  });
});

describe('selectMessagesToNotify', () => {
  const buildMessage = (seq, overrides) => ({
    seq,
    type: 'matched',
    orderId: `order-${seq}`,
    muted: false,
    readAt: null,
    ...overrides,
  });

  test('skips read and muted messages', () => {
    const messages = [
      buildMessage(1, { readAt: START_TIME }),
      buildMessage(2, { muted: true }),
      buildMessage(3),
    ];

    expect(selectMessagesToNotify(messages)).toMatchObject({
      selectedMessages: [{ seq: 3 }],
      overflowCount: 0,
    });
  });

  test("takes each order's newest alert, so one order cannot displace another", () => {
    const messages = [...'abbbbbb'].map((orderId, index) =>
      buildMessage(index + 1, { type: 'temperature_alert', orderId }),
    );

    expect(selectMessagesToNotify(messages).selectedMessages).toMatchObject([
      { seq: 1 },
      { seq: 7 },
    ]);
  });

  test('prefers an old temperature alert to newer messages', () => {
    const messages = [
      buildMessage(1, { type: 'temperature_alert' }),
      ...times(9, (index) => buildMessage(index + 2)),
    ];

    const { selectedMessages, overflowCount } = selectMessagesToNotify(messages);

    expect(selectedMessages.map(({ seq }) => seq)).toEqual([1, 7, 8, 9, 10]);
    expect(overflowCount).toBe(5);
  });
});
