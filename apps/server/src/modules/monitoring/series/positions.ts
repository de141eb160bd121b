import type { Position } from '@coldchain/contract';
import { toInstant } from '@coldchain/domain';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listOnboardPeriods, toReportSegments } from './onboard-periods';
import { searchRows } from './search-rows';
import type { MsRange, StoredRow } from './stored-rows';

function toPosition({ timeMs, lat, lng }: StoredRow): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { at: toInstant(timeMs), lat, lng };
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
      { segments: [{ table: 'positions', key: order.seq, ...range }], toItem: toPosition },
      { segments: toReportSegments(periods, range), toItem: toPosition },
    ],
    { direction: 'desc', limit },
  );
  return orderBy(uniqBy(results.flat(), 'at'), 'at', 'desc').slice(0, limit);
}
