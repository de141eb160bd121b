import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import {
  FrameReader,
  MAX_BYTES_WITHOUT_FRAME,
} from '../../../src/modules/monitoring/terminals/protocol/frame-reader';
import { encodeFrame } from '../../../src/modules/monitoring/terminals/protocol/frames';
import { parseHex } from '../../support/terminals';

const HEARTBEAT = '7e 0002 0000 013912345678 0007 35 7e';
const HEARTBEAT_2019 = '7e 0002 4000 01 00000000013912345678 0007 74 7e';

function readFrames(chunks, reader = new FrameReader()) {
  const frames = [];
  for (const chunk of chunks) {
    reader.appendChunk(chunk);
    for (let frame = reader.readFrame(); frame; frame = reader.readFrame()) frames.push(frame);
  }
  return frames;
}

const readHex = (hex) => readFrames([parseHex(hex)]);

function splitBytes(bytes, cuts) {
  const offsets = [0, ...sortBy(cuts.map((cut) => cut % (bytes.length + 1)))];
  return offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
}

const wordArbitrary = fc.nat(0xffff);
const cutsArbitrary = fc.array(fc.nat(), { maxLength: 30 });
const buildBytesArbitrary = (constraints) =>
  fc
    .array(fc.oneof(fc.nat(0xff), fc.constantFrom(0, 1, 2, 0x7d, 0x7e)), constraints)
    .map((bytes) => Buffer.from(bytes));
const frameArbitrary = fc.constantFrom(6, 10).chain((idBytes) =>
  fc.record({
    messageId: wordArbitrary,
    protocolVersion: idBytes === 10 ? fc.nat(0xff) : fc.constant(undefined),
    terminalId: buildBytesArbitrary({ minLength: idBytes, maxLength: idBytes }).map((bytes) =>
      bytes.toString('hex'),
    ),
    serial: wordArbitrary,
    isEncrypted: fc.constant(false),
    part: fc.option(fc.record({ total: wordArbitrary, index: wordArbitrary }), { nil: undefined }),
    body: buildBytesArbitrary({ maxLength: 1023, size: 'medium' }),
  }),
);

test.for([
  ['the header of 2013', HEARTBEAT, { protocolVersion: undefined, terminalId: '013912345678' }],
  [
    'the header of 2019',
    HEARTBEAT_2019,
    { protocolVersion: 1, terminalId: '00000000013912345678' },
  ],
  ['escaped bytes', '7e 0002 0002 013912345678 0007 7d02 7d01 34 7e', { body: parseHex('7e7d') }],
  ['an escaped checksum', '7e 0002 0000 013912345678 004c 7d02 7e', { serial: 0x4c }],
  ['a part', '7e 0002 2000 013912345678 0007 0003 0002 14 7e', { part: { total: 3, index: 2 } }],
])('a frame with %s has this encoding', ([, hex, fields]) => {
  const frame = {
    messageId: 2,
    terminalId: '013912345678',
    serial: 7,
    body: parseHex(''),
    ...fields,
  };

  expect(readHex(hex)).toMatchObject([frame]);
  expect(encodeFrame(frame)).toEqual(parseHex(hex));
});

test.for([
  ['the version bit on the short header', '7e 0002 4000 013912345678 0007 75 7e'],
  ['an unescaped checksum of 7D', '7e 0002 0000 013912345678 004f 7d 7e'],
  ['a byte after the checksum', '7e 0002 0000 013912345678 0007 35 00 7e'],
  ['text before it', `28 41 42 29 ${HEARTBEAT}`],
  ['a truncated frame before it', `7e 0200 0020 0139 ${HEARTBEAT}`],
])('a frame with %s is read', ([, hex]) => {
  expect(readHex(hex)).toMatchObject([
    { messageId: 2, protocolVersion: undefined, terminalId: '013912345678', body: parseHex('') },
  ]);
});

test.for([
  ['a wrong checksum', '7e 0002 0000 013912345678 0007 36 7e'],
  ['a body shorter than its stated length', '7e 0002 0005 013912345678 0007 30 7e'],
  ['two bytes after the checksum', '7e 0002 0000 013912345678 0007 35 0000 7e'],
])('a frame with %s is skipped', ([, hex]) => {
  expect(readHex(hex + HEARTBEAT_2019)).toMatchObject([{ protocolVersion: 1 }]);
});

test('two frames can share a flag', () => {
  expect(readFrames([HEARTBEAT, HEARTBEAT.slice(2)].map(parseHex))).toHaveLength(2);
});

test('the encryption bits mark a frame as encrypted', () => {
  expect(readHex('7e 0002 0400 013912345678 0007 31 7e')).toMatchObject([{ isEncrypted: true }]);
});

test('a body of 1,023 escaped bytes is read after a corrupt frame of that size', () => {
  const body = Buffer.alloc(1023, 0x7e);
  const bytes = encodeFrame({ messageId: 2, terminalId: '013912345678', serial: 0, body });

  expect(readFrames([bytes.subarray(0, -4), bytes])).toMatchObject([{ body }]);
});

test('a body of 1,024 bytes cannot be encoded', () => {
  const frame = { messageId: 2, terminalId: '013912345678', serial: 0, body: Buffer.alloc(1024) };

  expect(() => encodeFrame(frame)).toThrow('body has 1024 bytes');
});

test.for([
  ['without a flag', '00'],
  ['of flags', '7e'],
  ['of invalid frames', '7e000102030405060708090a0b0c0d0e'],
])('a stream %s overflows the reader', ([, pattern]) => {
  const reader = new FrameReader();
  const stream = Buffer.alloc(MAX_BYTES_WITHOUT_FRAME, pattern, 'hex');

  expect(readFrames([stream, parseHex(HEARTBEAT)], reader)).toEqual([]);
  expect(reader.hasOverflowed()).toBe(true);
});

test('frames survive any division into chunks', () => {
  fc.assert(
    fc.property(fc.array(frameArbitrary), cutsArbitrary, (frames, cuts) => {
      const stream = Buffer.concat(frames.map(encodeFrame));

      expect(readFrames(splitBytes(stream, cuts))).toEqual(frames);
    }),
    { numRuns: 300 },
  );
});

test('a frame is read after any bytes', () => {
  const junkArbitrary = buildBytesArbitrary({ maxLength: 500, size: 'max' });

  fc.assert(
    fc.property(junkArbitrary, frameArbitrary, cutsArbitrary, (junk, frame, cuts) => {
      const stream = Buffer.concat([junk, encodeFrame(frame)]);

      expect(readFrames(splitBytes(stream, cuts)).at(-1)).toEqual(frame);
    }),
    { numRuns: 1000 },
  );
});

test('a mutated frame does not affect the next one', () => {
  const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(0xff)), { minLength: 1 });

  fc.assert(
    fc.property(frameArbitrary, mutationsArbitrary, (frame, mutations) => {
      const mutated = encodeFrame(frame);
      for (const [offset, byte] of mutations) mutated[offset % mutated.length] = byte;

      expect(readFrames([mutated, encodeFrame(frame)]).at(-1)).toEqual(frame);
    }),
    { numRuns: 1000 },
  );
});
