import type { TemperatureRecord } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { booleanField, countField, instantField, numberField, stringField } from '../../fields';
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
import { actingMemberField } from '../identity/member-names';
import { tempTargetFields } from '../booking/temp-target';
import { sensorIdField } from './telemetry';

export const MAX_LISTED_EXCURSIONS = 10_000;
export const MAX_EXCURSION_HISTORY_ENTRIES = 200;

const timeRangeFields = { from: instantField, to: instantField };

const sensorSeriesSchema = defineObject({
  sensorId: sensorIdField,
  segments: defineList(
    defineList(defineObject({ timeMs: numberField, celsius: numberField })),
  ).description('The thinned readings, oldest first. A new segment starts after each gap.'),
  statistics: defineObject({
    readingCount: countField,
    minCelsius: allowNull(numberField),
    maxCelsius: allowNull(numberField),
    meanCelsius: allowNull(numberField),
    outOfBandCount: countField,
    outOfBandSeconds: numberField,
    gapCount: countField,
    noDataSeconds: numberField,
    faultCount: countField,
    faultPeriodCount: countField,
  }),
  gaps: defineList(defineObject(timeRangeFields)),
  faultPeriods: defineList(
    defineObject({
      ...timeRangeFields,
      readingCount: countField,
      reportedValue: numberField.unsafe(),
    }),
  ),
  suspectPeriods: allowMissing(
    defineList(defineObject({ ...timeRangeFields, celsius: numberField })),
  ).description('Periods in which the probe repeated one value after a step. Omitted if none.'),
});

export const temperatureRecordSchema: Schema<TemperatureRecord> = defineObject({
  ...tempTargetFields,
  range: defineObject(timeRangeFields),
  series: defineList(sensorSeriesSchema),
  transferTimes: allowMissing(defineList(instantField)).description(
    'When the goods changed vehicles within `range`',
  ),
  excludedReadings: allowMissing(
    defineObject({
      ...timeRangeFields,
      outOfBandCount: allowMissing(countField),
      peakCelsius: allowMissing(numberField),
    }),
  ).description(
    "Out-of-band readings between the unloading and its late report. Omitted if none. The count and the peak leave out the vehicle's reports.",
  ),
});

const recordQuerySchema = defineObject({
  from: allowMissing(instantField),
  to: allowMissing(instantField),
  sensorId: allowMissing(sensorIdField.description('Defaults to every sensor')),
});
export type TemperatureRecordQuery = Infer<typeof recordQuerySchema>;

const excursionFields = {
  sensorId: sensorIdField,
  startedAt: instantField,
  lastAt: instantField,
  recoveredAt: allowNull(instantField),
  seconds: numberField,
  peakCelsius: numberField.description('The reading furthest from the band'),
  oppositePeakCelsius: allowMissing(allowNull(numberField)).description(
    'The extreme on the other side of the band, if the excursion crossed it',
  ),
};

const excursionSummarySchema = defineObject(excursionFields);
export type ExcursionSummary = Infer<typeof excursionSummarySchema>;

const excursionEntrySchema = defineObject({
  ...excursionFields,
  revisedAt: allowNull(instantField).description(
    'When this excursion was revised. If set, the entry is what alerted, not what is current.',
  ),
  revisionCause: allowMissing(defineEnum(['late_readings', 'unloading', 'transfer'])).description(
    'With `revisedAt`: late readings split the excursion, or it extends past the last unloading or a transfer from its vehicle',
  ),
  isSensorReplaced: allowMissing(booleanField).description(
    'True if its sensor stayed with an earlier vehicle. Otherwise omitted.',
  ),
  late: booleanField.description('Detected from readings that arrived late'),
  acknowledgedAt: allowNull(instantField),
  acknowledgedBy: actingMemberField,
  acknowledgementNote: allowNull(stringField),
});
export type ExcursionEntry = Infer<typeof excursionEntrySchema>;

const excursionHistorySchema = defineObject({
  entries: defineList(excursionEntrySchema).description(
    `The ${MAX_EXCURSION_HISTORY_ENTRIES} longest, oldest first`,
  ),
  currentCount: countField,
  revisedCount: countField,
});
export type ExcursionHistory = Infer<typeof excursionHistorySchema>;

export const temperatureEndpoints = {
  getTemperatureRecord: {
    summary: "Get each sensor's thinned readings, statistics, gaps and faults in a time range",
    method: 'GET',
    path: '/v1/orders/:orderId/temperature',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    query: recordQuerySchema,
    reply: temperatureRecordSchema,
  },
  listExcursions: {
    summary: `List an order's first ${MAX_LISTED_EXCURSIONS} temperature excursions, oldest first`,
    method: 'GET',
    path: '/v1/orders/:orderId/excursions',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(excursionSummarySchema),
  },
  getExcursionHistory: {
    summary: "Get an order's current and revised excursions, each with its acknowledgement",
    method: 'GET',
    path: '/v1/orders/:orderId/excursion-history',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: excursionHistorySchema,
  },
} as const satisfies EndpointTable;
