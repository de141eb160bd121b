import type { Order } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

type GeneratedField = 'number' | 'hasException' | 'receiptCount';
type JsonArrayField = 'stops' | 'priceLines' | 'timeline';

interface OrdersTable extends Omit<Order, GeneratedField | JsonArrayField> {
  userId: string;
  seq: Generated<number>;
  number: Generated<string>;
  requestId: string;
  hasException: Generated<boolean>;
  receiptCount: Generated<number>;
  /** The pickup's city, then each stop's. */
  cityCodes: string[];
  /** Incremented by a raise or a new window, after which carriers that declined are asked again. */
  matchRound: Generated<number>;
  matchStartedAt: Instant;
  vehicleId: string | null;
  stops: JSONColumnType<Order['stops']>;
  priceLines: JSONColumnType<Order['priceLines']>;
  timeline: JSONColumnType<Order['timeline']>;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    orders: OrdersTable;
  }
}

export type OrderRow = Selectable<OrdersTable>;
