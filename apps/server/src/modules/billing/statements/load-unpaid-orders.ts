import { getMonthRange, type Month, type UnpaidOrder } from '@coldchain/domain';

import type { ShipperContext } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { selectUnpaidOrders } from '../overdue/unpaid-orders';

const LABEL_COLUMNS = ['reference', 'serviceType', 'cityCodes', 'plate'] as const;

/** What identifies an order in a sheet. */
export type OrderLabels = Pick<OrderRow, 'number' | (typeof LABEL_COLUMNS)[number]>;
export type UnpaidRow = UnpaidOrder & OrderLabels;

/** The orders that were unloaded by the end of `month` and are unpaid now, oldest first. */
export function loadUnpaidOrders(context: ShipperContext, month: Month): Promise<UnpaidRow[]> {
  return selectUnpaidOrders(context, context.accountId)
    .select([...LABEL_COLUMNS, 'bankTransferStartedAt'])
    .where('chargedAt', '<', getMonthRange(month).end)
    .execute();
}
