import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  fenField,
  idField,
  instantField,
  reasonField,
  shownReasonField,
  signedFenField,
  stringField,
  totalFenField,
} from '../../fields';
import { allowMissing, allowNull, defineList, defineObject, type Infer } from '../../schema';
import { orderParamsSchema } from '../booking/orders';
import { paymentRecordSchema } from './payments';

export const ledgerSchema = defineObject({
  finalFen: allowNull(fenField),
  adjustments: defineList(
    defineObject({
      id: idField,
      amountFen: signedFenField,
      reason: stringField,
      createdAt: instantField,
    }),
  ),
  chargedFen: fenField.description('`finalFen` with the adjustments, or 0 before unloading'),
  payments: defineList(paymentRecordSchema).description(
    "Those that collected money, each with this order's part of its amounts and refunds",
  ),
  paidFen: totalFenField,
  refundedFen: totalFenField.description('The refunds that succeeded'),
  dueFen: fenField.description('What the shipper has to pay'),
  refundDueFen: totalFenField.description('What the platform has yet to return'),
  invoicedFen: fenField.description("The order's part of a submitted or issued invoice"),
});
export type Ledger = Infer<typeof ledgerSchema>;

const changeFields = {
  requestId: idField.description('Chosen by the client. A repeat changes nothing.'),
  reason: shownReasonField,
};

const adjustmentRequestSchema = defineObject({
  ...changeFields,
  amountFen: signedFenField.description('Negative for a reduction, and not 0'),
});
export type AdjustmentRequest = Infer<typeof adjustmentRequestSchema>;

const getLedger = {
  summary: "Get an order's adjustments, payments, refunds and balances",
  method: 'GET',
  path: '/v1/orders/:orderId/ledger',
  access: 'shipper',
  permission: 'view',
  params: orderParamsSchema,
  reply: ledgerSchema,
} as const;

export const ledgerEndpoints = {
  getLedger,
  getLedgerForOperations: {
    ...getLedger,
    path: '/v1/operations/orders/:orderId/ledger',
    access: 'operations',
  },
  adjustOrder: {
    summary: 'Change what an order costs after its unloading. Reducing a paid order refunds it.',
    method: 'POST',
    path: '/v1/operations/orders/:orderId/adjustments',
    access: 'operations',
    params: orderParamsSchema,
    body: adjustmentRequestSchema,
    reply: ledgerSchema,
  },
  refundOrder: {
    summary: 'Reduce what a paid order costs, and return that amount to the paying account',
    method: 'POST',
    path: '/v1/operations/orders/:orderId/refunds',
    access: 'operations',
    params: orderParamsSchema,
    body: defineObject({ ...changeFields, amountFen: fenField.min(1) }),
    reply: ledgerSchema,
  },
  retryRefunds: {
    summary: "Send what an order's failed refunds still owe. A repeat is harmless.",
    method: 'POST',
    path: '/v1/operations/orders/:orderId/refunds/retries',
    access: 'operations',
    params: orderParamsSchema,
    body: defineObject({
      isManual: allowMissing(booleanField).description(
        'Lists it in `listManualRefunds`, and calls no gateway',
      ),
      reason: reasonField,
    }),
    reply: ledgerSchema,
  },
} as const satisfies EndpointTable;
