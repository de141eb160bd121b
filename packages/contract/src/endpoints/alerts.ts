import { ALERT_KINDS, type Alert } from '@coldchain/domain';

import type { EndpointTable } from '../endpoint';
import { booleanField, idField, instantField, numberField } from '../fields';
import { allowNull, defineEnum, defineList, defineObject, type Schema } from '../schema';
import { orderParamsSchema } from './orders';
import { sensorIdField } from './telemetry';

export const alertSchema: Schema<Alert> = defineObject({
  id: idField,
  kind: defineEnum(ALERT_KINDS),
  sensorId: allowNull(sensorIdField),
  celsius: allowNull(numberField),
  since: instantField,
  late: booleanField.description('Detected from readings that arrived late'),
});

export const alertEndpoints = {
  listOrderAlerts: {
    summary: "List an order's alerts, oldest first",
    method: 'GET',
    path: '/v1/orders/:orderId/alerts',
    access: 'shipper',
    params: orderParamsSchema,
    reply: defineList(alertSchema),
  },
} as const satisfies EndpointTable;
