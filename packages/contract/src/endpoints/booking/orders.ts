import {
  CHANGE_KINDS,
  CLAIM_STATES,
  DELIVERY_EXCEPTIONS,
  CLOSE_OUTCOMES,
  GOODS_CATEGORIES,
  HANDLING_KINDS,
  MATCH_NOTICES,
  MAX_STOPS,
  ORDER_STATUSES,
} from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  countField,
  defineText,
  fenField,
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
} from '../../schema';
import { actingMemberField } from '../identity/member-names';
import { arrivalRiskField, latestArrivalField } from './latest-arrival';
import { addressFields, addressInputSchema, definePlaceInput, namedAddressSchema } from './places';
import { defineStopList, pricingFields, quoteFields, splitAdviceField } from './quotes';
import { tempTargetFields } from './temp-target';
import { departureField, requestedDepartureField } from './timetable';

export const MAX_PIECES = 1_000_000;
export const MAX_GOODS_NAME_LENGTH = 40;
export const MAX_DRIVER_NOTE_LENGTH = 200;

export const orderStatusField = defineEnum(ORDER_STATUSES);
export const matchNoticeField = defineEnum(MATCH_NOTICES);
export const deliveryExceptionField = allowMissing(
  allowNull(defineEnum(DELIVERY_EXCEPTIONS)),
).description(
  "The most severe outcome of the order's receipts. `noted` stands for exception notes alone.",
);
export const orderClaimStateField = allowMissing(allowNull(defineEnum(CLAIM_STATES))).description(
  'Of the newest claim in progress, or else of the newest one that was decided. A later exception clears a decided one.',
);
export const pendingChangeKindField = allowMissing(allowNull(defineEnum(CHANGE_KINDS))).description(
  'A proposed `address` awaits the carrier, and a proposed `weight` the shipper',
);
export const closeOutcomeField = defineEnum(CLOSE_OUTCOMES);
export const orderCloseOutcomeField = allowMissing(allowNull(closeOutcomeField)).description(
  'Set if operations closed the trip. With `lost`, the status `unloaded` and `unloadedAt` mean only that the trip has ended.',
);
export const referenceTextField = defineText(60);
export const referenceField = allowNull(referenceTextField);
/** Stops are numbered from 1 in delivery order. */
export const stopSeqField = countField.min(1).max(MAX_STOPS.dedicated);

export const windowFields = { windowStart: instantField, windowEnd: instantField };
export const goodsFields = {
  goodsCategory: defineEnum(GOODS_CATEGORIES),
  goodsName: allowMissing(allowNull(defineText(MAX_GOODS_NAME_LENGTH).empty(''))),
  pieces: countField.min(1).max(MAX_PIECES),
};
export const driverNoteField = allowMissing(
  allowNull(defineText(MAX_DRIVER_NOTE_LENGTH).replace(/\s+/g, ' ').empty('')),
).description('A carrier sees it only after accepting the order. Line breaks become spaces.');
const stopPiecesField = allowMissing(goodsFields.pieces.empty(null)).description(
  "The pieces to unload at this stop. Either no stop has it, or all do and they add up to the order's `pieces`.",
);

export const orderParamsSchema = defineObject({ orderId: idField });
export const stopParamsSchema = defineObject({ orderId: idField, seq: stopSeqField });

export const orderRequestFields = {
  requestId: idField.description('Chosen by the client. A repeat returns the first order.'),
  ...pricingFields,
  ...goodsFields,
  ...windowFields,
  departure: requestedDepartureField,
  latestArrivalAt: latestArrivalField,
  pickup: addressInputSchema,
  stops: defineStopList(
    definePlaceInput(defineObject({ ...addressFields, pieces: stopPiecesField })),
  ),
  mailingAddress: allowMissing(allowNull(addressInputSchema)).description(
    'Where the paper receipt goes, with `receiptReturn`. Defaults to `pickup`.',
  ),
  reference: referenceField,
  driverNote: driverNoteField,
};

const orderRequestSchema = defineObject({
  ...orderRequestFields,
  couponId: allowNull(idField),
  expectedTotalFen: fenField.description('The price that the shipper saw, net of the coupon'),
});
export type OrderRequest = Infer<typeof orderRequestSchema>;

export const stopSchema = defineObject({
  seq: stopSeqField,
  address: namedAddressSchema,
  pieces: stopPiecesField,
  arrivedAt: allowNull(instantField),
  unloadedAt: allowNull(instantField),
});
export type Stop = Infer<typeof stopSchema>;

export const lateStepsField = allowMissing(
  defineList(
    defineObject({
      kind: defineEnum(HANDLING_KINDS),
      stopSeq: allowNull(stopSeqField),
      occurredAt: instantField,
      recordedAt: instantField,
    }),
  ),
).description('The steps that the carrier reported more than a minute after they occurred');

const paperReceiptSchema = defineObject({
  state: defineEnum(['awaiting', 'mailed', 'received', 'untracked']),
  address: namedAddressSchema,
  courier: allowNull(stringField),
  trackingNumber: allowNull(stringField),
  mailedAt: allowNull(instantField),
  receivedAt: allowNull(instantField),
});
export type PaperReceipt = Infer<typeof paperReceiptSchema>;

export const paperReceiptField = allowMissing(allowNull(paperReceiptSchema)).description(
  'Null without `receiptReturn`, and for a cancelled order',
);

export const statusNoteSchema = defineObject({
  cause: defineEnum(['released', 'rematched', 'cancelled']),
  reason: stringField,
}).description('Why the carrier or operations gave the order its status');
export type StatusNote = Infer<typeof statusNoteSchema>;

export const chargedFenField = allowMissing(allowNull(fenField)).description(
  '`finalFen` with all adjustments. It is the amount due while the order is `unloaded`.',
);

export const bankTransferTimeField = allowMissing(allowNull(instantField)).description(
  'Set while the order waits for operations to confirm a bank transfer',
);

export const orderFields = {
  id: idField,
  number: stringField,
  reference: referenceField,
  driverNote: driverNoteField,
  status: orderStatusField,
  statusNote: allowMissing(allowNull(statusNoteSchema)),
  matchNotice: allowNull(matchNoticeField),
  hasException: booleanField,
  ...pricingFields,
  ...tempTargetFields,
  ...goodsFields,
  ...windowFields,
  departure: departureField,
  latestArrivalAt: latestArrivalField,
  arrivalRisk: arrivalRiskField,
  pickup: namedAddressSchema,
  stops: defineList(stopSchema),
  ...quoteFields,
  couponId: allowNull(idField),
  quoteFen: fenField.description('The sum of `priceLines`: net of the coupon, with raises'),
  finalFen: allowNull(fenField),
  chargedFen: chargedFenField,
  bankTransferStartedAt: bankTransferTimeField,
  isInvoiceable: booleanField.description('Whether an invoice request can take the order'),
  carrierId: allowNull(idField),
  driverName: allowNull(stringField),
  driverPhone: allowNull(stringField),
  plate: allowNull(stringField),
  receiptCount: countField,
  changeCount: allowMissing(countField),
  pendingChangeKind: pendingChangeKindField,
  deliveryException: deliveryExceptionField,
  exceptionReportedAt: allowMissing(allowNull(instantField)).description(
    'When the latest receipt with an exception was uploaded',
  ),
  claimState: orderClaimStateField,
  claimFreightMultiple: allowMissing(numberField).description(
    'Without a declared value, claims are limited to this multiple of the freight',
  ),
  paperReceipt: paperReceiptField,
  invoiceId: allowNull(idField),
  timeline: defineList(defineObject({ status: orderStatusField, at: instantField })),
  bookedBy: actingMemberField,
  cancelledBy: actingMemberField,
  lateSteps: lateStepsField,
  closeOutcome: orderCloseOutcomeField,
  closeReason: allowMissing(allowNull(stringField)),
  closedAt: allowMissing(allowNull(instantField)),
  pickedUpAt: allowNull(instantField),
  unloadedAt: allowNull(instantField),
  createdAt: instantField,
  updatedAt: instantField,
};

export const orderSchema = defineObject(orderFields);
export type Order = Infer<typeof orderSchema>;

export const orderSubmissionEndpoints = {
  bookOrder: {
    summary: 'Submit an order',
    method: 'POST',
    path: '/v1/orders',
    access: 'shipper',
    permission: 'dispatch',
    body: orderRequestSchema,
    reply: defineObject({ ...orderFields, splitAdvice: splitAdviceField }),
  },
} as const satisfies EndpointTable;

export const orderEndpoints = {
  lookUpOrder: {
    summary: 'Find the order that a submission created. `order` is null if there is none yet.',
    method: 'GET',
    path: '/v1/order-lookup',
    access: 'shipper',
    permission: 'view',
    query: defineObject({ requestId: idField }),
    reply: defineObject({ order: allowNull(orderSchema) }),
  },
  getOrder: {
    summary: 'Get an order',
    method: 'GET',
    path: '/v1/orders/:orderId',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: orderSchema,
  },
  cancelOrder: {
    summary: 'Cancel an order before pickup and release its coupon',
    method: 'POST',
    path: '/v1/orders/:orderId/cancel',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    reply: orderSchema,
  },
  raiseOffer: {
    summary: 'Offer carriers more for an order that is unmatched after two hours',
    method: 'POST',
    path: '/v1/orders/:orderId/raises',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: defineObject({ amountFen: fenField.min(1) }),
    reply: orderSchema,
  },
} as const satisfies EndpointTable;
