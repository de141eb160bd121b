/** The one interface to a sensor's readings, whether they came by order or by vehicle, packed or not. */
import { isProbeFault } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';
import type { Direction } from './load-pages';
import { listOnboardPeriods, toReportSegments } from './onboard-periods';
import { READING_FIELDS } from './projections';
import { searchRows, streamRows, type RowSearch } from './search-rows';
import type { MsRange, StoredReading } from './stored-rows';

export interface SensorSource {
  key: number;
  orderId: string;
  /** Its id in the reports of the order's vehicles. Null for a sensor that reports by order. */
  probeId: string | null;
}

export type Sensor = SensorSource & Row<'sensors'>;

export interface ReadingSearch extends MsRange {
  sensor: SensorSource;
  /** Which values count. Defaults to those that are not probe faults. */
  accepts?: (celsius: number) => boolean;
}

/** `probeId` of a row of `sensors`. */
export const PROBE_ID = sql<
  string | null
>`case when is_probe then coalesce(reported_id, sensor_id) end`;

export const acceptAnyValue = (): boolean => true;
const acceptValidValue = (celsius: number): boolean => !isProbeFault(celsius);

/** Sorted by `sensorId`. */
export async function listSensors({ db }: Context, orderIds: string[]): Promise<Sensor[]> {
  if (orderIds.length === 0) return [];

  return db
    .selectFrom('sensors')
    .selectAll()
    .select(PROBE_ID.as('probeId'))
    .where(isAnyOf('orderId', orderIds))
    .orderBy('sensorId')
    .execute();
}

async function toRowSearches(
  context: Context,
  searches: readonly ReadingSearch[],
): Promise<RowSearch<StoredReading>[]> {
  const periodsByOrderId = await listOnboardPeriods(
    context,
    searches.flatMap(({ sensor, fromMs, toMs }) =>
      sensor.probeId === null || fromMs > toMs ? [] : sensor.orderId,
    ),
  );

  return searches.map(
    ({ sensor: { key, orderId, probeId }, fromMs, toMs, accepts = acceptValidValue }) => ({
      segments:
        probeId === null
          ? [{ table: 'readings', key, fromMs, toMs }]
          : toReportSegments(periodsByOrderId[orderId], { fromMs, toMs }).map((segment) => ({
              ...segment,
              probeId,
            })),
      isMatch: ({ celsius }) => accepts(celsius),
    }),
  );
}

/** The first `limit` readings of each of `searches`. */
export async function listReadings(
  context: Context,
  searches: readonly ReadingSearch[],
  options: { direction: Direction; limit: number },
): Promise<StoredReading[][]> {
  return searchRows(context, await toRowSearches(context, searches), {
    ...options,
    projection: READING_FIELDS,
  });
}

export async function findFirstReadings(
  context: Context,
  searches: readonly ReadingSearch[],
): Promise<(StoredReading | undefined)[]> {
  const results = await listReadings(context, searches, { direction: 'asc', limit: 1 });
  return results.map(([reading]) => reading);
}

export async function findLastReadings(
  context: Context,
  searches: readonly ReadingSearch[],
): Promise<(StoredReading | undefined)[]> {
  const results = await listReadings(context, searches, { direction: 'desc', limit: 1 });
  return results.map(([reading]) => reading);
}

/** Yields the readings of each of `searches` in turn, oldest first, in pages of bounded size. */
export async function* streamReadings(
  context: Context,
  searches: readonly ReadingSearch[],
): AsyncGenerator<StoredReading[]> {
  for (const search of await toRowSearches(context, searches))
    yield* streamRows(context, search, READING_FIELDS);
}
