import type { AmountDue, PayableOrder } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import { sql } from 'kysely';

import type { ShipperContext } from '../../../platform/context';
import { selectUnpaidOrders } from '../overdue/unpaid-orders';

const HAS_PENDING_TRANSFER = sql<boolean>`(
  select provider from payments
  where id = (select payment_id from payment_items where order_id = orders.id and is_pending)
) is not distinct from 'bank_transfer'`;

export function listUnpaidOrders(context: ShipperContext): Promise<PayableOrder[]> {
  return selectUnpaidOrders(context, context.accountId)
    .select(['reference', 'cityCodes', 'deliveryException'])
    .select(HAS_PENDING_TRANSFER.as('hasPendingTransfer'))
    .execute();
}

export function getAmountDue(context: ShipperContext): Promise<AmountDue> {
  return selectUnpaidOrders(context, context.accountId)
    .clearSelect()
    .clearOrderBy()
    .select([
      sql<number>`count(*)`.as('orderCount'),
      sql<Fen>`coalesce(sum(charged_fen), 0)::bigint`.as('amountFen'),
      sql<Fen>`coalesce(sum(charged_fen) filter (where ${HAS_PENDING_TRANSFER}), 0)::bigint`.as(
        'pendingTransferFen',
      ),
    ])
    .executeTakeFirstOrThrow();
}
