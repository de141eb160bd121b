/** The bodies of a registration (0x0100) and an authentication (0x0102). */
import type { Frame } from './frames';

const MAKER_OFFSET = 4;

/** Where each field starts. The plate follows its color, and fills the rest of the body. */
const REGISTRATION_LAYOUTS = {
  2011: { modelOffset: 9, deviceIdOffset: 17, colorOffset: 24 },
  2013: { modelOffset: 9, deviceIdOffset: 29, colorOffset: 36 },
  2019: { modelOffset: 15, deviceIdOffset: 45, colorOffset: 75 },
};

const SPACE = 0x20;

const gbkDecoder = new TextDecoder('gbk');

export interface Registration {
  maker: string;
  model: string;
  /** In hex, because some terminals send binary. */
  deviceIdHex: string;
  /** The VIN, if the vehicle has no plate. */
  plate: string;
}

/** Terminals pad a field at either end, with spaces or NULs. */
function decodeText(bytes: Buffer): string {
  return gbkDecoder
    .decode(bytes)
    .replace(/\p{Cc}/gu, '')
    .trim();
}

function detectEdition({ protocolVersion, body }: Frame): keyof typeof REGISTRATION_LAYOUTS {
  const { 2011: oldest, 2013: middle, 2019: newest } = REGISTRATION_LAYOUTS;
  if (protocolVersion !== undefined && body.length > newest.colorOffset) return 2019;
  if (body.length <= middle.colorOffset) return 2011;

  // A 2011 body with a VIN is as long as one of 2013, but has text in place of its padding and color.
  const hasVin =
    body[oldest.colorOffset] === 0 &&
    body.subarray(oldest.colorOffset + 1, middle.colorOffset + 1).every((byte) => byte > SPACE);
  return hasVin ? 2011 : 2013;
}

/** Returns undefined if the body is too short for any edition. */
export function parseRegistration(frame: Frame): Registration | undefined {
  const { body } = frame;
  const { modelOffset, deviceIdOffset, colorOffset } = REGISTRATION_LAYOUTS[detectEdition(frame)];
  if (body.length <= colorOffset) return undefined;

  return {
    maker: decodeText(body.subarray(MAKER_OFFSET, modelOffset)),
    model: decodeText(body.subarray(modelOffset, deviceIdOffset)),
    deviceIdHex: body.toString('hex', deviceIdOffset, colorOffset),
    plate: decodeText(body.subarray(colorOffset + 1)),
  };
}

/** Since 2019 the code has its length before it, and the IMEI and the firmware version after it. */
export function parseAuthCode({ protocolVersion, body }: Frame): string {
  const codeEnd = 1 + (body[0] ?? 0);
  const hasLengthPrefix = protocolVersion !== undefined && codeEnd <= body.length;
  return decodeText(hasLengthPrefix ? body.subarray(1, codeEnd) : body);
}
