import type { AlertedExcursion, Run } from '@coldchain/domain';

interface OrderKey {
  userId: string;
  orderId: string;
}

export type RunRow = Run & OrderKey & { sensorKey: number };

declare module '../../platform/database/tables' {
  interface Tables {
    runs: RunRow;
    alertedExcursions: AlertedExcursion & OrderKey;
  }
}
