/** The ids of the supported messages, and the replies that the platform sends. */
import type { Instant } from '@coldchain/domain';

import type { Frame } from './frames';

export const MESSAGE_IDS = {
  terminalReply: 0x0001,
  heartbeat: 0x0002,
  deregistration: 0x0003,
  timeRequest: 0x0004,
  registration: 0x0100,
  authentication: 0x0102,
  location: 0x0200,
  locationQueryReply: 0x0201,
  locationBatch: 0x0704,
  generalReply: 0x8001,
  resendRequest: 0x8003,
  timeReply: 0x8004,
  registrationReply: 0x8100,
} as const;

export const GENERAL_RESULTS = { success: 0, failure: 1, malformed: 2, unsupported: 3 } as const;
export const REGISTRATION_RESULTS = {
  success: 0,
  alreadyRegistered: 3,
  unknownTerminal: 4,
} as const;

export type GeneralResult = keyof typeof GENERAL_RESULTS;
export type Message = Pick<Frame, 'messageId' | 'body'>;

export function toWordBytes(value: number): [number, number] {
  return [value >> 8, value & 0xff];
}

export function buildGeneralReply(
  { serial, messageId }: Pick<Frame, 'serial' | 'messageId'>,
  result: GeneralResult,
): Message {
  const body = Buffer.allocUnsafe(5);
  body.writeUInt16BE(serial, 0);
  body.writeUInt16BE(messageId, 2);
  body.writeUInt8(GENERAL_RESULTS[result], 4);
  return { messageId: MESSAGE_IDS.generalReply, body };
}

export function buildRegistrationReply(
  { serial }: Frame,
  result: keyof typeof REGISTRATION_RESULTS,
  authCode = '',
): Message {
  return {
    messageId: MESSAGE_IDS.registrationReply,
    body: Buffer.from([
      ...toWordBytes(serial),
      REGISTRATION_RESULTS[result],
      ...Buffer.from(authCode),
    ]),
  };
}

/** Unlike the time of a location, this one is in UTC. */
export function buildTimeReply(now: Instant): Message {
  const digits = now.replace(/\D/g, '').slice(2, 14);
  return { messageId: MESSAGE_IDS.timeReply, body: Buffer.from(digits, 'hex') };
}

/** Asks for the parts at `indexes` of the split message whose first part has `firstSerial`. */
export function buildResendRequest(
  { protocolVersion }: Frame,
  firstSerial: number,
  indexes: number[],
): Message {
  const countBytes = protocolVersion === undefined ? [indexes.length] : toWordBytes(indexes.length);
  return {
    messageId: MESSAGE_IDS.resendRequest,
    body: Buffer.from([
      ...toWordBytes(firstSerial),
      ...countBytes,
      ...indexes.flatMap(toWordBytes),
    ]),
  };
}
