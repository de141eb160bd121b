/** The messages that a JT/T 808 terminal sends. */
import { formatChinaTime, type Instant, type Point } from '@coldchain/domain';
import { jt808 } from '@coldchain/server';

const { EXTRA_IDS, MESSAGE_IDS, NO_PROBE, STATUS_BITS } = jt808;

const BLIND_AREA_BATCH = 1;
const IMEI_AND_FIRMWARE_BYTES = 35;

export interface LocationSample {
  /** Sent in whole seconds. */
  at: Instant;
  /** North and east. Without it, the location has no fix. */
  position?: Point & { datum: 'wgs84' | 'gcj02' };
  /** In °C, from slot 1. */
  temperatures?: (number | null)[];
}

function encodeWords(words: number[]): Buffer {
  return Buffer.from(words.flatMap(jt808.toWordBytes));
}

function encodeTemperature(celsius: number | null): number {
  if (celsius === null) return NO_PROBE;
  return Math.round(Math.abs(celsius) * 10) | (celsius < 0 ? 0x8000 : 0);
}

export function buildLocationMessage({
  at,
  position,
  temperatures,
}: LocationSample): jt808.Message {
  const fields = Buffer.alloc(28);
  if (position) {
    const datumBit = position.datum === 'gcj02' ? STATUS_BITS.isGcj02 : 0;
    fields.writeUInt32BE(STATUS_BITS.hasFix | datumBit, 4);
    fields.writeUInt32BE(Math.round(position.lat * 1e6), 8);
    fields.writeUInt32BE(Math.round(position.lng * 1e6), 12);
  }
  fields.write(formatChinaTime(at).replace(/\D/g, '').slice(2), 22, 'hex');

  const values = encodeWords((temperatures ?? []).map(encodeTemperature));
  const extra = temperatures ? [Buffer.of(EXTRA_IDS.probeTemperatures, values.length), values] : [];
  return { messageId: MESSAGE_IDS.location, body: Buffer.concat([fields, ...extra]) };
}

export function buildBatchMessage(samples: LocationSample[]): jt808.Message {
  const items = samples
    .map(buildLocationMessage)
    .flatMap(({ body }) => [encodeWords([body.length]), body]);
  return {
    messageId: MESSAGE_IDS.locationBatch,
    body: Buffer.concat([encodeWords([samples.length]), Buffer.of(BLIND_AREA_BATCH), ...items]),
  };
}

/** The province, the city and the plate are left blank. */
export function buildRegistrationMessage(
  protocolVersion: number | undefined,
  deviceId = 'SIM0001',
): jt808.Message {
  const fieldSizes = protocolVersion === undefined ? [5, 20, 7] : [11, 30, 30];
  const fields = ['00000', 'Simulator', deviceId].map((text, index) =>
    text.padEnd(fieldSizes[index] ?? 0, '\0'),
  );
  return { messageId: MESSAGE_IDS.registration, body: Buffer.from(`\0\0\0\0${fields.join('')}\0`) };
}

export function buildAuthenticationMessage(
  protocolVersion: number | undefined,
  authCode: string,
): jt808.Message {
  const code = Buffer.from(authCode);
  const body =
    protocolVersion === undefined
      ? code
      : Buffer.concat([Buffer.of(code.length), code, Buffer.alloc(IMEI_AND_FIRMWARE_BYTES)]);
  return { messageId: MESSAGE_IDS.authentication, body };
}
