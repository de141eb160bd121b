/** The bodies of a location (0x0200), a reply to a location query (0x0201) and a batch (0x0704). */
import { MESSAGE_IDS, type Message } from './messages';

export const STATUS_BITS = { hasFix: 0x02, isSouth: 0x04, isWest: 0x08, isGcj02: 0x20 } as const;
export const EXTRA_IDS = { compartmentTemperature: 0x06, probeTemperatures: 0x51 } as const;
export const NO_PROBE = 0xffff;

/** 127.0 °C, which extra 0x51 has for an unplugged or unpowered probe. */
const UNPLUGGED_PROBE = 0x04f6;
const TIME_OFFSET = 22;
const EXTRAS_OFFSET = 28;
const BATCH_ITEMS_OFFSET = 3;
const QUERY_SERIAL_BYTES = 2;

export interface TerminalLocation {
  /** ISO 8601, but not necessarily a valid date: a terminal with no clock sends zeros. */
  at: string;
  hasFix: boolean;
  position: { lat: number; lng: number; datum: 'wgs84' | 'gcj02' };
  /** In °C. Index 0 is slot 1, and null is a slot with no value. */
  temperatures: (number | null)[];
}

/** Terminals use either sign and magnitude or two's complement, whose plausible values do not overlap. */
function decodeSignedWord(word: number): number {
  if (word >= 0xc000) return word - 0x1_0000;
  return word >= 0x8000 ? 0x8000 - word : word;
}

function decodeProbeTemperatures(value: Buffer): (number | null)[] {
  const temperatures: (number | null)[] = [];
  for (let offset = 0; offset < value.length; offset += 2) {
    const word = value.readUInt16BE(offset);
    const hasValue = word !== NO_PROBE && word !== UNPLUGGED_PROBE;
    temperatures.push(hasValue ? decodeSignedWord(word) / 10 : null);
  }
  return temperatures;
}

/**
 * Extra 0x51 has tenths of a degree, so it takes precedence over 0x06, which has whole degrees. Vendors
 * use both ids for other data too, with other lengths. An extra that overruns `body` ends the search.
 */
function findTemperatures(body: Buffer): (number | null)[] {
  let temperatures: (number | null)[] = [];
  let offset = EXTRAS_OFFSET;

  while (offset + 2 <= body.length) {
    const id = body.readUInt8(offset);
    const length = body.readUInt8(offset + 1);
    const valueOffset = offset + 2;
    offset = valueOffset + length;
    if (offset > body.length) break;

    if (id === EXTRA_IDS.probeTemperatures && length > 0 && length % 2 === 0) {
      return decodeProbeTemperatures(body.subarray(valueOffset, offset));
    }
    if (id === EXTRA_IDS.compartmentTemperature && length === 2 && temperatures.length === 0) {
      const word = body.readUInt16BE(valueOffset);
      temperatures = [word === NO_PROBE ? null : decodeSignedWord(word)];
    }
  }
  return temperatures;
}

/** The time is YYMMDDhhmmss in BCD, in China Standard Time. */
function decodeTime(body: Buffer): string {
  const digits = body.toString('hex', TIME_OFFSET, EXTRAS_OFFSET);
  const date = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4, 6)}`;
  return `${date}T${digits.slice(6, 8)}:${digits.slice(8, 10)}:${digits.slice(10)}+08:00`;
}

/** Returns no location if `body` is too short, and otherwise one. */
function parseLocationBody(body: Buffer): TerminalLocation[] {
  if (body.length < EXTRAS_OFFSET) return [];

  const status = body.readUInt32BE(4);
  const lat = body.readUInt32BE(8) / 1e6;
  const lng = body.readUInt32BE(12) / 1e6;
  return [
    {
      at: decodeTime(body),
      hasFix: (status & STATUS_BITS.hasFix) !== 0,
      position: {
        lat: status & STATUS_BITS.isSouth ? -lat : lat,
        lng: status & STATUS_BITS.isWest ? -lng : lng,
        datum: status & STATUS_BITS.isGcj02 ? 'gcj02' : 'wgs84',
      },
      temperatures: findTemperatures(body),
    },
  ];
}

/** Some terminals send a wrong count or wrong lengths, so this keeps every item that parses. */
function parseBatchBody(
  body: Buffer,
  skippedBytes = 0,
  maxEndOffset = Infinity,
): TerminalLocation[] {
  const locations: TerminalLocation[] = [];
  let offset = BATCH_ITEMS_OFFSET;

  while (offset + 2 <= body.length) {
    const itemOffset = offset + 2;
    offset = itemOffset + body.readUInt16BE(offset);
    if (offset <= skippedBytes || offset > maxEndOffset) continue;
    locations.push(...parseLocationBody(body.subarray(itemOffset, offset)));
  }
  return locations;
}

const PARSERS_BY_MESSAGE_ID = new Map<number, (body: Buffer) => TerminalLocation[]>([
  [MESSAGE_IDS.location, parseLocationBody],
  [MESSAGE_IDS.locationQueryReply, (body) => parseLocationBody(body.subarray(QUERY_SERIAL_BYTES))],
  [MESSAGE_IDS.locationBatch, parseBatchBody],
]);

export function isLocationMessage({ messageId }: Message): boolean {
  return PARSERS_BY_MESSAGE_ID.has(messageId);
}

export function parseLocations({ messageId, body }: Message): TerminalLocation[] {
  return PARSERS_BY_MESSAGE_ID.get(messageId)?.(body) ?? [];
}

/**
 * The locations of a split message that end after its first `skippedBytes`. Unless `isComplete`,
 * `message.body` is only the start of the body, and a location that it cuts off is left out.
 */
export function parseSplitLocations(
  message: Message,
  { skippedBytes, isComplete }: { skippedBytes: number; isComplete: boolean },
): TerminalLocation[] {
  const { messageId, body } = message;
  if (messageId !== MESSAGE_IDS.locationBatch) return isComplete ? parseLocations(message) : [];
  return parseBatchBody(body, skippedBytes, isComplete ? Infinity : body.length);
}
