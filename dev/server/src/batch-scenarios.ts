import type { BatchItem, OrderRequest, PricedBatchItem } from '@coldchain/contract';
import omit from 'lodash/omit';

import { buildOrderRequest, type Shipper } from './scenarios';
import type { Stack } from './stack';

export async function buildBatchItem(
  stack: Stack,
  shipper: Shipper,
  overrides: Partial<OrderRequest> = {},
): Promise<PricedBatchItem> {
  return omit(await buildOrderRequest(stack, shipper, overrides), 'couponId');
}

export function omitPrice(item: PricedBatchItem): BatchItem {
  return omit(item, 'expectedTotalFen');
}
