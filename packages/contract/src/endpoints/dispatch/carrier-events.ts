import { UNASSIGNMENT_REASONS } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { booleanField, idField, instantField, numberField, pageQueryFields } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { arrivalWarningSchema } from '../booking/latest-arrival';
import { closeOutcomeField, windowFields } from '../booking/orders';
import { stopSeqField } from '../booking/orders';
import { departureField } from '../booking/timetable';
import { alertSchema } from '../monitoring/alerts';

export const carrierEventFields = {
  seq: numberField.description('Increases along the feed, with gaps'),
  type: defineEnum([
    'offer_created',
    'offer_closed',
    'order_cancelled',
    'order_transferred',
    'order_closed',
    'order_unassigned',
    'pickup_missed',
    'pickup_rescheduled',
    'arrival_at_risk',
    'paper_receipt_changed',
    'contact_changed',
    'change_proposed',
    'change_accepted',
    'change_declined',
    'change_withdrawn',
    'change_lapsed',
    'temperature_alert',
  ]),
  orderId: idField,
  createdAt: instantField,
  details: defineObject({
    offerId: allowMissing(idField),
    vehicleId: allowMissing(idField),
    endReason: allowMissing(defineEnum(UNASSIGNMENT_REASONS)),
    window: allowMissing(defineObject(windowFields)),
    departure: departureField,
    changeId: allowMissing(idField),
    stopSeq: allowMissing(allowNull(stopSeqField)).description('Null for the pickup'),
    closeOutcome: allowMissing(closeOutcomeField),
    alert: allowMissing(alertSchema),
    arrival: allowMissing(arrivalWarningSchema),
  }),
};

const carrierEventSchema = defineObject(carrierEventFields);
export type CarrierEvent = Infer<typeof carrierEventSchema>;

const carrierFeedSchema = defineObject({
  items: defineList(carrierEventSchema),
  nextCursor: numberField.description('Where to resume, also at the end of the feed'),
  hasMore: booleanField.description('Whether to read again without waiting'),
});
export type CarrierFeed = Infer<typeof carrierFeedSchema>;

export const carrierEventEndpoints = {
  listCarrierEvents: {
    summary: "List what happened to the carrier's offers and orders after a cursor, oldest first",
    method: 'GET',
    path: '/v1/carrier/events',
    access: 'carrier',
    query: defineObject(pageQueryFields),
    reply: carrierFeedSchema,
  },
} as const satisfies EndpointTable;
