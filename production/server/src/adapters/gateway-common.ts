import { randomUUID } from 'node:crypto';

import { MINUTE, parseTimestamp, toInstant, type Instant } from '@coldchain/domain';

export const PAYMENT_LIFETIME = 30 * MINUTE;
/** Shown on the checkout page and on the payer's statement. */
export const PAYMENT_SUBJECT = '冷链运费';

/** An `out_trade_no` of 32 characters. */
export function generateProviderRef(): string {
  return randomUUID().replaceAll('-', '');
}

export function parseGatewayTime(text = ''): Instant | undefined {
  const epochMs = parseTimestamp(text);
  return Number.isNaN(epochMs) ? undefined : toInstant(epochMs);
}

/** The signature of a reply does not cover the request that it answers. */
export function assertReplyField<Name extends string>(
  reply: Record<NoInfer<Name>, string>,
  name: Name,
  requestedValue: string,
): void {
  if (reply[name] !== requestedValue) {
    throw new Error(`Requested ${name} ${requestedValue} but received ${reply[name]}`);
  }
}
