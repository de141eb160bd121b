import type { Alert, Instant } from '@coldchain/domain';
import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    alerts: Alert & {
      seq: Generated<number>;
      userId: string;
      orderId: string;
      raisedAt: Instant;
      acknowledgedAt: Instant | null;
      acknowledgementNote: string | null;
    };
  }
}

export const ALERT_RECORD_COLUMNS = [
  'id',
  'kind',
  'sensorId',
  'celsius',
  'since',
  'late',
  'raisedAt',
  'acknowledgedAt',
  'acknowledgementNote',
] as const;
