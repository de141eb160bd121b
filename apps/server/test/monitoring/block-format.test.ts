import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  decodeRows,
  encodeBlock,
  unzipBlock,
} from '../../src/modules/monitoring/series/block-format';

const decodeBlock = async (data) => decodeRows(await unzipBlock(data));

/** JSON, in which every value arrives and leaves, prints −0 as 0. */
const anyNumber = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const decimal = fc
  .tuple(fc.integer(), fc.nat(9))
  .map(([digits, exponent]) => digits / 10 ** exponent);

const defineRows = (number) =>
  fc.array(
    fc.record(
      {
        timeMs: fc.integer({ min: 0, max: 4e12 }),
        receivedAtMs: fc.integer({ min: 0, max: 4e12 }),
        celsius: number,
        lat: number,
        lng: number,
        temperatures: fc.dictionary(fc.constantFrom('T1', '前', '7', 'toString'), number, {
          minKeys: 1,
        }),
      },
      { requiredKeys: ['timeMs'] },
    ),
  );

test.for([
  ['decimals', decimal],
  ['doubles', anyNumber],
  ['large integers', fc.maxSafeInteger()],
])('a block of %s decodes to exactly its rows', ([, number]) =>
  fc.assert(
    fc.asyncProperty(defineRows(number), async (rows) => {
      expect(await decodeBlock(await encodeBlock(rows))).toEqual(rows);
    }),
  ),
);

test('a block in the documented format decodes', async () => {
  const data = gzipSync(
    [
      '["timeMs","receivedAtMs","lat","lng","probe T1","probe T2"]',
      '{"scale":1,"deltas":[1000,10000]}',
      '{"scale":1,"deltas":[1040,9997]}',
      '{"scale":1000000,"deltas":[31230416],"rowIndexes":{"scale":1,"deltas":[0]}}',
      '{"scale":1000000,"deltas":[121473701],"rowIndexes":{"scale":1,"deltas":[0]}}',
      '{"scale":10,"deltas":[-205,1]}',
      '{"values":[0.3333333333333333],"rowIndexes":{"scale":1,"deltas":[1]}}',
    ].join('\n'),
  );

  expect(await decodeBlock(data)).toEqual([
    {
      timeMs: 1000,
      receivedAtMs: 1040,
      lat: 31.230416,
      lng: 121.473701,
      temperatures: { T1: -20.5 },
    },
    { timeMs: 11000, receivedAtMs: 11037, temperatures: { T1: -20.4, T2: 1 / 3 } },
  ]);
});
