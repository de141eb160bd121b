import { ApiError, type CarrierPayables, type PayablesQuery } from '@coldchain/contract';
import { addMs, DAY, OFFERED_LINE_KINDS, parseChinaDate, type Fen } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import sumBy from 'lodash/sumBy';

import type { Context } from '../../../platform/context';
import type { Tables } from '../../../platform/database/tables';
import type { OrderRow } from '../../booking';

/** Bounds the time of one query. */
const MAX_SUMMED_TRIPS = 200_000;
/** Bounds the memory of one request. */
const MAX_LISTED_TRIPS = 20_000;

const OFFERED_FEN = sql<Fen>`(
  select sum((line -> 'amountFen')::bigint)::bigint from jsonb_array_elements(price_lines) as line
  where line ->> 'kind' = any(${OFFERED_LINE_KINDS})
)`;

export interface PayableTrip extends Pick<
  OrderRow,
  'number' | 'plate' | 'cityCodes' | 'chargedAt'
> {
  carrierId: string;
  carrierName: string;
  owedFen: Fen;
  adjustmentFen: Fen;
  compensationFen: Fen;
}

/** Selects by `chargedAt`, which unlike `unloadedAt` cannot be backdated into an exported period. */
function selectTrips(
  { db }: Context,
  { fromDate, toDate, carrierId }: PayablesQuery,
): SelectQueryBuilder<Tables, 'orders', object> {
  return db
    .selectFrom('orders')
    .where('chargedAt', '>=', parseChinaDate(fromDate))
    .where('chargedAt', '<', addMs(parseChinaDate(toDate), DAY))
    .where('closeOutcome', 'is distinct from', 'lost')
    .where((eb) => eb.and({ carrierId }));
}

async function assertTripLimit(
  context: Context,
  query: PayablesQuery,
  maxTripCount: number,
): Promise<void> {
  const excessTrip = await selectTrips(context, query)
    .select('chargedAt')
    .offset(maxTripCount)
    .limit(1)
    .executeTakeFirst();
  if (!excessTrip) return;

  throw new ApiError(
    'payload_too_large',
    `${query.fromDate} to ${query.toDate} has over ${maxTripCount} trips; shorten the period or pass carrierId`,
  );
}

export async function sumPayables(
  context: Context,
  query: PayablesQuery,
): Promise<CarrierPayables> {
  await assertTripLimit(context, query, MAX_SUMMED_TRIPS);

  const carriers = await selectTrips(context, query)
    .innerJoin('carriers', 'carriers.id', 'orders.carrierId')
    .select(({ fn }) => [
      'carriers.id',
      'carriers.name',
      fn.countAll<number>().as('tripCount'),
      sql<Fen>`sum(${OFFERED_FEN})::bigint`.as('owedFen'),
    ])
    .groupBy('carriers.id')
    .orderBy('carriers.name')
    .execute();
  return { tripCount: sumBy(carriers, 'tripCount'), owedFen: sumBy(carriers, 'owedFen'), carriers };
}

export async function listPayableTrips(
  context: Context,
  query: PayablesQuery,
): Promise<PayableTrip[]> {
  await assertTripLimit(context, query, MAX_LISTED_TRIPS);

  return selectTrips(context, query)
    .innerJoin('carriers', 'carriers.id', 'orders.carrierId')
    .select(['number', 'plate', 'cityCodes', 'chargedAt'])
    .select(['carriers.id as carrierId', 'carriers.name as carrierName'])
    .select([
      OFFERED_FEN.as('owedFen'),
      sql<Fen>`charged_fen - final_fen`.as('adjustmentFen'),
      sql<Fen>`(
        select coalesce(sum(compensation_fen), 0)::bigint from claims where order_id = orders.id
      )`.as('compensationFen'),
    ])
    .orderBy('carriers.name')
    .orderBy('carriers.id')
    .orderBy('orders.seq')
    .execute();
}
