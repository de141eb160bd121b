import {
  arrivalFields,
  destinationFields,
  type Conditions,
  type Stop,
  type TrackedDelivery,
} from '@coldchain/contract';
import {
  findStopForecast,
  findStopPieces,
  isOnBoard,
  type OrderStatus,
  type TemperatureRecord,
} from '@coldchain/domain';

import { getOrderRow, getStop, type OrderRow } from '../../modules/booking';
import { getStopPlate, listReceipts } from '../../modules/dispatch';
import {
  getConditions,
  getTemperatureRecord,
  type ArrivalEstimator,
  type TrackingContext,
} from '../../modules/monitoring';
import { pickFields } from '../../platform/database/rows';
import { isAtOtherAddress } from './position-visibility';

/** The position is withheld at the pickup and at other stops, where it would reveal an address. */
async function getVisibleConditions(
  context: TrackingContext,
  order: OrderRow,
): Promise<Conditions> {
  const isDelivered = getStop(order, context.stopSeq).unloadedAt !== null;
  if (!isOnBoard(order.status) || isDelivered) return { latestReadings: [], position: null };

  const { position, ...sensorConditions } = await getConditions(context, order.id);
  const isPositionVisible =
    position !== null &&
    order.status === 'in_transit' &&
    !isAtOtherAddress(order, context.stopSeq, position);
  return { ...sensorConditions, position: isPositionVisible ? position : null };
}

/** A delivery whose goods were lost will not take place, like a cancelled one. */
function getDeliveryStatus({ status, closeOutcome }: OrderRow, { unloadedAt }: Stop): OrderStatus {
  if (unloadedAt) return 'unloaded';
  return closeOutcome === 'lost' ? 'cancelled' : status;
}

export async function getTrackedDelivery(
  context: TrackingContext,
  estimateOrderArrivals: ArrivalEstimator,
): Promise<TrackedDelivery> {
  const order = await getOrderRow(context, context.orderId);
  const stop = getStop(order, context.stopSeq);
  const { seq, address, arrivedAt, unloadedAt } = stop;
  const status = getDeliveryStatus(order, stop);

  const [conditions, estimates, receipts] = await Promise.all([
    getVisibleConditions(context, order),
    arrivedAt ? [] : estimateOrderArrivals(context, order),
    listReceipts(context, order.id),
  ]);
  const estimate = estimates.find(({ stopSeq }) => stopSeq === seq);

  return {
    orderNumber: order.number,
    status,
    destination: pickFields(address, destinationFields),
    goodsName: order.goodsName,
    pieces: findStopPieces(order, stop),
    plate: status === 'cancelled' ? null : await getStopPlate(context, order, seq),
    lateSteps: order.lateSteps.filter(({ kind, stopSeq }) => kind === 'pickup' || stopSeq === seq),
    pickedUpAt: order.pickedUpAt,
    arrivedAt: status === 'cancelled' ? null : arrivedAt,
    unloadedAt,
    arrival: estimate ? pickFields(estimate, arrivalFields) : null,
    forecast: estimate ? null : findStopForecast(order, stop, context.clock.now()),
    tempBand: order.tempBand,
    tempRange: order.tempRange,
    ...conditions,
    receipt: receipts.find(({ stopSeq }) => stopSeq === seq) ?? null,
  };
}

/** For a consignee, the monitoring window ends when their own stop is unloaded. */
export async function getTrackedTemperature(context: TrackingContext): Promise<TemperatureRecord> {
  const order = await getOrderRow(context, context.orderId);
  return getTemperatureRecord(context, {
    ...order,
    lateSteps: order.lateSteps.filter(({ stopSeq }) => stopSeq === context.stopSeq),
    unloadedAt: getStop(order, context.stopSeq).unloadedAt ?? order.unloadedAt,
  });
}
