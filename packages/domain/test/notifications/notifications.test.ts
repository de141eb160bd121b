import times from 'lodash/times';
import { describe, expect, test } from 'vitest';

import { getNotificationId, selectMessagesToNotify } from '../../src';

const START_TIME = '2027-01-08T00:00:00.000Z';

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

test('a delivery exception is notified in preference to newer messages', () => {
  const messages = ['delivery_exception', ...Array(9).fill('matched')].map((type, seq) => ({
    seq,
    type,
    orderId: `order-${seq}`,
    muted: false,
    readAt: null,
  }));

  const { selectedMessages } = selectMessagesToNotify(messages);

  expect(selectedMessages.map(({ seq }) => seq)).toEqual([0, 6, 7, 8, 9]);
});

test("two accounts' messages with the same seq and no order have different notification ids", () => {
  const message = { seq: 1, type: 'bank_transfer_rejected', orderId: null };

  expect(getNotificationId({ ...message, id: 'a' })).not.toBe(
    getNotificationId({ ...message, id: 'b' }),
  );
});
