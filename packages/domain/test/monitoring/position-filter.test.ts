import { expect, test } from 'vitest';

import { addMs, findLatestPlausiblePosition, MINUTE } from '../../src';

const SHANGHAI = { lat: 31.23, lng: 121.47 };
const HANGZHOU = { lat: 30.27, lng: 120.19 };
const TRIP = { pickup: SHANGHAI, pickedUpAt: '2027-01-08T02:00:00.000Z' };

/** One position a minute from pickup. Returns the index of the one that is shown. */
function findShownIndex(points, trip = TRIP) {
  const positions = points.map((point, index) => ({
    ...point,
    at: addMs(TRIP.pickedUpAt, index * MINUTE),
  }));
  return positions.indexOf(findLatestPlausiblePosition(positions.toReversed(), trip));
}

test('a jump is not shown', () => {
  expect(findShownIndex([SHANGHAI, HANGZHOU])).toBe(0);
});

test('the position after a jump is shown', () => {
  expect(findShownIndex([SHANGHAI, HANGZHOU, SHANGHAI])).toBe(2);
});

test('four positions at the same wrong place are not shown', () => {
  expect(findShownIndex([SHANGHAI, ...Array(4).fill(HANGZHOU)])).toBe(0);
});

test('a position near the pickup replaces a wrong first one', () => {
  expect(findShownIndex([HANGZHOU, SHANGHAI])).toBe(1);
});

test('before pickup, five consistent positions replace a wrong first one', () => {
  expect(
    findShownIndex([HANGZHOU, ...Array(5).fill(SHANGHAI)], { ...TRIP, pickedUpAt: null }),
  ).toBe(5);
});
