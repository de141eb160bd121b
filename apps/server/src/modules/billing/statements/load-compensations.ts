import { getMonthRange, type Month } from '@coldchain/domain';

import type { ShipperContext } from '../../../platform/context';
import type { ClaimRow } from '../claims/read-claims';

const COMPENSATION_COLUMNS = [
  'number',
  'orderNumber',
  'transferredAt',
  'transferReference',
  'compensationFen',
] as const;

export type Compensation = Pick<ClaimRow, (typeof COMPENSATION_COLUMNS)[number]>;

/** Up to `limit` of the transfers made in `month`, oldest first. */
export function loadCompensations(
  { db, accountId }: ShipperContext,
  month: Month,
  limit: number,
): Promise<Compensation[]> {
  const { start, end } = getMonthRange(month);

  return db
    .selectFrom('claims')
    .select(COMPENSATION_COLUMNS)
    .where('accountId', '=', accountId)
    .where('transferredAt', '>=', start)
    .where('transferredAt', '<', end)
    .orderBy('transferredAt')
    .orderBy('seq')
    .limit(limit)
    .execute();
}
