import type { Instant, Point } from '@coldchain/domain';
import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    sensors: {
      key: Generated<number>;
      userId: string;
      orderId: string;
      sensorId: string;
      /** When a row first named it while goods were on board. */
      heardAt: Instant | null;
    };
    readings: {
      sensorKey: number;
      at: Instant;
      celsius: number;
      receivedAt: Instant;
      userId: string;
    };
    telemetrySubscriptions: {
      id: Generated<string>;
      userId: string;
      orderSeq: number;
      processId: string;
      expiresAt: Instant;
    };
    positions: Point & { orderSeq: number; at: Instant; userId: string };
  }
}
