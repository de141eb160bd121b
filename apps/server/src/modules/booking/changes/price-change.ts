import type { ChangeQuote, ChangeTerms } from '@coldchain/contract';
import {
  computeFreightBasis,
  findShortestBookableLength,
  getClassLength,
  repriceOrder,
  type CouponTerms,
  type VehicleLengthM,
} from '@coldchain/domain';
import clamp from 'lodash/clamp';
import pick from 'lodash/pick';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../orders/tables';
import { getOrderAddress } from './order-addresses';
import { getOrderRates } from './order-rates';
import { listChanges } from './read-changes';

async function findCouponTerms(
  { db }: Context,
  { couponId }: OrderRow,
): Promise<CouponTerms | null> {
  if (couponId === null) return null;

  return db
    .selectFrom('coupons')
    .select(['valueFen', 'minOrderFen'])
    .where('id', '=', couponId)
    .executeTakeFirstOrThrow();
}

export async function priceChange(
  context: Context,
  order: OrderRow,
  stopSeq: number | null,
  changedTerms: Partial<ChangeTerms>,
): Promise<ChangeQuote> {
  const rates = await getOrderRates(context, order);
  const previous: ChangeTerms = {
    address: changedTerms.address ? getOrderAddress(order, stopSeq) : null,
    ...(changedTerms.departure && { departure: order.departure }),
    ...pick(order, 'weightKg', 'vehicleLengthM', 'priceLines'),
    ...pick(order, 'distanceKm', 'durationSec', 'legDurationsSec', 'distanceEstimated'),
    ...computeFreightBasis(order, rates),
  };
  const priceLines = repriceOrder(order, changedTerms, {
    rates,
    coupon: await findCouponTerms(context, order),
  });
  const basis = computeFreightBasis({ ...order, ...changedTerms }, rates);
  return { previous, proposed: { ...previous, ...changedTerms, ...basis, priceLines } };
}

/**
 * A dedicated order is priced at the length that `weightKg` needs: at least the booked one, and at
 * most the class of `assignedLengthM`, the length of its vehicle.
 */
export async function priceWeightChange(
  context: Context,
  order: OrderRow,
  weightKg: number,
  assignedLengthM: number,
): Promise<ChangeQuote> {
  const firstChange = (await listChanges(context, order)).at(-1);
  const bookedLengthM = (firstChange?.previous ?? order).vehicleLengthM;
  if (bookedLengthM === null) return priceChange(context, order, null, { weightKg });

  const { vehicles } = await getOrderRates(context, order);
  const neededLengthM = findShortestBookableLength(vehicles, { ...order, weightKg });
  const maxLengthM = getClassLength(assignedLengthM);
  const vehicleLengthM = clamp(neededLengthM, bookedLengthM, maxLengthM) as VehicleLengthM;
  return priceChange(context, order, null, { weightKg, vehicleLengthM });
}
