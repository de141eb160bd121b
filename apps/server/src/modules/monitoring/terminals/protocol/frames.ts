/** A JT/T 808 frame is `7E header body checksum 7E`, with `7D` and `7E` escaped between the flags. */

export const FLAG = 0x7e;
export const MAX_BODY_BYTES = 0x03ff;

const ESCAPE = 0x7d;
const ENCRYPTION_BITS = 0x1c00;
const SPLIT_BIT = 0x2000;
const VERSION_BIT = 0x4000;
const PART_FIELD_BYTES = 4;

interface HeaderLayout {
  idOffset: number;
  serialOffset: number;
  /** Without the part's `total` and `index`. */
  length: number;
}

const HEADER_2013: HeaderLayout = { idOffset: 4, serialOffset: 10, length: 12 };
const HEADER_2019: HeaderLayout = { idOffset: 5, serialOffset: 15, length: 17 };

export interface Frame {
  messageId: number;
  /** Undefined for the header of 2011 and 2013. */
  protocolVersion?: number;
  /** The header's phone field in hex: 20 digits with a `protocolVersion`, and otherwise 12. */
  terminalId: string;
  serial: number;
  isEncrypted?: boolean;
  /** Set if `body` is one part of a split message. `index` starts at 1. */
  part?: { total: number; index: number };
  body: Buffer;
}

/** Serials have 16 bits, and wrap. */
export function addToSerial(serial: number, offset: number): number {
  return (serial + offset) & 0xffff;
}

function computeChecksum(bytes: Buffer, length: number): number {
  let checksum = 0;
  for (let offset = 0; offset < length; offset += 1) checksum ^= bytes[offset] ?? 0;
  return checksum;
}

/** A `7D` that starts no escape sequence is kept, because some terminals do not escape the checksum. */
function unescapeBytes(escaped: Buffer): Buffer {
  const bytes = Buffer.allocUnsafe(escaped.length);
  let length = 0;

  for (let offset = 0; offset < escaped.length; offset += 1) {
    const byte = escaped[offset] ?? 0;
    const escapeCode = byte === ESCAPE ? escaped[offset + 1] : undefined;
    if (escapeCode === 1 || escapeCode === 2) offset += 1;
    bytes[length] = escapeCode === 2 ? FLAG : byte;
    length += 1;
  }
  return length === bytes.length ? bytes : bytes.subarray(0, length);
}

function escapeAndDelimit(bytes: Buffer): Buffer {
  const escaped = [FLAG];
  for (const byte of bytes) {
    if (byte === ESCAPE) escaped.push(ESCAPE, 1);
    else if (byte === FLAG) escaped.push(ESCAPE, 2);
    else escaped.push(byte);
  }
  escaped.push(FLAG);
  return Buffer.from(escaped);
}

/** `escaped` is what lies between two flags. Returns undefined if its length or checksum is wrong. */
export function decodeFrame(escaped: Buffer): Frame | undefined {
  if (escaped.length <= HEADER_2013.length) return undefined;

  const bytes = unescapeBytes(escaped);
  const properties = bytes.readUInt16BE(2);
  const bodyLength = properties & MAX_BODY_BYTES;
  const isSplit = (properties & SPLIT_BIT) !== 0;
  const lengthAfterHeader = (isSplit ? PART_FIELD_BYTES : 0) + bodyLength;

  // Some terminals set VERSION_BIT on the short header, and some add a byte after the checksum.
  const is2019 =
    (properties & VERSION_BIT) !== 0 && bytes.length > HEADER_2019.length + lengthAfterHeader;
  const header = is2019 ? HEADER_2019 : HEADER_2013;
  const checksumOffset = header.length + lengthAfterHeader;
  if (bytes.length > checksumOffset + 2 || bytes.length <= checksumOffset) return undefined;
  if (bytes[checksumOffset] !== computeChecksum(bytes, checksumOffset)) return undefined;

  return {
    messageId: bytes.readUInt16BE(0),
    protocolVersion: is2019 ? bytes.readUInt8(4) : undefined,
    terminalId: bytes.toString('hex', header.idOffset, header.serialOffset),
    serial: bytes.readUInt16BE(header.serialOffset),
    isEncrypted: (properties & ENCRYPTION_BITS) !== 0,
    part: isSplit
      ? { total: bytes.readUInt16BE(header.length), index: bytes.readUInt16BE(header.length + 2) }
      : undefined,
    body: bytes.subarray(checksumOffset - bodyLength, checksumOffset),
  };
}

/** Returns the bytes to send, with both flags. */
export function encodeFrame(frame: Omit<Frame, 'isEncrypted'>): Buffer {
  const { protocolVersion, part, body } = frame;
  if (body.length > MAX_BODY_BYTES) {
    throw new RangeError(`body has ${body.length} bytes; the maximum is ${MAX_BODY_BYTES}`);
  }

  const is2019 = protocolVersion !== undefined;
  const header = is2019 ? HEADER_2019 : HEADER_2013;
  const bodyOffset = header.length + (part ? PART_FIELD_BYTES : 0);
  const checksumOffset = bodyOffset + body.length;
  // Unlike `Buffer.alloc`, this takes its memory from Node's pool.
  const bytes = Buffer.allocUnsafe(checksumOffset + 1).fill(0);

  bytes.writeUInt16BE(frame.messageId, 0);
  bytes.writeUInt16BE(body.length | (part ? SPLIT_BIT : 0) | (is2019 ? VERSION_BIT : 0), 2);
  if (is2019) bytes.writeUInt8(protocolVersion, 4);
  bytes.write(frame.terminalId, header.idOffset, 'hex');
  bytes.writeUInt16BE(frame.serial, header.serialOffset);
  if (part) {
    bytes.writeUInt16BE(part.total, header.length);
    bytes.writeUInt16BE(part.index, header.length + 2);
  }
  bytes.set(body, bodyOffset);
  bytes.writeUInt8(computeChecksum(bytes, checksumOffset), checksumOffset);
  return escapeAndDelimit(bytes);
}
