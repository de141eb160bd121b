import { MAX_PENDING_TRANSFER_LINKS, type AmountDue, type PayableOrder } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import { sql } from 'kysely';

import type { ShipperContext } from '../../../platform/context';
import { selectUnpaidOrders } from '../overdue/unpaid-orders';

const HAS_PENDING_TRANSFER = sql<boolean>`bank_transfer_started_at is not null`;

export function listUnpaidOrders(context: ShipperContext): Promise<PayableOrder[]> {
  return selectUnpaidOrders(context, context.accountId)
    .select(['reference', 'cityCodes', 'deliveryException'])
    .select(HAS_PENDING_TRANSFER.as('hasPendingTransfer'))
    .execute();
}

export async function getAmountDue(context: ShipperContext): Promise<AmountDue> {
  const totals = await selectUnpaidOrders(context, context.accountId)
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
  const pendingTransfers = await context.db
    .selectFrom('payments')
    .select(['id as paymentId', 'providerRef as reference'])
    .where('accountId', '=', context.accountId)
    .where(sql<boolean>`provider = 'bank_transfer' and state = 'created'`)
    .orderBy('seq')
    .limit(MAX_PENDING_TRANSFER_LINKS)
    .execute();
  return { ...totals, pendingTransfers };
}
