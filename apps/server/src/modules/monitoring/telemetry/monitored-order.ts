import type { Instant } from '@coldchain/domain';

import { toMsRange, type MsRange } from '../series/stored-rows';

export interface MonitoredOrder {
  id: string;
  pickedUpAt: Instant | null;
  unloadedAt: Instant | null;
  transferredAt: Instant | null;
}

/** Only readings that are measured in this range count. It is empty before the pickup. */
export function getTripRange({ pickedUpAt, unloadedAt }: MonitoredOrder): MsRange {
  return pickedUpAt ? toMsRange(pickedUpAt, unloadedAt) : { fromMs: Infinity, toMs: -Infinity };
}
