import type { Order } from '@coldchain/contract';
import { isCityCode, isTempBand, SERVICE_TYPES, toYuanDecimal } from '@coldchain/domain';
import { randomUUID } from 'expo-crypto';

import { listCityCodes } from '../orders/order-text';
import { findSeparateMailingAddress } from '../paper-receipt/mailing-address';
import type { Draft } from './draft';
import { toAddress } from './draft-addresses';
import { toTypedTempRange } from './draft-temp-target';

/** False if `order` has a service type, band or city that only a newer version of the app knows. */
export function canCopyOrder(order: Order): boolean {
  return (
    SERVICE_TYPES.includes(order.serviceType) &&
    isTempBand(order.tempBand) &&
    listCityCodes(order).every(isCityCode)
  );
}

/** Copies everything except the window, the latest arrival, the appointment, the coupon and the request id. */
export function copyOrderToDraft(order: Order): Draft {
  const mailingAddress = findSeparateMailingAddress(order);
  const keyedStops = order.stops.map((stop) => ({ ...stop, key: randomUUID() }));

  return {
    requestId: null,
    isUneditedCopy: true,
    furthestStep: 'summary',
    serviceType: order.serviceType,
    pickup: toAddress(order.pickup),
    stops: keyedStops.map(({ address, key }) => ({ ...toAddress(address), key })),
    goodsCategory: order.goodsCategory,
    tempBand: order.tempBand,
    tempRange: order.tempRange ? toTypedTempRange(order) : undefined,
    weightKg: String(order.weightKg),
    volumeM3: String(order.volumeM3),
    pieces: String(order.pieces),
    piecesByStopKey: Object.fromEntries(
      keyedStops.map(({ key, pieces }) => [key, String(pieces ?? '')]),
    ),
    goodsName: order.goodsName ?? '',
    driverNote: order.driverNote ?? '',
    reference: order.reference ?? '',
    vehicleLengthM: order.vehicleLengthM,
    window: null,
    receiptReturn: order.receiptReturn,
    mailingAddress: mailingAddress && toAddress(mailingAddress),
    declaredValueYuan: order.declaredValueFen === null ? '' : toYuanDecimal(order.declaredValueFen),
    hasWarehouseDelivery: order.warehouseDelivery !== null,
    warehouseName: order.warehouseDelivery?.name ?? '',
    appointmentNo: '',
    couponChoice: null,
  };
}
