import type { Order } from '@coldchain/contract';
import type { Address } from '@coldchain/domain';

import { isSameAddress } from '../addresses/compare-address';

/** Undefined if `order` has no paper receipt, or that goes to the pickup address. */
export function findSeparateMailingAddress({ paperReceipt, pickup }: Order): Address | undefined {
  return isSameAddress(paperReceipt?.address, pickup) ? undefined : paperReceipt?.address;
}
