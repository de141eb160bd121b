import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeBlock, encodeBlock } from '../../src/modules/monitoring/series/block-format';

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

test('a stored block still decodes', async () => {
  const data = Buffer.from(
    'H4sIAAAAAAAAA62QwQqCQBCG32XOW8y4luitYwdv3sTDplMIq4ZrFsi+e2xQqCQINYdhGH6+j5kBurJiExuIBjC50gwRCShYd8pAlBIiCtcwswLOJevCrQeoVcUQQcs5lz0Xhy42IKBt7se64Acv8VCQA/VK3xYzhD6KMAyDzFrxMWnVrRJ8x+OrRjlJnkSf9lNHffmngzzyAxkgZdZmAq5tc+LJ9xL66Wdj18bDncuNrkm8NfQZ+z2luJWzclfYJ7BjXh4xAgAA',
    'base64',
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
