import { MAX_BATCH_ROWS, type IngestResult, type ReadingInput } from '@coldchain/contract';
import { addMs, MINUTE, type Point } from '@coldchain/domain';
import chunk from 'lodash/chunk';
import max from 'lodash/max';

import type { Stack } from '../stack';
import type { Carrier } from './carriers';
import type { Shipment } from './shipments';

type ReadingTuple = [minutesAfterPickup: number, celsius: number, sensorId?: string];

export function buildReadings({ order }: Shipment, tuples: ReadingTuple[]): ReadingInput[] {
  return tuples.map(([minutes, celsius, sensorId = 'front']) => ({
    orderId: order.id,
    sensorId,
    at: addMs(order.pickedUpAt ?? order.createdAt, Math.round(minutes * MINUTE)),
    celsius,
  }));
}

/**
 * Uploads `readings` in batches, first moving the clock forward to each batch's newest timestamp,
 * and runs detection after each. Returns the rejected rows, indexed into `readings`.
 */
export async function uploadReadings(
  { clock, server }: Stack,
  carrier: Carrier,
  readings: ReadingInput[],
): Promise<IngestResult['rejected']> {
  const rejectedRows: IngestResult['rejected'] = [];

  for (const [batchIndex, batch] of chunk(readings, MAX_BATCH_ROWS).entries()) {
    const newestAt = max(batch.map(({ at }) => at));
    if (newestAt && newestAt > clock.now()) await clock.setTime(newestAt);

    const { rejected } = await carrier.api.ingestReadings({ body: { readings: batch } });
    const offset = batchIndex * MAX_BATCH_ROWS;
    rejectedRows.push(...rejected.map(({ index, code }) => ({ index: offset + index, code })));
    await server.worker.drain();
  }
  return rejectedRows;
}

export function reportReadings(
  stack: Stack,
  shipment: Shipment,
  tuples: ReadingTuple[],
): Promise<IngestResult['rejected']> {
  return uploadReadings(stack, shipment.carrier, buildReadings(shipment, tuples));
}

export function reportPosition(
  { clock }: Pick<Stack, 'clock'>,
  { carrier, params }: Shipment,
  { lat, lng }: Point,
): Promise<IngestResult> {
  const positions = [{ ...params, at: clock.now(), lat, lng, datum: 'bd09' as const }];
  return carrier.api.ingestPositions({ body: { positions } });
}
