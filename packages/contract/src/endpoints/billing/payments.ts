import {
  ALLOCATION_KINDS,
  MAX_ORDERS_PER_PAYMENT,
  PAYMENT_FAILURES,
  PAYMENT_PROVIDERS,
  PAYMENT_STATES,
  REFUND_REASONS,
  REFUND_STATES,
} from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  cityCodeField,
  countField,
  definePage,
  fenField,
  idField,
  instantField,
  pageQueryFields,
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
import { deliveryExceptionField, orderParamsSchema, referenceField } from '../booking/orders';
import { payeeSchema } from './claim-schemas';

const providerField = defineEnum(PAYMENT_PROVIDERS);
export const paymentParamsSchema = defineObject({ paymentId: idField });

export const paymentFields = {
  id: idField,
  orderId: idField.description('The first of its orders'),
  orderNumber: stringField,
  orderCount: allowMissing(countField),
  provider: allowMissing(providerField),
  state: defineEnum(PAYMENT_STATES),
  failure: allowNull(defineEnum(PAYMENT_FAILURES)),
  rejectionReason: allowMissing(allowNull(stringField)),
  amountFen: fenField.description('The amount requested'),
  paidFen: allowNull(fenField.description('The amount collected')),
  providerRef: stringField.description('For a bank transfer, the reference to put in the remark'),
  payUrl: stringField.allow('').description('Empty for a bank transfer'),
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

const paymentRecordFields = {
  ...paymentFields,
  refunds: allowMissing(defineList(refundSchema)),
  failedRefundFen: allowMissing(
    fenField.description('The part of the failed refunds that no later refund has replaced'),
  ),
};

export const paymentRecordSchema = defineObject(paymentRecordFields);
export type PaymentRecord = Infer<typeof paymentRecordSchema>;

const orderLabelFields = {
  id: idField,
  number: stringField,
  reference: referenceField,
  cityCodes: defineList(cityCodeField),
};

const paymentDetailSchema = defineObject({
  ...paymentRecordFields,
  payee: allowMissing(payeeSchema).description('The account that a pending bank transfer goes to'),
  orders: defineList(
    defineObject({
      ...orderLabelFields,
      amountFen: fenField.description('The amount requested for this order'),
      dueFen: fenField.description('What is unpaid on it now'),
      isPending: booleanField.description('Whether the order still waits for this payment'),
      outcome: allowNull(defineEnum(ALLOCATION_KINDS)).description(
        'What became of the money for this order. All but a `settlement` is refunded.',
      ),
    }),
  ),
});
export type PaymentDetail = Infer<typeof paymentDetailSchema>;

const payableOrderSchema = defineObject({
  ...orderLabelFields,
  chargedFen: fenField,
  chargedAt: instantField,
  hasOpenClaim: booleanField,
  deliveryException: deliveryExceptionField,
  hasPendingTransfer: booleanField,
});
export type PayableOrder = Infer<typeof payableOrderSchema>;

export const MAX_PENDING_TRANSFER_LINKS = 3;

const amountDueSchema = defineObject({
  orderCount: countField,
  amountFen: totalFenField,
  pendingTransferFen: totalFenField.description('The part that waits for a bank transfer'),
  pendingTransfers: defineList(
    defineObject({ paymentId: idField, reference: stringField }),
  ).description(`The oldest ${MAX_PENDING_TRANSFER_LINKS}`),
});
export type AmountDue = Infer<typeof amountDueSchema>;

const paymentRequestFields = {
  provider: allowMissing(providerField.description('Defaults to `alipay`')),
  expectedAmountFen: allowMissing(
    fenField.description('The amount that the shipper saw. Another amount due is `price_changed`.'),
  ),
};

const batchPaymentRequestSchema = defineObject({
  ...paymentRequestFields,
  orderIds: defineList(idField).min(1).max(MAX_ORDERS_PER_PAYMENT).unique(),
});
export type BatchPaymentRequest = Infer<typeof batchPaymentRequestSchema>;

const startedPaymentSchema = defineObject({
  ...paymentFields,
  appPayUrl: stringField
    .allow('')
    .description('The same checkout as `payUrl`, but it returns the payer to the phone app'),
});
export type StartedPayment = Infer<typeof startedPaymentSchema>;

export const paymentEndpoints = {
  getAmountDue: {
    summary: 'Get the total of the unpaid orders',
    method: 'GET',
    path: '/v1/amount-due',
    access: 'shipper',
    permission: 'billing',
    reply: amountDueSchema,
  },
  listUnpaidOrders: {
    summary: 'List every unpaid order, oldest first',
    method: 'GET',
    path: '/v1/unpaid-orders',
    access: 'shipper',
    permission: 'billing',
    reply: defineList(payableOrderSchema),
  },
  listPaymentProviders: {
    summary: 'List the payment methods that the platform offers',
    method: 'GET',
    path: '/v1/payment-providers',
    access: 'shipper',
    permission: 'billing',
    reply: defineList(providerField),
  },
  startPayment: {
    summary:
      'Start paying an unloaded order. Returns the pending payment, or replaces it if an account has failed to pay it.',
    method: 'POST',
    path: '/v1/orders/:orderId/payments',
    access: 'shipper',
    permission: 'billing',
    params: orderParamsSchema,
    body: allowMissing(defineObject(paymentRequestFields)),
    reply: startedPaymentSchema,
  },
  startBatchPayment: {
    summary:
      'Start one payment for several unloaded orders. A repeat returns it, and other orders or another provider supersede it.',
    method: 'POST',
    path: '/v1/payments',
    access: 'shipper',
    permission: 'billing',
    body: batchPaymentRequestSchema,
    reply: startedPaymentSchema,
  },
  getPayment: {
    summary: 'Get a payment with its orders',
    method: 'GET',
    path: '/v1/payments/:paymentId',
    access: 'shipper',
    permission: 'billing',
    params: paymentParamsSchema,
    reply: paymentDetailSchema,
  },
  confirmPayment: {
    summary: 'Query the gateway for the result of a payment, and settle its orders if it is paid',
    method: 'POST',
    path: '/v1/payments/:paymentId/confirm',
    access: 'shipper',
    permission: 'billing',
    params: paymentParamsSchema,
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
  getBatchReturnPage: {
    summary:
      'Get the page that opens a payment of several orders in the phone app after its checkout',
    method: 'GET',
    path: '/v1/payments/:paymentId/payment-return',
    access: 'guest',
    params: paymentParamsSchema,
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
