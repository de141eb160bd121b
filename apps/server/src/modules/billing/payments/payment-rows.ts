import { ApiError } from '@coldchain/contract';
import type { PaymentProvider } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { PaymentRow } from './tables';

export function createPaymentNotFoundError(paymentId: string): ApiError {
  return new ApiError('not_found', `Payment ${paymentId} not found`);
}

export function getPaymentRow({ db }: Context, paymentId: string): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => createPaymentNotFoundError(paymentId));
}

export function getPaymentByRef(
  { db }: Context,
  provider: PaymentProvider,
  providerRef: string,
): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ provider, providerRef }))
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No ${provider} payment has providerRef ${providerRef}`),
    );
}

export function getBatchId({
  id,
  orderCount,
}: Pick<PaymentRow, 'id' | 'orderCount'>): string | undefined {
  return orderCount > 1 ? id : undefined;
}

/** Guards the payment's refunds. */
export async function lockPayment({ db }: Context, paymentId: string): Promise<void> {
  await db
    .selectFrom('payments')
    .select('id')
    .where('id', '=', paymentId)
    .forNoKeyUpdate()
    .execute();
}
