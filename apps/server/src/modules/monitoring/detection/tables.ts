import type { AlertedExcursion, Instant, Run } from '@coldchain/domain';
import type { Generated } from 'kysely';

interface OrderKey {
  userId: string;
  orderId: string;
}

export interface RunRow extends Run, OrderKey {
  sensorKey: number;
  /** `recoveredAt`, or else the order's last unloading. A reading measured later cannot change the run. */
  endedAt: Instant | null;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    runs: RunRow;
    alertedExcursions: AlertedExcursion & OrderKey;
    detectionBacklog: { id: Generated<number>; sensorKey: number; fromAt: Instant; toAt: Instant };
    sensorChecks: { orderId: string; dueAt: Instant; changedFrom: Instant };
  }
}
