import { randomUUID } from 'node:crypto';

import { ApiError, type OrderRequest } from '@coldchain/contract';
import {
  addRegionNames,
  applyCoupon,
  findCouponProblem,
  MAX_OPEN_ORDERS,
  sumPriceLines,
  type PriceLine,
} from '@coldchain/domain';
import { sql } from 'kysely';
import omit from 'lodash/omit';

import type { ShipperContext } from '../../../platform/context';
import { runInExclusiveTransaction } from '../../../platform/exclusive-transaction';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { assertAccountNotSuspended, lockActiveAccount } from '../../identity';
import { saveOrderRates } from '../changes/order-rates';
import { getConfig } from '../config/platform-config';
import { assignCoupon, lockCoupon } from '../coupons/coupons';
import type { QuoteService } from '../quotes/quote-service';
import { scheduleDepartureNotice } from '../timetable/departure-notice';
import { findDuplicateOrder, findOrderByRequestId } from './booked-orders';
import { scheduleOrderJobs, START_MATCHING_JOB } from './matching-jobs';
import { publishOrderChange } from './order-events';
import { planOrder } from './plan-order';
import type { OrderRow } from './tables';
import { CHECK_ARRIVAL_JOB } from './write-order';

type PricedRequest = OrderRequest &
  Pick<
    OrderRow,
    | 'batchId'
    | 'cityCodes'
    | 'claimFreightMultiple'
    | 'distanceKm'
    | 'durationSec'
    | 'distanceEstimated'
    | 'priceLines'
  >;

export interface BatchOptions {
  batchId: string;
  allowsDuplicate: boolean;
}

async function assertBelowOrderLimit({ db, accountId }: ShipperContext): Promise<void> {
  const { orderCount } = await db
    .selectFrom('orders')
    .select((eb) => eb.fn.countAll<number>().as('orderCount'))
    .where('accountId', '=', accountId)
    .where(sql<boolean>`status not in ('settled', 'cancelled')`)
    .executeTakeFirstOrThrow();
  if (orderCount < MAX_OPEN_ORDERS) return;

  const message = `At most ${MAX_OPEN_ORDERS} orders can be open (neither settled nor cancelled)`;
  throw new ApiError('limit_reached', message, { maxOpenOrders: MAX_OPEN_ORDERS });
}

async function applyRequestedCoupon(
  transaction: ShipperContext,
  charges: PriceLine[],
  couponId: string | null,
): Promise<PriceLine[]> {
  if (couponId === null) return charges;

  const coupon = await lockCoupon(transaction, couponId);
  const problem = findCouponProblem(coupon, sumPriceLines(charges));
  if (problem) throw new ApiError(problem, `Coupon ${couponId} cannot be applied to this order`);
  return applyCoupon(charges, coupon);
}

export function assertExpectedTotal(priceLines: PriceLine[], expectedTotalFen: number): void {
  const totalFen = sumPriceLines(priceLines);
  if (totalFen === expectedTotalFen) return;

  const message = `The total is ${totalFen} fen, but expectedTotalFen is ${expectedTotalFen}`;
  throw new ApiError('price_changed', message, { totalFen });
}

function insertOrder(
  { db, clock, accountId }: ShipperContext,
  request: PricedRequest,
): Promise<OrderRow> {
  const now = clock.now();
  const mailingAddress = request.receiptReturn ? request.mailingAddress : null;
  const stops: OrderRow['stops'] = request.stops.map(({ pieces, ...address }, index) => ({
    seq: index + 1,
    address: addRegionNames(address),
    pieces,
    arrivedAt: null,
    unloadedAt: null,
  }));

  return db
    .insertInto('orders')
    .values({
      ...omit(request, 'expectedTotalFen'),
      id: randomUUID(),
      accountId,
      status: 'pending_match',
      vehicleLengthM: request.serviceType === 'dedicated' ? request.vehicleLengthM : null,
      pickup: addRegionNames(request.pickup),
      mailingAddress: mailingAddress && addRegionNames(mailingAddress),
      stops: JSON.stringify(stops),
      priceLines: JSON.stringify(request.priceLines),
      quoteFen: sumPriceLines(request.priceLines),
      timeline: JSON.stringify([{ status: 'pending_match', at: now }]),
      matchStartedAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function assertNotDuplicate(
  transaction: ShipperContext,
  request: OrderRequest,
  { batchId, allowsDuplicate }: BatchOptions,
): Promise<void> {
  const duplicate = !allowsDuplicate && (await findDuplicateOrder(transaction, request, batchId));
  if (!duplicate) return;

  const message = `Order ${duplicate.order.number} has the same ${duplicate.cause}. Set allowsDuplicate to book it again.`;
  throw new ApiError('duplicate_order', message);
}

/** Idempotent on `request.requestId`, even if the window or the price has changed since. */
export async function bookOrder(
  context: ShipperContext,
  quotes: QuoteService,
  request: OrderRequest,
  batch?: BatchOptions,
): Promise<OrderRow> {
  const { requestId, couponId } = request;
  const earlierOrder = await findOrderByRequestId(context, requestId);
  if (earlierOrder) return earlierOrder;

  const { quote, rates, ...route } = await planOrder(context, quotes, request);

  // A shipper's bookings run one at a time, so the duplicate and limit checks cannot race.
  return runInExclusiveTransaction(
    context,
    `orders of ${context.accountId}`,
    async (transaction) => {
      await lockActiveAccount(transaction);

      const concurrentOrder = await findOrderByRequestId(transaction, requestId);
      if (concurrentOrder) return concurrentOrder;
      await assertAccountNotSuspended(transaction);
      await assertBelowOrderLimit(transaction);
      if (batch) await assertNotDuplicate(transaction, request, batch);

      const priceLines = await applyRequestedCoupon(transaction, quote.priceLines, couponId);
      assertExpectedTotal(priceLines, request.expectedTotalFen);

      const { claims } = await getConfig(transaction);
      const order = await insertOrder(transaction, {
        ...request,
        ...quote,
        ...route,
        batchId: batch?.batchId ?? null,
        priceLines,
        claimFreightMultiple: claims.freightMultiple,
      });
      await saveOrderRates(transaction, order, rates);
      if (couponId) await assignCoupon(transaction, couponId, order.id);
      await scheduleOrderJobs(transaction, START_MATCHING_JOB, [order]);
      if (order.latestArrivalAt) await scheduleJobs(transaction, CHECK_ARRIVAL_JOB, [order.id]);
      await scheduleDepartureNotice(transaction, order, request);
      await publishOrderChange(transaction, order);
      return order;
    },
  );
}
