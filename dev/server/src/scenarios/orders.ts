import { randomUUID } from 'node:crypto';

import {
  pricingFields,
  type BatchItem,
  type Order,
  type OrderRequest,
  type PricedBatchItem,
} from '@coldchain/contract';
import {
  addMs,
  applyCoupon,
  getCenterPlace,
  HOUR,
  sumPriceLines,
  type Address,
} from '@coldchain/domain';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { Stack } from '../stack';
import type { Shipper } from './shippers';

export const CITY_CODES = {
  beijing: '110100',
  shanghai: '310100',
  nanjing: '320100',
  suzhou: '320500',
  hangzhou: '330100',
  lhasa: '540100',
};

export function buildAddress(cityCode: string, overrides: Partial<Address> = {}): Address {
  const contact = { contactName: '仓库值班', contactPhone: '10000000000' };
  return { ...getCenterPlace(cityCode), text: '冷链物流园 1 号库', ...contact, ...overrides };
}

/** Defaults to a dedicated frozen load from Shanghai to Hangzhou, at the price the server quotes. */
export async function buildOrderRequest(
  stack: Stack,
  shipper: Shipper,
  overrides: Partial<OrderRequest> = {},
): Promise<OrderRequest> {
  const request: Omit<OrderRequest, 'expectedTotalFen'> = {
    requestId: randomUUID(),
    serviceType: 'dedicated',
    pickup: buildAddress(CITY_CODES.shanghai),
    stops: [buildAddress(CITY_CODES.hangzhou)],
    goodsCategory: 'frozen_food',
    tempBand: 'frozen',
    weightKg: 4000,
    volumeM3: 15,
    pieces: 200,
    vehicleLengthM: 6.8,
    windowStart: addMs(stack.clock.now(), HOUR),
    windowEnd: addMs(stack.clock.now(), 8 * HOUR),
    declaredValueFen: null,
    receiptReturn: false,
    warehouseDelivery: null,
    reference: null,
    couponId: null,
    ...overrides,
  };

  const pricingKeys = Object.keys(pricingFields) as (keyof typeof pricingFields)[];
  const quote = await shipper.api.createQuote({
    body: pick(request, 'pickup', 'stops', ...pricingKeys),
  });
  const coupon = (await shipper.api.listCoupons()).find(({ id }) => id === request.couponId);
  return {
    expectedTotalFen: sumPriceLines(applyCoupon(quote.priceLines, coupon ?? null)),
    ...request,
  };
}

export async function bookOrder(
  stack: Stack,
  shipper: Shipper,
  overrides: Partial<OrderRequest> = {},
): Promise<Order> {
  const order = await shipper.api.bookOrder({
    body: await buildOrderRequest(stack, shipper, overrides),
  });
  await stack.server.worker.drain();
  return order;
}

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
