import { SENSOR_PROBLEM_KINDS, type Reading } from '@coldchain/domain';
import Joi from 'joi';

import type { EndpointTable } from '../../endpoint';
import {
  countField,
  idField,
  instantField,
  numberField,
  pointFields,
  SINGLE_LINE_PATTERN,
  stringField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
  type Schema,
} from '../../schema';
import { orderParamsSchema } from '../booking/orders';
import { datumField } from '../booking/places';

export const MAX_BATCH_ROWS = 1000;
export const MAX_SENSORS_PER_ORDER = 32;
export const MAX_SENSOR_ID_LENGTH = 64;

const MAX_BATCH_BYTES = 512 * 1024;

/** `sensorIdField` for a key, which JSON Schema checks by a pattern alone. */
const SENSOR_ID_PATTERN = new RegExp(`^[^\\p{Cc}\\p{Cs}]{1,${MAX_SENSOR_ID_LENGTH}}$`, 'u');
export const sensorIdField = stringField
  .max(MAX_SENSOR_ID_LENGTH)
  .pattern(SINGLE_LINE_PATTERN, 'single-line text');

const readingSchema: Schema<Reading> = defineObject({
  sensorId: sensorIdField,
  at: instantField,
  celsius: numberField,
});

export const positionSchema = defineObject({ at: instantField, ...pointFields });
export type Position = Infer<typeof positionSchema>;

const sourceVehicleField = allowMissing(idField).description(
  'The vehicle that the device is fixed to. Omit it for a device that travels with the goods.',
);

/** The server checks rows with the JSON Schema form of these, which converts no value. */
export const readingInputSchema = defineObject({
  orderId: idField,
  vehicleId: sourceVehicleField,
  sensorId: sensorIdField,
  at: instantField,
  celsius: numberField.unsafe(),
}).strict();
export type ReadingInput = Infer<typeof readingInputSchema>;

export const positionInputSchema = defineObject({
  orderId: idField,
  vehicleId: sourceVehicleField,
  at: instantField,
  ...pointFields,
  datum: datumField,
}).strict();
export type PositionInput = Infer<typeof positionInputSchema>;

export const reportedPlateField = stringField
  .max(32)
  .pattern(SINGLE_LINE_PATTERN, 'single-line text');

const temperaturesField = Joi.object<Record<string, number | null>>()
  .pattern(SENSOR_ID_PATTERN, allowNull(numberField.unsafe()))
  .max(MAX_SENSORS_PER_ORDER);

export const reportInputSchema = defineObject({
  plate: reportedPlateField,
  at: instantField,
  position: allowMissing(allowNull(defineObject({ ...pointFields, datum: datumField }))),
  temperatures: allowMissing(allowNull(temperaturesField)).description(
    'Degrees Celsius by `sensorId`. Null for a probe that gave no value.',
  ),
}).strict();
export type ReportInput = Infer<typeof reportInputSchema>;

const uncheckedRowsField = Joi.array().min(1).max(MAX_BATCH_ROWS).required();

const rejectionCodeField = defineEnum([
  'invalid_row',
  'unknown_order',
  'unknown_vehicle',
  'invalid_time',
  'future_time',
  'stale_time',
  'trip_ended',
  'other_vehicle',
  'too_many_sensors',
  'no_fix',
  'conflict',
]);
export type RejectionCode = Infer<typeof rejectionCodeField>;

const ingestResultSchema = defineObject({
  acceptedCount: countField.description('Rows durably stored, including exact repeats'),
  rejected: defineList(
    defineObject({
      index: countField,
      code: rejectionCodeField,
      message: allowMissing(stringField).description('What is wrong with an `invalid_row`'),
    }),
  ),
});
export type IngestResult = Infer<typeof ingestResultSchema>;

export const conditionsFields = {
  latestReadings: defineList(readingSchema),
  sensorProblems: allowMissing(
    defineList(defineObject({ sensorId: sensorIdField, kind: defineEnum(SENSOR_PROBLEM_KINDS) })),
  ).description('Sensors that have no valid reading, or a suspect one. Omitted if none.'),
  outgoingSensors: allowMissing(
    defineList(defineObject({ sensorId: sensorIdField, leftAt: instantField })),
  ).description('Sensors that may have stayed behind at the transfer `leftAt`. Omitted if none.'),
  position: allowNull(positionSchema),
};
const conditionsSchema = defineObject(conditionsFields);
export type Conditions = Infer<typeof conditionsSchema>;

export const telemetryEndpoints = {
  ingestReports: {
    summary:
      'Store what vehicles measured. A report counts for each order that was on board at its time.',
    method: 'POST',
    path: '/v1/carrier/reports',
    access: 'carrier',
    maxBodyBytes: MAX_BATCH_BYTES,
    body: defineObject({ reports: defineList(reportInputSchema).min(1).max(MAX_BATCH_ROWS) }),
    envelope: defineObject({ reports: uncheckedRowsField }),
    reply: ingestResultSchema,
  },
  ingestReadings: {
    summary: 'Store one or more temperature readings. A rejected row does not affect the others.',
    method: 'POST',
    path: '/v1/carrier/readings',
    access: 'carrier',
    maxBodyBytes: MAX_BATCH_BYTES,
    body: defineObject({ readings: defineList(readingInputSchema).min(1).max(MAX_BATCH_ROWS) }),
    envelope: defineObject({ readings: uncheckedRowsField }),
    reply: ingestResultSchema,
  },
  ingestPositions: {
    summary: 'Store one or more positions. A rejected row does not affect the others.',
    method: 'POST',
    path: '/v1/carrier/positions',
    access: 'carrier',
    maxBodyBytes: MAX_BATCH_BYTES,
    body: defineObject({ positions: defineList(positionInputSchema).min(1).max(MAX_BATCH_ROWS) }),
    envelope: defineObject({ positions: uncheckedRowsField }),
    reply: ingestResultSchema,
  },
  getConditions: {
    summary: "Get an order's latest position and each sensor's latest valid reading",
    method: 'GET',
    path: '/v1/orders/:orderId/conditions',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: conditionsSchema,
  },
} as const satisfies EndpointTable;
