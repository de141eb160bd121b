import { normalizeCode, PAYMENT_PROVIDERS, REFUND_REASONS } from '@coldchain/domain';
import pick from 'lodash/pick';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  countField,
  definePage,
  defineText,
  fenField,
  idField,
  instantField,
  pageQueryFields,
  reasonField,
  shownReasonField,
  stringField,
  totalFenField,
} from '../../fields';
import { allowMissing, allowNull, defineEnum, defineObject, type Infer } from '../../schema';
import { paymentFields, paymentParamsSchema } from './payments';

const shipperFields = { accountId: idField, companyName: allowNull(stringField) };

export const bankTransferFields = {
  ...pick(
    paymentFields,
    'id',
    'orderCount',
    'state',
    'failure',
    'rejectionReason',
    'amountFen',
    'paidFen',
    'createdAt',
    'paidAt',
  ),
  ...shipperFields,
  reference: stringField,
  dueFen: totalFenField.description(
    'What is unpaid on its orders now. A pending transfer counts only those that wait for it.',
  ),
  serialNumber: allowNull(stringField),
};
const bankTransferSchema = defineObject(bankTransferFields);
export type BankTransfer = Infer<typeof bankTransferSchema>;

export const manualRefundFields = {
  id: idField,
  ...shipperFields,
  amountFen: fenField,
  reason: defineEnum(REFUND_REASONS),
  orderId: idField.description('The first of its orders'),
  orderCount: countField,
  provider: defineEnum(PAYMENT_PROVIDERS),
  providerRef: stringField,
  paymentSerialNumber: allowNull(stringField).description(
    'That of the bank transfer to refund. Its line in the statement has the paying account.',
  ),
  createdAt: instantField,
};
const manualRefundSchema = defineObject(manualRefundFields);
export type ManualRefund = Infer<typeof manualRefundSchema>;

const bankEntryFields = {
  amountFen: fenField.min(1),
  serialNumber: defineText(64)
    .custom(normalizeCode)
    .min(1)
    .description("The bank's serial number (流水号). Case, spaces and dashes are ignored."),
  transferredAt: allowMissing(instantField).description('Defaults to now'),
  reason: reasonField,
};
const bankEntrySchema = defineObject(bankEntryFields);
/** A line of the operator's bank statement. */
export type BankEntry = Infer<typeof bankEntrySchema>;

const confirmationSchema = defineObject({
  ...bankEntryFields,
  isDifferenceVerified: allowMissing(booleanField).description(
    'Required if `amountFen` is neither the amount requested nor the amount due',
  ),
});
export type BankTransferConfirmation = Infer<typeof confirmationSchema>;

export const bankTransferEndpoints = {
  cancelBankTransfer: {
    summary: 'Cancel a pending bank transfer. Money that arrives anyway still counts.',
    method: 'POST',
    path: '/v1/bank-transfers/:paymentId/cancel',
    access: 'shipper',
    permission: 'billing',
    params: paymentParamsSchema,
  },
  listBankTransfers: {
    summary: 'List the pending bank transfers, or all that have a reference, oldest first',
    method: 'GET',
    path: '/v1/operations/bank-transfers',
    access: 'operations',
    query: defineObject({
      reference: allowMissing(defineText(200).description('Or a whole remark that contains it')),
      ...pageQueryFields,
    }),
    reply: definePage(bankTransferSchema),
  },
  confirmBankTransfer: {
    summary:
      'Record money that arrived, in any state of the transfer. Idempotent on `serialNumber`.',
    method: 'POST',
    path: '/v1/operations/bank-transfers/:paymentId/confirm',
    access: 'operations',
    params: paymentParamsSchema,
    body: confirmationSchema,
    reply: bankTransferSchema,
  },
  rejectBankTransfer: {
    summary: 'Close a pending bank transfer whose money did not arrive',
    method: 'POST',
    path: '/v1/operations/bank-transfers/:paymentId/reject',
    access: 'operations',
    params: paymentParamsSchema,
    body: defineObject({ reason: shownReasonField }),
    reply: bankTransferSchema,
  },
  listManualRefunds: {
    summary: 'List the refunds that operations have to send from their bank, oldest first',
    method: 'GET',
    path: '/v1/operations/manual-refunds',
    access: 'operations',
    query: defineObject(pageQueryFields),
    reply: definePage(manualRefundSchema),
  },
  recordManualRefund: {
    summary: 'Record that a manual refund was sent in full. A repeat changes nothing.',
    method: 'POST',
    path: '/v1/operations/manual-refunds/:refundId/transfer',
    access: 'operations',
    params: defineObject({ refundId: idField }),
    body: bankEntrySchema,
  },
} as const satisfies EndpointTable;
