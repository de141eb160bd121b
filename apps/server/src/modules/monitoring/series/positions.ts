import type { Position } from '@coldchain/contract';
import { DATUMS, toBd09, toInstant } from '@coldchain/domain';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listOnboardPeriods, toReportSegments } from './onboard-periods';
import { ALL_FIELDS } from './projections';
import { searchRows } from './search-rows';
import type { MsRange, StoredRow } from './stored-rows';

export function toPosition({ timeMs, lat, lng, datumIndex = -1 }: StoredRow): Position | undefined {
  if (lat === undefined || lng === undefined) return undefined;
  return { at: toInstant(timeMs), ...toBd09({ lat, lng }, DATUMS[datumIndex] ?? 'bd09') };
}

/** The newest `limit` positions in `range`, newest first, reported by order or by its vehicles. */
export async function listLatestPositions(
  context: Context,
  order: Pick<OrderRow, 'id' | 'seq'>,
  range: MsRange,
  limit: number,
): Promise<Position[]> {
  const periodsByOrderId = await listOnboardPeriods(context, [order.id]);
  const periods = periodsByOrderId[order.id]?.filter(({ showsPositions }) => showsPositions);

  const results = await searchRows(
    context,
    [
      { segments: [{ table: 'positions', key: order.seq, ...range }] },
      { segments: toReportSegments(periods, range), isMatch: ({ lat }) => lat !== undefined },
    ],
    { projection: ALL_FIELDS, direction: 'desc', limit },
  );
  const rows = orderBy(uniqBy(results.flat(), 'timeMs'), 'timeMs', 'desc').slice(0, limit);
  return rows.flatMap((row) => toPosition(row) ?? []);
}
