import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { PaymentRow } from './tables';

/** The subject is the payment id. */
export const RECONCILE_PAYMENT_JOB = 'reconcile-payment';

/** Resolves with whether this call closed the checkout. A failure is logged and counts as false. */
export function closeCheckout(context: Context, { providerRef }: PaymentRow): Promise<boolean> {
  return callExternalService(context, 'The payment gateway', () =>
    context.paymentGateway.close(providerRef),
  ).catch(() => false);
}

/** Fails the uncollected payments that match `filter`. Their order must be locked in `transaction`. */
export async function markSuperseded(
  transaction: Context,
  filter: Pick<PaymentRow, 'id'> | Pick<PaymentRow, 'orderId' | 'state'>,
): Promise<void> {
  await transaction.db
    .updateTable('payments')
    .set({ state: 'failed', failure: 'superseded' })
    .where((eb) => eb.and(filter))
    .where('paidFen', 'is', null)
    .execute();
}

/** Schedules the jobs that close the checkouts of the order's failed payments. */
export async function scheduleCheckoutClosing(
  transaction: Context,
  orderId: string,
): Promise<void> {
  const payments = await transaction.db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ orderId, state: 'failed' }))
    .where('paidFen', 'is', null)
    .execute();

  await scheduleJobs(
    transaction,
    RECONCILE_PAYMENT_JOB,
    payments.map(({ id }) => id),
  );
}

/** For when the amount due changes. The order must be locked in `transaction`. */
export async function supersedePendingPayment(
  transaction: Context,
  orderId: string,
): Promise<void> {
  await markSuperseded(transaction, { orderId, state: 'created' });
  await scheduleCheckoutClosing(transaction, orderId);
}
