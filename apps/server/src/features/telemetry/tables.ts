import type { Instant, Point } from '@coldchain/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    sensors: { key: Generated<number>; userId: string; orderId: string; sensorId: string };
    readings: {
      sensorKey: number;
      at: Instant;
      celsius: number;
      receivedAt: Instant;
      userId: string;
    };
    positions: Point & { orderSeq: number; at: Instant; userId: string };
  }
}
