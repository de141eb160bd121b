import fc from 'fast-check';
import map from 'lodash/map';
import { describe, expect, test } from 'vitest';

import {
  addMs,
  CITIES,
  DAY,
  DEFAULT_CONFIG,
  estimateStraightLineLeg,
  extendDeparture,
  findFirstDeparture,
  findWindowProblem,
  formatChinaDate,
  formatChinaTime,
  getLaneSchedule,
  HOUR,
  LINE_SERVICE_TYPES,
  listBookableDepartures,
  listDepartures,
  listPickupSlots,
  MINUTE,
  sumLegs,
} from '../../src';

const [BEIJING, SHANGHAI, HANGZHOU, CHENGDU, LHASA] = [
  '110100',
  '310100',
  '330100',
  '510100',
  '540100',
];
const LANE = { serviceType: 'consolidated', from: SHANGHAI, to: BEIJING };

/** `time` is `MM-DD HH:mm` of 2027 in China. 01-12 is a Tuesday. */
const parseTime = (time) => new Date(`2027-${time}+08:00`).toISOString();
const formatTime = (instant) => formatChinaTime(instant).slice(5, 16);
const formatTimes = (departure) => Object.values(departure).map(formatTime);

function buildConfig(laneOverride = {}, closedDates = DEFAULT_CONFIG.timetable.closedDates) {
  const lanes = [{ ...LANE, ...laneOverride }];
  return { ...DEFAULT_CONFIG, timetable: { ...DEFAULT_CONFIG.timetable, lanes, closedDates } };
}

const getNextDeparture = (time, config = DEFAULT_CONFIG, lane = LANE) =>
  listDepartures(config, lane, parseTime(time))[0];

test.each([
  ['before the cut-off', '01-12 15:59', ['01-12 16:00', '01-12 20:00', '01-14 08:00']],
  ['after the cut-off', '01-12 16:01', ['01-13 16:00', '01-13 20:00', '01-15 08:00']],
  ['after midnight in China', '01-13 00:10', ['01-13 16:00', '01-13 20:00', '01-15 08:00']],
  ['on Saturday evening', '01-16 18:00', ['01-18 16:00', '01-18 20:00', '01-20 08:00']],
  [
    'before the last cut-off ahead of Spring Festival',
    '02-04 10:00',
    ['02-04 16:00', '02-04 20:00', '02-06 08:00'],
  ],
  [
    'after the last cut-off ahead of Spring Festival',
    '02-04 17:00',
    ['02-13 16:00', '02-13 20:00', '02-15 08:00'],
  ],
])('the next default departure from Shanghai to Beijing %s', (_, time, expected) => {
  expect(formatTimes(getNextDeparture(time))).toEqual(expected);
});

test.each([
  ['Hangzhou', HANGZHOU, ['01-11 16:00', '01-11 20:00', '01-12 08:00']],
  ['Chengdu', CHENGDU, ['01-12 16:00', '01-12 20:00', '01-15 08:00']],
])('the distance to %s selects the days and the transit time', (_, to, expected) => {
  const departure = getNextDeparture('01-11 09:00', DEFAULT_CONFIG, { ...LANE, to });

  expect(formatTimes(departure)).toEqual(expected);
});

describe('a lane that departs on Monday at 01:30 with a cut-off at 22:00', () => {
  const override = { weekdays: [1], cutoffTime: '22:00', departureTime: '01:30' };

  test('has its cut-off on Sunday', () => {
    expect(formatTimes(getNextDeparture('01-17 21:00', buildConfig(override)))).toEqual([
      '01-17 22:00',
      '01-18 01:30',
      '01-19 13:30',
    ]);
  });

  test('offers the next week between the cut-off and the departure', () => {
    expect(getNextDeparture('01-18 00:30', buildConfig(override)).departsAt).toBe(
      parseTime('01-25 01:30'),
    );
  });

  test.each(['2027-01-17', '2027-01-18'])('skips a week if %s is closed', (date) => {
    const config = buildConfig(override, [{ fromDate: date, toDate: date }]);

    expect(getNextDeparture('01-16 09:00', config).departsAt).toBe(parseTime('01-25 01:30'));
  });

  test.each([
    ['opposite direction', { ...LANE, from: BEIJING, to: SHANGHAI }],
    ['other line', { ...LANE, serviceType: 'market' }],
  ])('leaves the %s unchanged', (_, lane) => {
    expect(getLaneSchedule(buildConfig(override).timetable, lane)).toEqual(
      getLaneSchedule(DEFAULT_CONFIG.timetable, lane),
    );
  });
});

test.each([
  ['without weekdays', buildConfig({ weekdays: [] }), LANE],
  ['outside the coverage', DEFAULT_CONFIG, { ...LANE, from: LHASA }],
  ['without a market', DEFAULT_CONFIG, { ...LANE, serviceType: 'market', to: LHASA }],
])('a lane %s has no departure', (_, config, lane) => {
  expect(listDepartures(config, lane, parseTime('01-12 09:00'))).toEqual([]);
});

test.each([
  ['01-12 16:00', '01-12 20:00'],
  ['01-12 16:01', '01-13 20:00'],
])('a window that ends at %s first fits the departure at %s', (windowEnd, departsAt) => {
  const window = { windowStart: parseTime('01-12 09:00'), windowEnd: parseTime(windowEnd) };

  expect(findFirstDeparture(DEFAULT_CONFIG.timetable, LANE, window).departsAt).toBe(
    parseTime(departsAt),
  );
});

test.each([
  ['09:38', ['10:00 12:00', '12:00 15:00', '15:00 16:00']],
  ['14:00', ['15:00 16:00']],
  ['15:30', ['15:45 16:00']],
])('the pickup slots before a 16:00 cut-off at %s', (time, expected) => {
  const slots = listPickupSlots(getNextDeparture('01-12 09:00'), parseTime(`01-12 ${time}`));

  expect(slots.map((slot) => formatTimes(slot).join(' ').replaceAll('01-12 ', ''))).toEqual(
    expected,
  );
});

test.each([
  ['a farther city arrive later', CHENGDU, '01-15 08:00'],
  ['a nearer city arrive no earlier', HANGZHOU, '01-14 08:00'],
])('goods on board that are redirected to %s', (_, to, arrivesAt) => {
  const departure = getNextDeparture('01-12 09:00');

  expect(extendDeparture(DEFAULT_CONFIG.timetable, { ...LANE, to }, departure)).toEqual({
    ...departure,
    arrivesAt: parseTime(arrivesAt),
  });
});

test.each(LINE_SERVICE_TYPES)(
  'no default %s transit time is faster than a truck',
  (serviceType) => {
    const tooFastLanes = CITIES.flatMap((origin, index) =>
      CITIES.slice(index).flatMap((destination) => {
        const lane = { serviceType, from: origin.code, to: destination.code };
        const { durationSec } = sumLegs([
          estimateStraightLineLeg(origin.center, destination.center),
        ]);
        return getLaneSchedule(DEFAULT_CONFIG.timetable, lane).transitHours * 3600 < durationSec
          ? [lane]
          : [];
      }),
    );

    expect(tooFastLanes).toEqual([]);
  },
);

describe('for any schedule', () => {
  const addMinutes = (minutes) => addMs(parseTime('01-01 00:00'), minutes * MINUTE);
  const clockTime = fc
    .integer({ min: 0, max: 1439 })
    .map((minutes) => formatTime(addMinutes(minutes)).slice(6));
  const anyTime = fc.integer({ min: 0, max: 20 * 1440 }).map(addMinutes);
  const schedule = fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    cutoffTime: clockTime,
    departureTime: clockTime,
    transitHours: fc.integer({ min: 1, max: 200 }),
  });
  const closedDates = fc.array(
    fc.tuple(anyTime, anyTime).map((times) => {
      const [fromDate, toDate] = times.map(formatChinaDate).sort();
      return { fromDate, toDate };
    }),
    { maxLength: 2 },
  );

  test('the departures are those of the open days, in order and without a gap', () => {
    fc.assert(
      fc.property(schedule, closedDates, anyTime, (override, closures, now) => {
        const isOpen = (date) =>
          closures.every(({ fromDate, toDate }) => date < fromDate || date > toDate);
        const expected = [];
        for (let day = 0; expected.length < 5; day += 1) {
          // 1 January 2027 is a Friday.
          if (!override.weekdays.includes(((day + 4) % 7) + 1)) continue;

          const departsAt = addMs(parseTime(`01-01 ${override.departureTime}`), day * DAY);
          const cutoffAt = [day, day - 1]
            .map((cutoffDay) => addMs(parseTime(`01-01 ${override.cutoffTime}`), cutoffDay * DAY))
            .find((candidate) => candidate <= departsAt);
          if (cutoffAt >= now && [cutoffAt, departsAt].map(formatChinaDate).every(isOpen)) {
            expected.push({
              cutoffAt,
              departsAt,
              arrivesAt: addMs(departsAt, override.transitHours * HOUR),
            });
          }
        }

        expect(listDepartures(buildConfig(override, closures), LANE, now).slice(0, 5)).toEqual(
          expected,
        );
      }),
    );
  });

  test('a bookable departure has slots, each of which is valid and selects that departure', () => {
    fc.assert(
      fc.property(schedule, closedDates, anyTime, (override, closures, now) => {
        const config = buildConfig(override, closures);

        for (const departure of listBookableDepartures(config, LANE, now).slice(0, 2)) {
          const slots = listPickupSlots(departure, now);

          expect(map(slots, 'windowEnd')).toContain(departure.cutoffAt);
          for (const slot of slots) {
            expect(findWindowProblem(slot, now)).toBeNull();
            expect(findFirstDeparture(config.timetable, LANE, slot)).toEqual(departure);
          }
        }
      }),
    );
  });
});
