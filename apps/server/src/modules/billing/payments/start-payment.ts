import { ApiError } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { assertActionAllowed, getOrderRow, lockOrder, publishOrderChange } from '../../booking';
import { getChargedFen } from '../charges/sum-charges';
import { applyGatewayStatus, fetchGatewayStatus } from './confirm-payment';
import {
  closeCheckout,
  markSuperseded,
  RECONCILE_PAYMENT_JOB,
  scheduleCheckoutClosing,
} from './supersede-payment';
import type { PaymentRow } from './tables';

function findPendingPayment(
  { db }: ShipperContext,
  orderId: string,
): Promise<PaymentRow | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ orderId, state: 'created' }))
    .executeTakeFirst();
}

/**
 * A checkout that one account has tried to pay refuses every other account, so it is closed.
 * `payment` stays pending if no account has tried yet, or if the gateway is unavailable.
 */
async function refreshPendingPayment(context: ShipperContext, payment: PaymentRow): Promise<void> {
  if (await closeCheckout(context, payment)) {
    await runInTransaction(context, async (transaction) => {
      const order = await lockOrder(transaction, payment.orderId);
      await markSuperseded(transaction, { id: payment.id });
      await publishOrderChange(transaction, order);
    });
    return;
  }

  const status = await fetchGatewayStatus(context, payment).catch(() => undefined);
  if (status) await applyGatewayStatus(context, payment, status);
}

function assertAmountDue(dueFen: Fen, expectedAmountFen: Fen = dueFen): void {
  if (dueFen === expectedAmountFen) return;

  const message = `The amount due is ${dueFen} fen, not ${expectedAmountFen}`;
  throw new ApiError('price_changed', message, { totalFen: dueFen });
}

/** An order has at most one pending payment, so repeating this call cannot charge twice. */
export async function startPayment(
  context: ShipperContext,
  orderId: string,
  expectedAmountFen?: Fen,
): Promise<PaymentRow> {
  const earlierPayment = await findPendingPayment(context, orderId);
  if (earlierPayment) await refreshPendingPayment(context, earlierPayment);

  const order = await getOrderRow(context, orderId);
  assertActionAllowed(order, 'pay');

  const pendingPayment = await findPendingPayment(context, orderId);
  const amountFen = pendingPayment?.amountFen ?? (await getChargedFen(context, orderId));
  assertAmountDue(amountFen, expectedAmountFen);
  if (pendingPayment) return pendingPayment;

  // A gateway payment that is not stored below is harmless: nobody receives its payUrl.
  const gatewayPayment = await callExternalService(context, 'The payment gateway', () =>
    context.paymentGateway.createPayment(orderId, amountFen),
  );

  return runInTransaction(context, async (transaction) => {
    assertActionAllowed(await lockOrder(transaction, orderId), 'pay');
    assertAmountDue(await getChargedFen(transaction, orderId), amountFen);
    const concurrentPayment = await findPendingPayment(transaction, orderId);
    if (concurrentPayment) return concurrentPayment;

    const payment = await transaction.db
      .insertInto('payments')
      .values({
        ...gatewayPayment,
        accountId: order.accountId,
        orderId,
        orderNumber: order.number,
        amountFen,
        state: 'created',
        createdAt: transaction.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, [payment.id]);
    await scheduleCheckoutClosing(transaction, orderId);
    await publishOrderChange(transaction, order);
    return payment;
  });
}
