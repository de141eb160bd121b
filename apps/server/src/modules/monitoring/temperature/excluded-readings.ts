import {
  addMs,
  computeDeviation,
  getTempLimits,
  isOutOfBand,
  type ExcludedReadings,
  type Sample,
} from '@coldchain/domain';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listSensors, streamReadings } from '../series/readings';
import { toMsRange } from '../series/stored-rows';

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
  return peak && { from, to, outOfBandCount, peakCelsius: peak.celsius };
}
