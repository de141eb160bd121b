import {
  addMs,
  computeDeviation,
  getTempLimits,
  isOutOfBand,
  type ExcludedReadings,
  type Sample,
  type TimeRange,
} from '@coldchain/domain';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listSensors, streamReadings } from '../series/readings';
import { toMsRange } from '../series/stored-rows';

async function hasAlertedExcursion(
  { db }: Context,
  orderId: string,
  { from, to }: TimeRange,
): Promise<boolean> {
  const record = await db
    .selectFrom('alertedExcursions')
    .select('id')
    .where('orderId', '=', orderId)
    .where('lastAt', '>', from)
    .where('startedAt', '<=', to)
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}

/** What a backdated unloading removed from the record, also of sensors that have left the record. */
export async function findExcludedReadings(
  context: Context,
  order: OrderRow,
): Promise<ExcludedReadings | undefined> {
  const { id: orderId, lateSteps, unloadedAt } = order;
  const unloading = lateSteps.findLast(
    ({ kind, occurredAt }) => kind === 'unloading' && occurredAt === unloadedAt,
  );
  if (!unloading) return undefined;

  const limits = getTempLimits(order);
  const { occurredAt: from, recordedAt: to } = unloading;
  const searches = (await listSensors(context, [orderId])).map((sensor) => ({
    sensor,
    ...toMsRange(addMs(from, 1), to),
    accepts: (celsius: number) => isOutOfBand(celsius, limits),
  }));

  let outOfBandCount = 0;
  let peak: Sample | undefined;
  for await (const readings of streamReadings(context, searches)) {
    outOfBandCount += readings.length;
    peak = maxBy(compact([peak, ...readings]), ({ celsius }) => computeDeviation(celsius, limits));
  }
  if (peak) return { from, to, outOfBandCount, peakCelsius: peak.celsius };

  // The vehicle's later reports are hidden, but the shipper already knows of those that alerted.
  return (await hasAlertedExcursion(context, orderId, { from, to })) ? { from, to } : undefined;
}
