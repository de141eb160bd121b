import { PAYMENT_FAILURES, PAYMENT_STATES, REFUND_REASONS, REFUND_STATES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  definePage,
  fenField,
  idField,
  instantField,
  pageQueryFields,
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
import { orderParamsSchema } from '../booking/orders';

export const paymentFields = {
  id: idField,
  orderId: idField,
  orderNumber: stringField,
  state: defineEnum(PAYMENT_STATES),
  failure: allowNull(defineEnum(PAYMENT_FAILURES)),
  amountFen: fenField.description('The amount requested'),
  paidFen: allowNull(fenField.description('The amount that the gateway collected')),
  providerRef: stringField,
  payUrl: stringField,
  createdAt: instantField,
  paidAt: allowNull(instantField),
  refundedAt: allowNull(instantField),
};

const paymentSchema = defineObject(paymentFields);
export type Payment = Infer<typeof paymentSchema>;

const refundSchema = defineObject({
  id: idField,
  amountFen: fenField,
  reason: defineEnum(REFUND_REASONS),
  state: defineEnum(REFUND_STATES),
  createdAt: instantField,
  refundedAt: allowNull(instantField),
});
export type Refund = Infer<typeof refundSchema>;

export const paymentRecordSchema = defineObject({
  ...paymentFields,
  refunds: allowMissing(defineList(refundSchema)),
  failedRefundFen: allowMissing(
    fenField.description('The part of the failed refunds that no later refund has replaced'),
  ),
});
export type PaymentRecord = Infer<typeof paymentRecordSchema>;

const paymentRequestSchema = defineObject({
  expectedAmountFen: allowMissing(
    fenField.description('The amount that the shipper saw. Another amount due is `price_changed`.'),
  ),
});

const startedPaymentSchema = defineObject({
  ...paymentFields,
  appPayUrl: stringField.description(
    'The same checkout as `payUrl`, but it returns the payer to the phone app',
  ),
});
export type StartedPayment = Infer<typeof startedPaymentSchema>;

export const paymentEndpoints = {
  startPayment: {
    summary:
      'Start paying an unloaded order. Returns the pending payment, or replaces it if an account has failed to pay it.',
    method: 'POST',
    path: '/v1/orders/:orderId/payments',
    access: 'shipper',
    permission: 'billing',
    params: orderParamsSchema,
    body: allowMissing(paymentRequestSchema),
    reply: startedPaymentSchema,
  },
  confirmPayment: {
    summary: 'Query the gateway for the result of a payment, and settle the order if it is paid',
    method: 'POST',
    path: '/v1/payments/:paymentId/confirm',
    access: 'shipper',
    permission: 'billing',
    params: defineObject({ paymentId: idField }),
    reply: paymentSchema,
  },
  listPayments: {
    summary: "List the shipper's payments, newest first",
    method: 'GET',
    path: '/v1/payments',
    access: 'shipper',
    permission: 'billing',
    query: defineObject({ orderId: allowMissing(idField), ...pageQueryFields }),
    reply: definePage(paymentRecordSchema),
  },
  getPaymentReturnPage: {
    summary: 'Get the page that opens an order in the phone app after its checkout',
    method: 'GET',
    path: '/v1/orders/:orderId/payment-return',
    access: 'guest',
    params: orderParamsSchema,
    produces: ['text/html'],
  },
  receivePaymentCallback: {
    summary: "Receive the payment gateway's signed callback",
    method: 'POST',
    path: '/v1/payment-callbacks',
    access: 'guest',
    consumes: ['application/x-www-form-urlencoded'],
    produces: ['text/plain'],
  },
} as const satisfies EndpointTable;
