import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMs, DAY, getElapsedMs, getNextReminderTime, getPauseTime, HOUR } from '../../src';

const START_TIME = '2027-01-08T02:00:00.000Z';

const unpaidOrders = fc.array(
  fc.nat(240).map((hours) => ({ chargedAt: addMs(START_TIME, hours * HOUR), hasOpenClaim: false })),
  { minLength: 1, maxLength: 30 },
);
const dayCounts = fc.integer({ min: 1, max: 10 });
const reminderDayLists = fc.uniqueArray(dayCounts, { maxLength: 4 });

/** When the reminders go out if nothing is paid. */
function listReminderTimes(orders, terms) {
  const times = [];
  let sentAt = getNextReminderTime(orders, terms, undefined);
  while (sentAt) {
    times.push(sentAt);
    const isPauseAnnounced = terms.pauseAfterDays !== null && getPauseTime(orders, terms) <= sentAt;
    sentAt = getNextReminderTime(orders, terms, { sentAt, isPauseAnnounced });
  }
  return times;
}

test('reminders are at least a day apart', () => {
  fc.assert(
    fc.property(unpaidOrders, reminderDayLists, (orders, reminderDays) => {
      const times = listReminderTimes(orders, { reminderDays, pauseAfterDays: null });

      const gapsMs = times.slice(1).map((time, index) => getElapsedMs(times[index], time));
      expect(gapsMs.filter((gapMs) => gapMs < DAY)).toEqual([]);
    }),
  );
});

test("a reminder follows each of an order's deadlines within a day", () => {
  fc.assert(
    fc.property(unpaidOrders, reminderDayLists, (orders, reminderDays) => {
      const times = listReminderTimes(orders, { reminderDays, pauseAfterDays: null });

      const missedDeadlines = orders
        .flatMap(({ chargedAt }) => reminderDays.map((days) => addMs(chargedAt, days * DAY)))
        .filter(
          (deadline) => !times.some((time) => deadline <= time && time < addMs(deadline, DAY)),
        );
      expect(missedDeadlines).toEqual([]);
    }),
  );
});

test('a pause is announced when it starts', () => {
  fc.assert(
    fc.property(
      unpaidOrders,
      reminderDayLists,
      dayCounts,
      (orders, reminderDays, pauseAfterDays) => {
        const terms = { reminderDays, pauseAfterDays };

        expect(listReminderTimes(orders, terms)).toContain(getPauseTime(orders, terms));
      },
    ),
  );
});
