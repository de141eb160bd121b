import { ApiError, MAX_AMOUNT_FEN } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';
import sumBy from 'lodash/sumBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { isCheckViolation, isUniqueViolation } from '../../../platform/database/errors';
import { lockOrder, type OrderRow, transitionOrder, updateOrder } from '../../booking';
import { scheduleInvoiceAmountCheck } from '../invoices/schedule-amount-check';
import { schedulePaymentReminder } from '../overdue/send-reminder';
import { supersedePendingPayments } from '../payments/supersede-payment';
import { refundOrderCredit } from '../refunds/request-refunds';
import { getChargedFen } from './sum-charges';

interface Adjustment {
  /** Chosen by the caller, so that a repeated call adjusts once. */
  id: string;
  orderId: string;
  /** Negative for a reduction. */
  amountFen: Fen;
  reason: string;
}

/** Resolves with false if `adjustment` is already saved. */
async function saveAdjustment({ db, clock }: Context, adjustment: Adjustment): Promise<boolean> {
  const { id, orderId, amountFen } = adjustment;
  const charges = await db
    .selectFrom('charges')
    .selectAll()
    .where('orderId', '=', orderId)
    .execute();
  if (charges.some((charge) => isMatch(charge, adjustment))) return false;

  const originalCharge = charges.find(({ originalChargeId }) => originalChargeId === null);
  if (!originalCharge) throw new ApiError('conflict', `Order ${orderId} is not unloaded`);

  try {
    await db
      .insertInto('charges')
      .values({
        ...adjustment,
        accountId: originalCharge.accountId,
        originalChargeId: originalCharge.id,
        createdAt: clock.now(),
      })
      .execute();
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw new ApiError('conflict', `Adjustment ${id} exists with other values`);
    }
    if (!isCheckViolation(error)) throw error;
    throw new ApiError(
      'conflict',
      `An adjustment of ${amountFen} fen must not be 0, take chargedFen (${sumBy(charges, 'amountFen')}) below 0, or increase a settled order`,
    );
  }
}

/**
 * Changes what an unloaded order costs. A reduction of a paid order is refunded. Resolves with the
 * adjusted order, or with null for a repeat. The caller tells the shipper.
 */
export function adjustCharge(context: Context, adjustment: Adjustment): Promise<OrderRow | null> {
  const { orderId } = adjustment;

  return runInTransaction(context, async (transaction) => {
    const lockedOrder = await lockOrder(transaction, orderId);
    if (!(await saveAdjustment(transaction, adjustment))) return null;

    const chargedFen = await getChargedFen(transaction, orderId);
    if (chargedFen > MAX_AMOUNT_FEN) {
      throw new ApiError('conflict', `The charges must total at most ${MAX_AMOUNT_FEN} fen`);
    }

    const order = await updateOrder(transaction, lockedOrder, { chargedFen });
    if (order.status === 'settled') {
      await refundOrderCredit(transaction, orderId);
      if (order.invoiceId) await scheduleInvoiceAmountCheck(transaction, order.invoiceId);
      return order;
    }

    // A bank transfer that may be on its way still covers a reduced price.
    if (order.bankTransferStartedAt && adjustment.amountFen < 0 && chargedFen > 0) return order;

    await supersedePendingPayments(transaction, [orderId]);
    await schedulePaymentReminder(transaction, order.accountId);
    return chargedFen === 0 ? transitionOrder(transaction, order, 'settled') : order;
  });
}
