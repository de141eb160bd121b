import type { EndpointTable } from '../endpoint';
import { instantField, numberField } from '../fields';
import { allowNull, defineList, defineObject, type Infer } from '../schema';
import { orderParamsSchema } from './orders';
import { sensorIdField } from './telemetry';

const excursionSummarySchema = defineObject({
  sensorId: sensorIdField,
  startedAt: instantField,
  lastAt: instantField,
  recoveredAt: allowNull(instantField),
  seconds: numberField,
  peakCelsius: numberField,
});
export type ExcursionSummary = Infer<typeof excursionSummarySchema>;

export const temperatureEndpoints = {
  listExcursions: {
    summary: "List an order's temperature excursions, oldest first",
    method: 'GET',
    path: '/v1/orders/:orderId/excursions',
    access: 'shipper',
    params: orderParamsSchema,
    reply: defineList(excursionSummarySchema),
  },
} as const satisfies EndpointTable;
