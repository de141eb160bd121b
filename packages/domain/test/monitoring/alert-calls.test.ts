import fc from 'fast-check';
import map from 'lodash/map';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import { addMs, MINUTE, planAlertCall } from '../../src';

const START = '2027-01-08T02:00:00.000Z';
const DAY_MINUTES = 24 * 60;

const getTime = (minute) => addMs(START, minute * MINUTE);

/** Plays a day in which nothing is acknowledged. `texts` are `[minute, orderId]`. */
function simulateCalls(texts, statuses) {
  const allAlerts = texts.map(([minute, orderId], index) => ({
    id: `alert-${index}`,
    orderId,
    orderNumber: orderId,
    textedAt: getTime(minute),
  }));
  const calls = [];

  for (const minute of range(0, DAY_MINUTES, 5)) {
    const now = getTime(minute);
    const alerts = allAlerts.filter(({ textedAt }) => textedAt <= now);
    const plan = planAlertCall({ alerts, calls });
    const status = statuses[calls.length % statuses.length];
    if (plan && plan.callAt <= now) calls.push({ ...plan, status, sentAt: now, minute });
  }
  return calls;
}

test.for([
  ['answered', [10]],
  ['accepted', [10]],
  ['unanswered', [10, 15, 30]],
  ['sending', [10, 15, 30]],
  ['failed', [10, 15, 30, 70, 130, 250, 490]],
])('if every call is %s, they are placed at minutes %j', ([status, minutes]) => {
  expect(map(simulateCalls([[0, 'A']], [status]), 'minute')).toEqual(minutes);
});

test('a call covers an alert whose own call is not yet due', () => {
  const calls = simulateCalls(
    [
      [0, 'A'],
      [5, 'B'],
    ],
    ['answered'],
  );

  expect(calls).toMatchObject([{ minute: 10, params: { orderNumber: 'A', alertCount: '2' } }]);
});

test("an order that alerts all day does not delay the call about another's first alert", () => {
  const repeats = range(0, DAY_MINUTES, 15).map((minute) => [minute, 'A']);

  const calls = simulateCalls([...repeats, [1200, 'B']], ['unanswered']);

  expect(calls.find(({ orderIds }) => orderIds.includes('B'))).toMatchObject({
    minute: 1210,
    params: { orderNumber: 'B' },
  });
});

test("calls of any outcome stay within the provider's limits", () => {
  const text = fc.tuple(fc.nat(DAY_MINUTES), fc.nat(60).map(String));
  const status = fc.constantFrom('sending', 'accepted', 'answered', 'unanswered', 'failed');

  fc.assert(
    fc.property(
      fc.array(text, { minLength: 60, maxLength: 100 }),
      fc.array(status, { minLength: 1 }),
      (texts, statuses) => {
        const minutes = map(simulateCalls(texts, statuses), 'minute');
        const hourlyCounts = minutes.map(
          (from) => minutes.filter((minute) => minute >= from && minute < from + 60).length,
        );

        expect(minutes.length).toBeLessThanOrEqual(20);
        expect(Math.max(...hourlyCounts)).toBeLessThanOrEqual(5);
      },
    ),
    { numRuns: 20 },
  );
});
