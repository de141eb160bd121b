import { buildBatchMessage } from '@coldchain/dev-server';
import { toInstant } from '@coldchain/domain';
import fc from 'fast-check';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import {
  parseLocations,
  parseSplitLocations,
} from '../../../src/modules/monitoring/terminals/protocol/locations';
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

        expect(bodies.at(-1)).toEqual(Buffer.of(1, 2, 3, 4, 5));
      },
    ),
  );
});

test('parts of any size yield each location of a batch once', () => {
  const batch = buildBatchMessage(
    range(10).map((index) => ({ at: toInstant(1.8e12), temperatures: [index] })),
  );

  fc.assert(
    fc.property(fc.integer({ min: 1, max: batch.body.length }), (partBytes) => {
      const locations = range(0, batch.body.length, partBytes).flatMap((skippedBytes) => {
        const body = batch.body.subarray(0, skippedBytes + partBytes);
        const isComplete = body.length === batch.body.length;
        return parseSplitLocations({ ...batch, body }, { skippedBytes, isComplete });
      });

      expect(locations).toEqual(parseLocations(batch));
    }),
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

  expect(buffer.addPart(SENDER, buildPart(2))).toMatchObject({ missingIndexes: [1] });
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

  expect(buffer.addPart(SENDER, buildPart(2))).toMatchObject({ missingIndexes: [1] });
});

test.for([
  [0, 2],
  [3, 2],
  [1, 0],
  [1, MAX_PARTS + 1],
])('part %i of %i is invalid', ([index, total]) => {
  expect(isValidPart(buildPart(index, { total }))).toBe(false);
});
