import {
  INVOICE_EMAIL_STATES,
  INVOICE_KINDS,
  INVOICE_STATES,
  REVERSAL_STATES,
} from '@coldchain/domain';

import {
  cityCodeField,
  countField,
  defineCode,
  emailField,
  fenField,
  idField,
  instantField,
  reasonField,
  shownReasonField,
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
import { referenceField } from '../booking/orders';
import { invoiceTitleFields, invoiceTitleInputSchema } from './invoice-titles';
import { monthField } from './statements';

export const MAX_ORDERS_PER_INVOICE = 2000;
export const MAX_INVOICEABLE_MONTHS = 60;
export const MAX_INVOICE_RESENDS_PER_DAY = 5;

export const INVOICE_FILE_FORMATS = ['pdf', 'xml', 'ofd'] as const;

export const invoiceStateField = defineEnum(INVOICE_STATES);
const invoiceKindField = defineEnum(INVOICE_KINDS);

const invoiceNumberField = defineCode(
  (code) => /^\d{20}$/.test(code),
  'have 20 digits',
).description("The tax system's number, of 20 digits");

export const invoiceOrderSchema = defineObject({
  id: idField,
  number: stringField,
  reference: referenceField,
  cityCodes: defineList(cityCodeField),
  settledAt: instantField,
  amountFen: fenField,
  invoiceId: allowNull(idField.description('The submitted or issued request that holds the order')),
});
export type InvoiceOrder = Infer<typeof invoiceOrderSchema>;

export const invoiceableMonthSchema = defineObject({
  month: monthField,
  orderCount: countField,
  amountFen: totalFenField,
});
export type InvoiceableMonth = Infer<typeof invoiceableMonthSchema>;

export const invoiceRequestSchema = defineObject({
  titleId: idField,
  expectedTitle: allowMissing(
    invoiceTitleInputSchema.description(
      'If the saved title differs, the request fails with `conflict`',
    ),
  ),
  kind: allowMissing(
    invoiceKindField.description('Defaults to `ordinary`. `special` needs a `taxId`.'),
  ),
  email: emailField,
  orderIds: defineList(idField).min(1).max(MAX_ORDERS_PER_INVOICE).unique(),
});
export type InvoiceRequest = Infer<typeof invoiceRequestSchema>;

export const invoiceFileFields = {
  document: defineEnum(['original', 'red_letter']),
  format: defineEnum(INVOICE_FILE_FORMATS),
};
const invoiceFileSchema = defineObject(invoiceFileFields);
export type InvoiceFile = Infer<typeof invoiceFileSchema>;

export const storedInvoiceFields = {
  id: idField,
  state: invoiceStateField,
  kind: invoiceKindField,
  ...invoiceTitleFields,
  email: stringField.allow('').description("Empty once a deleted account's invoice is answered"),
  amountFen: totalFenField.description('What the orders settled for, with tax'),
  orderCount: countField,
  rejectionReason: allowNull(stringField),
  createdAt: instantField,
  resolvedAt: allowNull(instantField.description('When it was issued, rejected or withdrawn')),
  number: allowNull(invoiceNumberField),
  taxFen: allowNull(totalFenField.description('The tax that `amountFen` includes')),
  reducedFen: totalFenField.description(
    'By how much `amountFen` exceeds the adjusted prices of an issued invoice',
  ),
  reversalState: allowNull(defineEnum(REVERSAL_STATES)),
  reversalReason: allowNull(
    stringField.description("The shipper's, if she asked for the reversal"),
  ),
  reversalAnswer: allowNull(stringField.description('Why operations confirmed or refused it')),
  reversalUpdatedAt: allowNull(instantField),
  redLetterNumber: allowNull(invoiceNumberField),
};

export const invoiceSchema = defineObject({
  ...storedInvoiceFields,
  files: defineList(invoiceFileSchema),
  emailState: allowNull(defineEnum(INVOICE_EMAIL_STATES)).description(
    'Of the latest email, if any',
  ),
});
export type Invoice = Infer<typeof invoiceSchema>;

export const transportRowSchema = defineObject({
  origin: stringField.description('起运地'),
  destination: stringField.description('到达地'),
  vehicleKind: stringField.description('运输工具种类'),
  plate: stringField.description('运输工具牌号'),
  goodsName: stringField.description('运输货物名称'),
  amountFen: totalFenField.description("The rows add up to the invoice's `amountFen`"),
  orderNumbers: defineList(stringField),
});
export type TransportRow = Infer<typeof transportRowSchema>;

export const issueDetailsSchema = defineObject({
  number: allowMissing(invoiceNumberField),
  taxFen: allowMissing(totalFenField),
}).and('number', 'taxFen');
export type IssueDetails = Infer<typeof issueDetailsSchema>;

export const resendRequestSchema = defineObject({ requestId: idField, email: emailField });
export type ResendRequest = Infer<typeof resendRequestSchema>;

export const reversalRequestSchema = defineObject({ requestId: idField, reason: reasonField });
export type ReversalRequest = Infer<typeof reversalRequestSchema>;

export const invoiceAnswerFields = { reason: shownReasonField };

export const reversalDetailsSchema = defineObject({
  ...invoiceAnswerFields,
  number: invoiceNumberField,
});
export type ReversalDetails = Infer<typeof reversalDetailsSchema>;

export const reversalRefusalSchema = defineObject({
  ...invoiceAnswerFields,
  expectedReducedFen: allowMissing(
    totalFenField.description(
      'Defaults to 0. If `reducedFen` differs, the request fails with `conflict`.',
    ),
  ),
});
export type ReversalRefusal = Infer<typeof reversalRefusalSchema>;
