import type { Ledger } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import type { NotNull } from 'kysely';
import filter from 'lodash/filter';
import sumBy from 'lodash/sumBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockOrder, type OrderRow } from '../../booking';
import { listCollectedPayments } from '../payments/read-payments';

function listAdjustments({ db }: Context, orderId: string): Promise<Ledger['adjustments']> {
  return db
    .selectFrom('charges')
    .select(['id', 'amountFen', 'reason', 'createdAt'])
    .where('orderId', '=', orderId)
    .where('originalChargeId', 'is not', null)
    .orderBy('seq')
    .$narrowType<{ reason: NotNull }>()
    .execute();
}

async function getInvoicedFen({ db }: Context, { id, invoiceId }: OrderRow): Promise<Fen> {
  if (invoiceId === null) return 0;

  const charges = await db
    .selectFrom('charges')
    .select('amountFen')
    .where('orderId', '=', id)
    .where(
      'seq',
      '<=',
      db.selectFrom('invoices').select('lastChargeSeq').where('id', '=', invoiceId),
    )
    .execute();
  return sumBy(charges, 'amountFen');
}

/** Holds the order's lock, so that no payment or adjustment commits between the queries. */
export function getLedger(context: Context, orderId: string): Promise<Ledger> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const payments = await listCollectedPayments(transaction, orderId);
    const refunds = payments.flatMap((payment) => payment.refunds ?? []);

    const chargedFen = order.chargedFen ?? 0;
    const settledFen = order.status === 'settled' ? chargedFen : 0;
    const paidFen = sumBy(payments, 'paidFen');
    const refundedFen = sumBy(filter(refunds, { state: 'succeeded' }), 'amountFen');

    return {
      finalFen: order.finalFen,
      adjustments: await listAdjustments(transaction, orderId),
      chargedFen,
      payments,
      paidFen,
      refundedFen,
      dueFen: chargedFen - settledFen,
      refundDueFen: paidFen - refundedFen - settledFen,
      invoicedFen: await getInvoicedFen(transaction, order),
    };
  });
}
