import type { NamedAddress, Order } from '@coldchain/contract';

/** A null `stopSeq` names the pickup. */
export function findAddress({ pickup, stops }: Order, stopSeq: number | null): NamedAddress | null {
  return stopSeq === null ? pickup : (stops[stopSeq - 1]?.address ?? null);
}
