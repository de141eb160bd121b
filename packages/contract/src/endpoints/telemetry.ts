import type { Reading } from '@coldchain/domain';

import type { EndpointTable } from '../endpoint';
import {
  countField,
  idField,
  instantField,
  numberField,
  pointFields,
  SINGLE_LINE_PATTERN,
  stringField,
} from '../fields';
import {
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
  type Schema,
} from '../schema';
import { orderParamsSchema } from './orders';
import { datumField } from './places';

export const MAX_BATCH_ROWS = 1000;
export const MAX_SENSORS_PER_ORDER = 32;

const MAX_BATCH_BYTES = 512 * 1024;

export const sensorIdField = stringField.max(64).pattern(SINGLE_LINE_PATTERN, 'single-line text');

const readingFields = { sensorId: sensorIdField, at: instantField, celsius: numberField };
export const readingSchema: Schema<Reading> = defineObject(readingFields);

export const positionSchema = defineObject({ at: instantField, ...pointFields });
export type Position = Infer<typeof positionSchema>;

const readingInputSchema = defineObject({ orderId: idField, ...readingFields });
export type ReadingInput = Infer<typeof readingInputSchema>;

const positionInputSchema = defineObject({
  orderId: idField,
  at: instantField,
  ...pointFields,
  datum: datumField,
});
export type PositionInput = Infer<typeof positionInputSchema>;

const rejectionCodeField = defineEnum([
  'unknown_order',
  'invalid_time',
  'future_time',
  'stale_time',
  'too_many_sensors',
  'no_fix',
  'conflict',
]);
export type RejectionCode = Infer<typeof rejectionCodeField>;

const ingestResultSchema = defineObject({
  acceptedCount: countField.description('Rows durably stored, including exact repeats'),
  rejected: defineList(defineObject({ index: countField, code: rejectionCodeField })),
});
export type IngestResult = Infer<typeof ingestResultSchema>;

const conditionsSchema = defineObject({
  latestReadings: defineList(readingSchema),
  position: allowNull(positionSchema),
});
export type Conditions = Infer<typeof conditionsSchema>;

export const telemetryEndpoints = {
  ingestReadings: {
    summary: 'Store one or more temperature readings. A rejected row does not affect the others.',
    method: 'POST',
    path: '/v1/carrier/readings',
    access: 'carrier',
    maxBodyBytes: MAX_BATCH_BYTES,
    isHighVolume: true,
    body: defineObject({ readings: defineList(readingInputSchema).min(1).max(MAX_BATCH_ROWS) }),
    reply: ingestResultSchema,
  },
  ingestPositions: {
    summary: 'Store one or more positions. A rejected row does not affect the others.',
    method: 'POST',
    path: '/v1/carrier/positions',
    access: 'carrier',
    maxBodyBytes: MAX_BATCH_BYTES,
    isHighVolume: true,
    body: defineObject({ positions: defineList(positionInputSchema).min(1).max(MAX_BATCH_ROWS) }),
    reply: ingestResultSchema,
  },
  getConditions: {
    summary: "Get an order's latest position and each sensor's latest valid reading",
    method: 'GET',
    path: '/v1/orders/:orderId/conditions',
    access: 'shipper',
    params: orderParamsSchema,
    reply: conditionsSchema,
  },
} as const satisfies EndpointTable;
