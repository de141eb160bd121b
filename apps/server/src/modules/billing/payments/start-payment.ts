import { randomUUID } from 'node:crypto';

import {
  ApiError,
  MAX_AMOUNT_FEN,
  type BatchPaymentRequest,
  type StartedPayment,
} from '@coldchain/contract';
import {
  addMs,
  BANK_TRANSFER_GRACE_PERIOD,
  type Fen,
  type PaymentProvider,
} from '@coldchain/domain';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { GatewayPayment } from '../../../ports';
import {
  assertActionAllowed,
  lockOrderRows,
  publishOrderChange,
  setOrdersBankTransferTime,
  type OrderRow,
} from '../../booking';
import { generateReference } from '../bank-transfers/references';
import { schedulePaymentReminder } from '../overdue/send-reminder';
import { applyGatewayStatus, fetchGatewayStatus } from './confirm-payment';
import {
  callGateway,
  createNotConfiguredError,
  getGateway,
  listPaymentProviders,
} from './gateways';
import { getDueFen, hasPendingItemFor, listPaymentItems } from './payment-items';
import { getBatchId } from './payment-rows';
import { toPayment } from './read-payments';
import {
  closeCheckout,
  failPayments,
  RECONCILE_PAYMENT_JOB,
  supersedePendingPayments,
} from './supersede-payment';
import type { PaymentRow } from './tables';

/** Oldest first. Throws unless each order is unpaid and they total `expectedAmountFen`. */
async function lockPayableOrders(
  context: ShipperContext,
  orderIds: string[],
  expectedAmountFen?: Fen,
): Promise<OrderRow[]> {
  const orders = await lockOrderRows(context, orderIds);
  for (const order of orders) assertActionAllowed(order, 'pay');

  const totalFen = sumBy(orders, getDueFen);
  if (totalFen > MAX_AMOUNT_FEN) {
    throw new ApiError('limit_reached', `${totalFen} fen exceeds ${MAX_AMOUNT_FEN} per payment`);
  }
  if (expectedAmountFen !== undefined && totalFen !== expectedAmountFen) {
    const message = `The amount due is ${totalFen} fen, not ${expectedAmountFen}`;
    throw new ApiError('price_changed', message, { totalFen });
  }
  return sortBy(orders, 'seq');
}

function listPendingPayments({ db }: ShipperContext, orderIds: string[]): Promise<PaymentRow[]> {
  return db.selectFrom('payments').selectAll().where(hasPendingItemFor(orderIds)).execute();
}

/** The pending payment at `provider` for exactly these orders. */
async function findEqualPayment(
  context: ShipperContext,
  orderIds: string[],
  provider: PaymentProvider,
): Promise<PaymentRow | undefined> {
  const [payment] = await listPendingPayments(context, orderIds);
  if (payment?.provider !== provider || payment.orderCount !== orderIds.length) return undefined;

  const items = await listPaymentItems(context, payment.id);
  const isEqual = items.every(({ orderId, isPending }) => isPending && orderIds.includes(orderId));
  return isEqual ? payment : undefined;
}

/**
 * A checkout that one account has tried to pay refuses every other account, so it is closed.
 * `payment` stays pending if no account has tried yet, or if the gateway is unavailable.
 */
async function refreshPendingPayment(context: ShipperContext, payment: PaymentRow): Promise<void> {
  if (await closeCheckout(context, payment)) {
    return runInTransaction(context, (transaction) =>
      failPayments(transaction, [payment.id], 'superseded'),
    );
  }

  const status = await fetchGatewayStatus(context, payment).catch(() => undefined);
  if (status) await applyGatewayStatus(context, payment, status);
}

async function createProviderPayment(
  context: ShipperContext,
  payment: Pick<PaymentRow, 'id' | 'orderId' | 'orderCount' | 'amountFen' | 'provider'>,
): Promise<GatewayPayment> {
  if (payment.provider === 'bank_transfer') {
    // Nothing polls a bank transfer, so it stays pending after this time.
    const expiresAt = addMs(context.clock.now(), BANK_TRANSFER_GRACE_PERIOD);
    return { providerRef: await generateReference(context), payUrl: '', expiresAt };
  }
  return callGateway(context, payment.provider, (gateway) =>
    gateway.createPayment(payment.orderId, payment.amountFen, getBatchId(payment)),
  );
}

/** An order has at most one pending payment, so repeating this call cannot charge twice. */
async function findOrCreatePayment(
  context: ShipperContext,
  { orderIds, expectedAmountFen }: BatchPaymentRequest,
  provider: PaymentProvider,
): Promise<PaymentRow> {
  const orders = await lockPayableOrders(context, orderIds, expectedAmountFen);
  const equalPayment = await findEqualPayment(context, orderIds, provider);
  if (equalPayment) return equalPayment;

  const [firstOrder] = orders;
  if (!firstOrder) throw new Error('orderIds is empty');
  const fields = {
    id: randomUUID(),
    accountId: context.accountId,
    orderId: firstOrder.id,
    orderNumber: firstOrder.number,
    orderCount: orders.length,
    amountFen: sumBy(orders, getDueFen),
    provider,
  };
  // A gateway payment that is not stored below is harmless: nobody receives its payUrl.
  const gatewayPayment = await createProviderPayment(context, fields);

  return runInTransaction(context, async (transaction) => {
    const { db, clock, accountId } = transaction;
    const lockedOrders = await lockPayableOrders(transaction, orderIds, fields.amountFen);
    const concurrentPayment = await findEqualPayment(transaction, orderIds, provider);
    if (concurrentPayment) return concurrentPayment;

    await supersedePendingPayments(transaction, orderIds);
    if (lockedOrders.some((order) => order.bankTransferStartedAt)) {
      await schedulePaymentReminder(transaction, accountId);
    }

    const payment = await db
      .insertInto('payments')
      .values({ ...gatewayPayment, ...fields, state: 'created', createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    const items = lockedOrders.map((order) => ({
      paymentId: payment.id,
      orderId: order.id,
      accountId,
      amountFen: getDueFen(order),
    }));
    await db.insertInto('paymentItems').values(items).execute();

    if (provider === 'bank_transfer') {
      await setOrdersBankTransferTime(transaction, orderIds, payment.createdAt);
    } else {
      await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, [payment.id]);
    }
    await publishOrderChange(transaction, ...lockedOrders);
    return payment;
  });
}

/** Opens one checkout for all of `request.orderIds`, and supersedes their other pending payments. */
export async function startPayment(
  context: ShipperContext,
  request: BatchPaymentRequest,
): Promise<StartedPayment> {
  const { orderIds, expectedAmountFen, provider = 'alipay' } = request;
  if (!listPaymentProviders(context).includes(provider)) throw createNotConfiguredError(provider);

  const earlierPayments = await listPendingPayments(context, orderIds);
  if (earlierPayments.length > 0) {
    // An outdated request must not close a colleague's checkout.
    await lockPayableOrders(context, orderIds, expectedAmountFen);
    for (const payment of earlierPayments) await refreshPendingPayment(context, payment);
  }

  const payment = await findOrCreatePayment(context, request, provider);
  if (provider === 'bank_transfer') return { ...toPayment(payment), appPayUrl: '' };

  const checkout = { ...payment, batchId: getBatchId(payment) };
  const appPayUrl = await getGateway(context, provider).buildAppPayUrl(checkout);
  return { ...toPayment(payment), appPayUrl };
}
