import { buildBatchMessage } from '@coldchain/dev-server';
import { toInstant } from '@coldchain/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  parseAuthCode,
  parseRegistration,
} from '../../../src/modules/monitoring/terminals/protocol/identification';
import { parseLocations } from '../../../src/modules/monitoring/terminals/protocol/locations';
import { buildResendRequest } from '../../../src/modules/monitoring/terminals/protocol/messages';
import { parseHex } from '../../support/terminals';

/** 31.25, 121.5 at 10:20:30 on 8 January 2027. */
const buildLocationHex = (status = '00000002') =>
  `00000000 ${status} 01dcd650 073df160 0010 0258 005a 270108102030`;
const LOCATION = buildLocationHex();
/** 沪D12345 in GBK. */
const PLATE = 'bba6 443132333435';

const toHex = (text) => Buffer.from(text).toString('hex');
const parseMessage = (messageId, hex) => parseLocations({ messageId, body: parseHex(hex) });

test('a location has its time in China Standard Time and its position in WGS-84', () => {
  expect(parseMessage(0x0200, LOCATION)).toEqual([
    {
      at: '2027-01-08T10:20:30+08:00',
      hasFix: true,
      position: { lat: 31.25, lng: 121.5, datum: 'wgs84' },
      temperatures: [],
    },
  ]);
});

test.for([
  ['00000000', { hasFix: false }],
  ['00000006', { position: { lat: -31.25, lng: 121.5 } }],
  ['0000000a', { position: { lat: 31.25, lng: -121.5 } }],
  ['00000022', { position: { datum: 'gcj02' } }],
])('the status %s means %j', ([status, expected]) => {
  expect(parseMessage(0x0200, buildLocationHex(status))).toMatchObject([expected]);
});

test.for([
  ['0x51 in tenths', '51 04 0029 0000', [4.1, 0]],
  ['0x51 in sign and magnitude', '51 02 80b9', [-18.5]],
  ["0x51 in two's complement", '51 02 ff47', [-18.5]],
  ['0x51 with a negative zero', '51 02 8000', [0]],
  ['0x51 with an absent and an unplugged probe', '51 06 ffff 04f6 0032', [null, null, 5]],
  ['0x51 with an odd length', '51 03 002900', []],
  ['a repeated 0x51', '51 02 0029 51 02 0032', [4.1]],
  ['0x51 that overruns the body', '51 04 0029', []],
  ['0x51 before a truncated extra', '51 02 0029 eb 20 00', [4.1]],
  ['0x51 after an empty extra', 'f3 00 51 02 0029', [4.1]],
  ['0x51 after 0x06', '06 02 0004 51 02 0029', [4.1]],
  ['0x06 in sign and magnitude', '06 02 8012', [-18]],
  ["0x06 in two's complement", '06 02 ffee', [-18]],
  ['0x06 with no probe', '06 02 ffff', [null]],
  ['0x06 as a battery level', '06 01 50', []],
  ["a vendor's extra that contains the bytes of 0x51", 'eb 04 51020029', []],
])('the temperatures of %s', ([, extras, temperatures]) => {
  expect(parseMessage(0x0200, LOCATION + extras)[0].temperatures).toEqual(temperatures);
});

test('the reply to a location query has a location after the serial', () => {
  expect(parseMessage(0x0201, `0009 ${LOCATION}`)).toEqual(parseMessage(0x0200, LOCATION));
});

test.for([
  ['a wrong count', `0001 01 001c ${LOCATION} 001c ${LOCATION}`, 2],
  ['an item that is too short', `0002 01 0002 0000 001c ${LOCATION}`, 1],
  ['a last length that overruns the body', `0002 01 001c ${LOCATION} 0040 ${LOCATION}`, 2],
  ['a truncated last item', `0002 01 001c ${LOCATION} 001c 0000`, 1],
])('a batch with %s keeps the items that parse', ([, hex, count]) => {
  expect(parseMessage(0x0704, hex)).toEqual(Array(count).fill(parseMessage(0x0200, LOCATION)[0]));
});

test.for([
  ['2011', undefined, `${toHex('MAKERCC-1    DEVICE1')} 02 ${PLATE}`, '沪D12345'],
  [
    '2011 with a VIN',
    undefined,
    toHex('MAKERCC-1    DEVICE1\0LTEST000000000001'),
    'LTEST000000000001',
  ],
  ['2013', undefined, `${toHex(`MAKER${'CC-1'.padEnd(20, '\0')}DEVICE1`)} 02 ${PLATE}`, '沪D12345'],
  [
    '2019',
    1,
    `${toHex('MAKER'.padEnd(11, '\0') + 'CC-1'.padStart(30, '\0') + 'DEVICE1'.padEnd(30, '\0'))} 02 ${PLATE}`,
    '沪D12345',
  ],
])('a registration of %s is parsed', ([, protocolVersion, hex, plate]) => {
  expect(parseRegistration({ protocolVersion, body: parseHex(`001f 0073 ${hex}`) })).toEqual({
    maker: 'MAKER',
    model: 'CC-1',
    deviceIdHex: expect.stringMatching(`^${toHex('DEVICE1')}0*$`),
    plate,
  });
});

test.for([
  ['before 2019', undefined, toHex('code')],
  ['with a terminating NUL', undefined, toHex('code\0')],
  ['of 2019', 1, `04 ${toHex(`code${'1'.repeat(35)}`)}`],
  ['with the old body under the 2019 header', 1, toHex('code')],
])('the code of an authentication %s is parsed', ([, protocolVersion, hex]) => {
  expect(parseAuthCode({ protocolVersion, body: parseHex(hex) })).toBe('code');
});

test.for([
  ['one byte before 2019', undefined, '0102 02 0001 0003'],
  ['two bytes since 2019', 1, '0102 0002 0001 0003'],
])('the count of a resend request has %s', ([, protocolVersion, hex]) => {
  expect(buildResendRequest({ protocolVersion }, 0x0102, [1, 3]).body).toEqual(parseHex(hex));
});

test('any batch parses to the samples that it was built from', () => {
  const sampleArbitrary = fc.record({
    at: fc.integer({ min: 1e9, max: 2e9 }).map((seconds) => toInstant(seconds * 1000)),
    position: fc.record({
      lat: fc.nat(90e6).map((microdegrees) => microdegrees / 1e6),
      lng: fc.nat(180e6).map((microdegrees) => microdegrees / 1e6),
      datum: fc.constantFrom('wgs84', 'gcj02'),
    }),
    temperatures: fc.array(
      fc.option(fc.integer({ min: -999, max: 999 }).map((tenths) => tenths / 10)),
    ),
  });

  fc.assert(
    fc.property(fc.array(sampleArbitrary), (samples) => {
      const locations = parseLocations(buildBatchMessage(samples));

      expect(
        locations.map((location) => ({ ...location, at: toInstant(Date.parse(location.at)) })),
      ).toMatchObject(samples);
    }),
  );
});

const bodyArbitrary = fc
  .array(fc.oneof(fc.nat(0xff), fc.constantFrom(0, 2, 0x06, 0x1c, 0x51)), {
    maxLength: 150,
    size: 'max',
  })
  .map((bytes) => Buffer.from(bytes));

test('any body yields at most the locations that fit in it', () => {
  fc.assert(
    fc.property(fc.constantFrom(0x0200, 0x0201, 0x0704), bodyArbitrary, (messageId, body) => {
      expect(parseLocations({ messageId, body }).length).toBeLessThanOrEqual(body.length / 28);
    }),
    { numRuns: 3000 },
  );
});

test('any body yields identification text without control characters', () => {
  fc.assert(
    fc.property(fc.constantFrom(undefined, 1), bodyArbitrary, (protocolVersion, body) => {
      const frame = { protocolVersion, body };
      const texts = [parseAuthCode(frame), ...Object.values(parseRegistration(frame) ?? {})];

      expect(texts.join()).toMatch(/^[^\p{Cc}\p{Cs}]*$/u);
    }),
    { numRuns: 3000 },
  );
});
