import { REFUND_REASONS } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  countField,
  definePage,
  fenField,
  idField,
  instantField,
  pageQueryFields,
  signedFenField,
  stringField,
  totalFenField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { awardFields, claimStateField } from '../billing/claim-schemas';
import { couponTermsFields } from '../booking/coupons';
import { arrivalWarningSchema } from '../booking/latest-arrival';
import {
  closeOutcomeField,
  deliveryExceptionField,
  matchNoticeField,
  statusNoteSchema,
} from '../booking/orders';
import { mailingSchema } from '../dispatch/paper-receipts';
import { receiptFindingsFields } from '../dispatch/receipts';
import { alertSchema } from '../monitoring/alerts';

export const MESSAGE_TYPES = [
  'matched',
  'unmatched',
  'address_accepted',
  'address_declined',
  'address_lapsed',
  'weight_proposed',
  'weight_withdrawn',
  'no_show',
  'arrival_at_risk',
  'departure_wait',
  'released',
  'rematched',
  'cancelled',
  'colleague_cancelled',
  'transferred',
  'driver_changed',
  'closed',
  'temperature_alert',
  'unloaded',
  'delivery_exception',
  'paper_receipt_mailed',
  'invoice_issued',
  'invoice_rejected',
  'invoice_reversed',
  'invoice_reversal_refused',
  'invoice_email_failed',
  'refunded',
  'bank_transfer_confirmed',
  'bank_transfer_rejected',
  'claim_updated',
  'price_adjusted',
  'payment_reminder',
  'booking_paused',
  'coupon_granted',
  'account_suspended',
  'account_reinstated',
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

export const MAX_MESSAGES_PER_REQUEST = 100;
export const MAX_UNREAD_COUNT = 100;

const messageSchema = defineObject({
  id: idField,
  seq: countField.description("Counts the member's messages from 1, without gaps"),
  type: defineEnum(MESSAGE_TYPES),
  orderId: allowNull(idField).description('Null if the message is about the account'),
  orderNumber: allowNull(stringField),
  createdAt: instantField,
  readAt: allowNull(instantField),
  muted: booleanField.description('Its topic was turned off, so no notification is shown'),
  details: defineObject({
    alert: allowMissing(alertSchema),
    arrival: allowMissing(arrivalWarningSchema),
    matchNotice: allowMissing(matchNoticeField),
    statusNote: allowMissing(statusNoteSchema),
    receipt: allowMissing(defineObject(receiptFindingsFields)),
    deliveryException: deliveryExceptionField,
    mailing: allowMissing(mailingSchema),
    vehicle: allowMissing(defineObject({ plate: stringField, driverName: stringField })),
    closure: allowMissing(defineObject({ outcome: closeOutcomeField, chargeFen: fenField })),
    invoiceId: allowMissing(idField),
    coupon: allowMissing(defineObject(couponTermsFields)),
    suspensionReason: allowMissing(stringField),
    claim: allowMissing(defineObject({ id: idField, state: claimStateField, ...awardFields })),
    adjustment: allowMissing(
      defineObject({ amountFen: signedFenField, reason: stringField, chargedFen: fenField }),
    ),
    overdue: allowMissing(
      defineObject({
        orderCount: countField,
        amountFen: totalFenField,
        pausesAt: allowNull(instantField),
      }).description('Covers the whole account. `orderId` is the oldest of these orders.'),
    ),
    bankTransfer: allowMissing(
      defineObject({
        paymentId: idField,
        reference: stringField,
        amountFen: fenField.description('The amount received, or else the amount requested'),
        refundFen: fenField,
        dueFen: totalFenField.description('What is still unpaid on its orders'),
        rejectionReason: allowNull(stringField),
      }),
    ),
    refund: allowMissing(
      defineObject({
        amountFen: fenField,
        reason: defineEnum(REFUND_REASONS),
        isManual: allowMissing(booleanField.description("Sent from the operator's bank")),
        orderCount: allowMissing(countField.description('`orderId` is the first of these orders')),
      }),
    ),
  }),
});
export type Message = Infer<typeof messageSchema>;

const inboxSummarySchema = defineObject({
  unreadCount: countField.description(`Counts up to ${MAX_UNREAD_COUNT}`),
  lastSeq: countField.description('0 if there are no messages'),
});
export type InboxSummary = Infer<typeof inboxSummarySchema>;

const messageRangeSchema = defineObject({ firstSeq: countField, lastSeq: countField });
export type MessageRange = Infer<typeof messageRangeSchema>;

export const messageEndpoints = {
  listMessagesAfter: {
    summary: `List up to ${MAX_MESSAGES_PER_REQUEST} messages after a sequence number, oldest first`,
    method: 'GET',
    path: '/v1/messages',
    access: 'shipper',
    permission: 'view',
    query: defineObject({ afterSeq: countField }),
    reply: defineList(messageSchema),
  },
  listInbox: {
    summary: "List the member's messages, newest first",
    method: 'GET',
    path: '/v1/inbox',
    access: 'shipper',
    permission: 'view',
    query: defineObject(pageQueryFields),
    reply: definePage(messageSchema),
  },
  getInboxSummary: {
    summary: 'Get the unread count and the newest sequence number',
    method: 'GET',
    path: '/v1/inbox/summary',
    access: 'shipper',
    permission: 'view',
    reply: inboxSummarySchema,
  },
  markMessagesRead: {
    summary: 'Mark the messages from firstSeq to lastSeq, inclusive, as read',
    method: 'POST',
    path: '/v1/inbox/read',
    access: 'shipper',
    permission: 'view',
    body: messageRangeSchema,
  },
} as const satisfies EndpointTable;
