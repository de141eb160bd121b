import { expect, test } from 'vitest';

import { addMs, isRevisedByUnloading, MINUTE } from '../../src';

const since = '2027-01-09T00:00:00.000Z';

test.each([
  ['excursion', -5, true],
  ['excursion', 9, true],
  ['excursion', 11, false],
  ['worsening', -1, true],
  ['worsening', 0, false],
  ['offline_out_of_band', 1, true],
  ['offline_out_of_band', 30, false],
  ['silence', 59, true],
  ['silence', 60, false],
  ['suspect_probe', 119, true],
  ['suspect_probe', 120, false],
  ['unknown_kind', -5, false],
])('%s with the unloading %i minutes after its start is revised: %s', (kind, minutes, expected) => {
  expect(isRevisedByUnloading({ kind, since }, addMs(since, minutes * MINUTE))).toBe(expected);
});
