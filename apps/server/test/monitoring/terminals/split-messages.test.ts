import fc from 'fast-check';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import {
  isValidPart,
  MAX_PARTS,
  MAX_SPLIT_MESSAGES_PER_SENDER,
  SplitMessageBuffer,
} from '../../../src/modules/monitoring/terminals/protocol/split-messages';

const SENDER = {};

function buildPart(index, { total = 2, firstSerial = 0 } = {}) {
  const serial = (firstSerial + index - 1) % 0x1_0000;
  return { messageId: 0x0704, serial, part: { total, index }, body: Buffer.of(index) };
}

test('parts join in any order, also across the wrap of the serial', () => {
  const indexesArbitrary = fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 5 });

  fc.assert(
    fc.property(
      indexesArbitrary,
      fc.integer({ min: 0xfff8, max: 0xffff }),
      (indexes, firstSerial) => {
        const buffer = new SplitMessageBuffer();

        const bodies = indexes.map(
          (index) => buffer.addPart(SENDER, buildPart(index, { total: 5, firstSerial })).body,
        );

        expect(bodies).toEqual([...Array(4), Buffer.of(1, 2, 3, 4, 5)]);
      },
    ),
  );
});

test('an empty part joins', () => {
  const buffer = new SplitMessageBuffer();
  buffer.addPart(SENDER, buildPart(1));

  expect(buffer.addPart(SENDER, { ...buildPart(2), body: Buffer.of() }).body).toEqual(Buffer.of(1));
});

test.for([
  ['another sender', {}, buildPart(1)],
  ['another message', SENDER, buildPart(1, { firstSerial: 10 })],
])('a part of %s does not complete a message', ([, sender, part]) => {
  const buffer = new SplitMessageBuffer();
  buffer.addPart(sender, part);

  expect(buffer.addPart(SENDER, buildPart(2))).toEqual({ missingIndexes: [1] });
});

test.for([
  [MAX_SPLIT_MESSAGES_PER_SENDER, []],
  [MAX_SPLIT_MESSAGES_PER_SENDER + 1, [1]],
])(
  'after a sender starts %i messages, the first misses the parts %j',
  ([count, missingIndexes]) => {
    const buffer = new SplitMessageBuffer();
    for (const index of range(count))
      buffer.addPart(SENDER, buildPart(1, { firstSerial: index * 2 }));

    expect(buffer.addPart(SENDER, buildPart(2))).toMatchObject({ missingIndexes });
  },
);

test("the oldest sender's parts are evicted past 32 MiB", () => {
  const buffer = new SplitMessageBuffer();
  for (const sender of [SENDER, ...range(33_000).map(() => ({}))])
    buffer.addPart(sender, buildPart(1));

  expect(buffer.addPart(SENDER, buildPart(2))).toEqual({ missingIndexes: [1] });
});

test.for([
  [0, 2],
  [3, 2],
  [1, 0],
  [1, MAX_PARTS + 1],
])('part %i of %i is invalid', ([index, total]) => {
  expect(isValidPart(buildPart(index, { total }))).toBe(false);
});
