import { computeDeviation, getTempLimits, type ExcludedReadings } from '@coldchain/domain';
import { sql } from 'kysely';
import maxBy from 'lodash/maxBy';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { isReadingOutOfBand } from '../telemetry/reading-predicates';

/** What a backdated unloading removed from the record, also of sensors that have left the record. */
export async function findExcludedReadings(
  { db }: Context,
  order: OrderRow,
): Promise<ExcludedReadings | undefined> {
  const { id: orderId, lateSteps, unloadedAt } = order;
  const unloading = lateSteps.findLast(
    ({ kind, occurredAt }) => kind === 'unloading' && occurredAt === unloadedAt,
  );
  if (!unloading) return undefined;

  const limits = getTempLimits(order);
  const { occurredAt: from, recordedAt: to } = unloading;
  const { rows } = await sql<{ outOfBandCount: number; extremes: number[] }>`
    select count(*) as out_of_band_count, array[min(celsius), max(celsius)] as extremes
    from readings
    where sensor_key = any(array(select key from sensors where order_id = ${orderId}))
      and at > ${from} and at <= ${to} and ${isReadingOutOfBand(limits)}
    having count(*) > 0
  `.execute(db);

  const { outOfBandCount = 0, extremes = [] } = rows[0] ?? {};
  const peakCelsius = maxBy(extremes, (celsius) => computeDeviation(celsius, limits));
  return peakCelsius === undefined ? undefined : { from, to, outOfBandCount, peakCelsius };
}
