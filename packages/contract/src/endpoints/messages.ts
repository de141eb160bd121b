import type { EndpointTable } from '../endpoint';
import { countField, idField, instantField, stringField } from '../fields';
import { allowMissing, defineEnum, defineList, defineObject, type Infer } from '../schema';
import { alertSchema } from './alerts';
import { matchNoticeField } from './orders';

export const MESSAGE_TYPES = [
  'matched',
  'unmatched',
  'temperature_alert',
  'unloaded',
  'invoice_issued',
  'invoice_rejected',
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

export const MAX_MESSAGES_PER_REQUEST = 100;

const messageSchema = defineObject({
  id: idField,
  seq: countField.description("Counts the shipper's messages from 1, without gaps"),
  type: defineEnum(MESSAGE_TYPES),
  orderId: idField,
  orderNumber: stringField,
  createdAt: instantField,
  details: defineObject({
    alert: allowMissing(alertSchema),
    matchNotice: allowMissing(matchNoticeField),
    invoiceId: allowMissing(idField),
  }),
});
export type Message = Infer<typeof messageSchema>;

export const messageEndpoints = {
  listMessagesAfter: {
    summary: `List up to ${MAX_MESSAGES_PER_REQUEST} messages after a sequence number, oldest first`,
    method: 'GET',
    path: '/v1/messages',
    access: 'shipper',
    query: defineObject({ afterSeq: countField }),
    reply: defineList(messageSchema),
  },
} as const satisfies EndpointTable;
