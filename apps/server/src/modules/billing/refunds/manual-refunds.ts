import {
  ApiError,
  manualRefundFields,
  type BankEntry,
  type ManualRefund,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import { sql } from 'kysely';

import { runInTransaction, type Context } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import { assertReportedTime } from '../../../platform/reported-time';
import { lockPayout, recordRefundSuccess } from './payouts';

/** One item per payout. */
export async function listManualRefunds(
  { db }: Context,
  pageQuery: PageQuery,
): Promise<Page<ManualRefund>> {
  const payouts = db
    .selectFrom('refunds')
    .distinctOn('gatewayKey')
    .select(['id', 'seq', 'paymentId', 'orderId', 'accountId', 'reason', 'createdAt'])
    .select([
      sql<Fen>`(sum(amount_fen) over (partition by gateway_key))::bigint`.as('amountFen'),
      sql<number>`count(*) over (partition by gateway_key)`.as('orderCount'),
    ])
    .where(sql<boolean>`is_manual and state = 'pending'`)
    .orderBy('gatewayKey')
    .orderBy('seq');
  const query = db
    .selectFrom(payouts.as('payouts'))
    .innerJoin('payments', 'payments.id', 'payouts.paymentId')
    .innerJoin('accounts', 'accounts.id', 'payouts.accountId')
    .selectAll('payouts')
    .select(['companyName', 'provider', 'providerRef', 'serialNumber as paymentSerialNumber']);

  const page = await fetchPage(query, { table: 'payouts', direction: 'asc' }, pageQuery);
  return mapPage(page, (row) => pickFields(row, manualRefundFields));
}

export function recordManualRefund(
  context: Context,
  refundId: string,
  entry: BankEntry,
): Promise<void> {
  const { amountFen, serialNumber, transferredAt = context.clock.now() } = entry;

  return runInTransaction(context, async (transaction) => {
    const payout = await lockPayout(transaction, refundId);
    if (!payout.isManual) throw new ApiError('not_found', `Refund ${refundId} is not manual`);
    if (payout.amountFen !== amountFen) {
      throw new ApiError('conflict', `amountFen must be ${payout.amountFen}, not ${amountFen}`);
    }
    if (payout.serialNumber === serialNumber) return;
    if (payout.state !== 'pending') {
      throw new ApiError(
        'conflict',
        `Refund ${refundId} was sent with serialNumber ${payout.serialNumber}`,
      );
    }

    assertReportedTime(transaction, 'transferredAt', transferredAt, payout.createdAt);
    await recordRefundSuccess(transaction, payout, transferredAt, serialNumber);
  });
}
