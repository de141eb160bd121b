import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, test } from 'vitest';

import {
  addMs,
  addRestTime,
  addRestTimeToLegs,
  estimateStraightLineLeg,
  findArrivalAdvice,
  findStopForecast,
  forecastArrivals,
  getCenterPlace,
  HOUR,
  sumLegs,
} from '../../src';

const addHours = (hours) => addMs('2027-01-08T02:00:00.000Z', hours * HOUR);
const getTravelMinutes = (distanceKm, carHours) =>
  sumLegs([{ distanceKm, durationSec: carHours * 3600 }]).durationSec / 60;

describe("a truck's travel time", () => {
  test('is at 75 km/h where a car is faster', () => {
    expect(getTravelMinutes(150, 1.25)).toBe(120);
  });

  test("is the car's on a slower road", () => {
    expect(getTravelMinutes(150, 3)).toBe(180);
  });

  test.for([
    [300, 240],
    [305, 244 + 20],
    [750, 600 + 40],
  ])('over %i km is %i minutes, with rests', ([distanceKm, minutes]) => {
    expect(getTravelMinutes(distanceKm, 1)).toBe(minutes);
  });

  test.for([
    [
      'a straight line',
      estimateStraightLineLeg(getCenterPlace('110100'), getCenterPlace('310100')),
    ],
    ["a car's route", { distanceKm: 1213, durationSec: 12.5 * 3600 }],
  ])('from Beijing to Shanghai is 17 to 26 hours by %s', ([, leg]) => {
    const hours = sumLegs([leg]).durationSec / 3600;

    expect(hours).toBeGreaterThanOrEqual(17);
    expect(hours).toBeLessThanOrEqual(26);
  });

  test('does not depend on how the route is divided into legs', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(100_000), { maxLength: 6 }), (legsSec) => {
        expect(sum(addRestTimeToLegs(legsSec))).toBe(addRestTime(sum(legsSec)));
      }),
    );
  });
});

describe('a forecast', () => {
  const trip = {
    status: 'matched',
    pickedUpAt: null,
    windowStart: addHours(1),
    windowEnd: addHours(4),
    legDurationsSec: [7200, 3600],
    stops: [{ arrivedAt: null }, { arrivedAt: null }],
  };
  const stop = { seq: 1, arrivedAt: null };

  test('adds the legs and the handling to both ends of the window', () => {
    expect(forecastArrivals(trip)).toEqual([
      { from: addHours(3.5), to: addHours(6.5) },
      { from: addHours(5), to: addHours(8) },
    ]);
  });

  test("on a line is the departure's arrival", () => {
    expect(forecastArrivals({ ...trip, departure: { arrivesAt: addHours(40) } })).toEqual([
      { from: addHours(40), to: addHours(40) },
    ]);
  });

  test('narrows as the window passes', () => {
    expect(findStopForecast(trip, stop, addHours(3))).toEqual({
      from: addHours(5.5),
      to: addHours(6.5),
    });
  });

  test('counts from a late pickup', () => {
    expect(findStopForecast({ ...trip, pickedUpAt: addHours(9) }, stop, addHours(10))).toEqual({
      from: addHours(11),
      to: addHours(11),
    });
  });

  test.for([
    ['withheld while the first stop is overdue', null, null],
    ['withheld after a late arrival at the first stop', addHours(7.25), null],
    ['kept after a punctual arrival at the first stop', addHours(6.75), addHours(8)],
  ])('for the second stop is %s', ([, arrivedAt, expectedAt]) => {
    const secondStop = { seq: 2, arrivedAt: null };
    const loadedTrip = { ...trip, pickedUpAt: addHours(4.5), stops: [{ arrivedAt }, secondStop] };

    expect(findStopForecast(loadedTrip, secondStop, addHours(7.5))?.to ?? null).toBe(expectedAt);
  });

  test.for([
    ['the window has passed without a pickup', {}],
    ['its time has passed', { pickedUpAt: addHours(2) }],
    ['the trip has ended', { pickedUpAt: addHours(4), status: 'unloaded' }],
  ])('is withheld once %s', ([, changes]) => {
    expect(findStopForecast({ ...trip, ...changes }, stop, addHours(5))).toBeNull();
  });
});

describe('the advice for a latest arrival', () => {
  // With Pickup now, it would arrive at hour 2.75.
  const plan = { windowStart: addHours(10), windowEnd: addHours(13), legDurationsSec: [7200] };
  const findAdvice = (hours, changes) =>
    findArrivalAdvice({ ...plan, ...changes }, addHours(hours), addHours(0));

  test('is absent if the whole window meets it', () => {
    expect(findAdvice(15.5)).toBeNull();
  });

  test.for([
    [12.5, { remedy: 'earlyLoading', latestLoadingAt: addHours(10) }],
    [
      12,
      {
        remedy: 'earlierPickup',
        latestLoadingAt: addHours(9.5),
        earliestArrivalAt: addHours(12.5),
      },
    ],
    [2, { remedy: 'laterArrival', earliestArrivalAt: addHours(2.75) }],
  ])('at hour %d is %o', ([hours, advice]) => {
    expect(findAdvice(hours)).toMatchObject(advice);
  });

  test("is a faster service if a line's departure is too slow", () => {
    expect(findAdvice(20, { departure: { arrivesAt: addHours(40) } }).remedy).toBe('fasterService');
  });
});
