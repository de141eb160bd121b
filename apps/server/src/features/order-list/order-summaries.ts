import type { OrderSummary } from '@coldchain/contract';
import { isOnBoard } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import type { OrderRow } from '../orders/tables';
import { findLatestReadings } from '../telemetry/latest-readings';

export const SUMMARY_COLUMNS = [
  'seq',
  'id',
  'number',
  'reference',
  'status',
  'matchNotice',
  'hasException',
  'serviceType',
  'tempBand',
  'cityCodes',
  'quoteFen',
  'windowStart',
  'pickedUpAt',
  'createdAt',
] as const;

type SummaryRow = Pick<OrderRow, (typeof SUMMARY_COLUMNS)[number]>;

/** Queries readings only if one of `rows` has goods on board. */
export async function buildSummaries(
  context: Context,
  rows: SummaryRow[],
): Promise<OrderSummary[]> {
  const onBoardIds = rows.filter(({ status }) => isOnBoard(status)).map(({ id }) => id);
  const readingsByOrderId = await findLatestReadings(context, onBoardIds);

  return rows.map(({ seq: _seq, ...summary }) => ({
    ...summary,
    latestReadings: readingsByOrderId[summary.id] ?? [],
  }));
}
