import type { Payment } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import type { Generated, Selectable } from 'kysely';

interface PaymentsTable extends Omit<Payment, 'id'> {
  id: Generated<string>;
  seq: Generated<number>;
  userId: string;
  expiresAt: Instant;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    payments: PaymentsTable;
  }
}

export type PaymentRow = Selectable<PaymentsTable>;
