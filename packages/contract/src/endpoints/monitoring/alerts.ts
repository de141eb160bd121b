import { ALERT_KINDS, type Alert } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  defineText,
  idField,
  instantField,
  numberField,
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
import { actingMemberField } from '../identity/member-names';
import { sensorIdField } from './telemetry';

export const MAX_ACKNOWLEDGEMENT_NOTE_LENGTH = 200;
export const MAX_ALERTS_PER_ACKNOWLEDGEMENT = 500;

const alertFields = {
  id: idField,
  kind: defineEnum(ALERT_KINDS),
  sensorId: allowNull(sensorIdField),
  celsius: allowNull(numberField),
  since: instantField,
  late: booleanField.description('Detected from readings that arrived late'),
};

export const alertSchema: Schema<Alert> = defineObject(alertFields);

export const alertRecordSchema = defineObject({
  ...alertFields,
  raisedAt: instantField,
  acknowledgedAt: allowNull(instantField),
  acknowledgedBy: actingMemberField,
  acknowledgementNote: allowNull(stringField),
});
export type AlertRecord = Infer<typeof alertRecordSchema>;

export const alertNotificationSchema = defineObject({
  channel: defineEnum(['app', 'sms', 'call']),
  recipient: defineEnum(['member', 'second_contact', 'driver']),
  userId: allowNull(idField).description("A member's id. `listMemberNames` has her name."),
  name: allowNull(stringField).description("A driver's name, or a second contact's masked number"),
  status: defineEnum([
    'sending',
    'accepted',
    'delivered',
    'answered',
    'unanswered',
    'failed',
  ]).description(
    '`sending`: the provider has not confirmed it. `accepted`: sent, but not known to have arrived.',
  ),
  sentAt: instantField,
  alertIds: defineList(idField).description("The order's alerts that it covers"),
});
export type AlertNotification = Infer<typeof alertNotificationSchema>;

export const acknowledgementRequestSchema = defineObject({
  alertIds: defineList(idField).min(1).max(MAX_ALERTS_PER_ACKNOWLEDGEMENT),
  note: allowMissing(
    defineText(MAX_ACKNOWLEDGEMENT_NOTE_LENGTH)
      .replace(/\s+/g, ' ')
      .empty(['', null])
      .description('The action taken. Line breaks become spaces.'),
  ),
});
export type AcknowledgementRequest = Infer<typeof acknowledgementRequestSchema>;

export const alertEndpoints = {
  listOrderAlerts: {
    summary: "List an order's alerts, oldest first",
    method: 'GET',
    path: '/v1/orders/:orderId/alerts',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(alertRecordSchema),
  },
  listAlertNotifications: {
    summary: "List who was told of an order's alerts, how and when, oldest first",
    method: 'GET',
    path: '/v1/orders/:orderId/alerts/notifications',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(alertNotificationSchema),
  },
  acknowledgeAlerts: {
    summary: "Acknowledge alerts permanently, and list the order's alerts",
    method: 'POST',
    path: '/v1/orders/:orderId/alerts/acknowledgements',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: acknowledgementRequestSchema,
    reply: defineList(alertRecordSchema),
  },
} as const satisfies EndpointTable;
