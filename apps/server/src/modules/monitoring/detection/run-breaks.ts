/** A probe's run does not continue across the time that the goods spent on a vehicle without that probe. */
import { SENSOR_TIMEOUT, toInstant, type Instant } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';

import type { Context } from '../../../platform/context';
import { listOnboardPeriods } from '../series/onboard-periods';
import { findFirstReadings, type SensorSource } from '../series/readings';
import { toMsRange } from '../series/stored-rows';

/**
 * By sensor key, the ends of the periods between two transfers in which the probe has no reading,
 * oldest first. A period within `SENSOR_TIMEOUT` can lie between two reports, so it does not count.
 */
export async function loadBreakTimes(
  context: Context,
  probes: SensorSource[],
): Promise<Record<number, Instant[]>> {
  const periodsByOrderId = await listOnboardPeriods(context, map(probes, 'orderId'));
  const searches = probes.flatMap((sensor) =>
    (periodsByOrderId[sensor.orderId] ?? [])
      .slice(1, -1)
      .map(({ fromAt, toAt }) => ({ sensor, ...toMsRange(fromAt, toAt) }))
      .filter(({ fromMs, toMs }) => toMs - fromMs >= SENSOR_TIMEOUT),
  );
  const readings = await findFirstReadings(context, searches);
  const emptySearches = searches.filter((_, index) => !readings[index]);

  return mapValues(groupBy(emptySearches, 'sensor.key'), (group) =>
    group.map(({ toMs }) => toInstant(toMs)),
  );
}
