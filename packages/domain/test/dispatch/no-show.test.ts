import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMs, findWindowProblem, MINUTE, suggestEarliestWindow } from '../../src';

const NOW = '2027-01-08T02:00:00.000Z';

test.for([
  ['02:00:00', '02:15:00', '05:15:00'],
  ['02:00:01', '02:30:00', '05:30:00'],
])('at %s, the earliest window is from %s to %s', ([now, start, end]) => {
  expect(suggestEarliestWindow(`2027-01-08T${now}.000Z`)).toEqual({
    windowStart: `2027-01-08T${start}.000Z`,
    windowEnd: `2027-01-08T${end}.000Z`,
  });
});

test('the earliest window is still valid 14 minutes after it was suggested', () => {
  fc.assert(
    fc.property(fc.nat(), (offsetMs) => {
      const now = addMs(NOW, offsetMs);

      expect(findWindowProblem(suggestEarliestWindow(now), addMs(now, 14 * MINUTE))).toBeNull();
    }),
  );
});
