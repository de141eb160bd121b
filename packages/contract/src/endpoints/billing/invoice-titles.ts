import { findDialNumber, isTaxId } from '@coldchain/domain';

import { defineCode, defineText, idField } from '../../fields';
import { allowMissing, allowNull, defineList, defineObject, type Infer } from '../../schema';
import { payeeFields } from './claim-schemas';

export const MAX_INVOICE_TITLES = 50;
export const MAX_INVOICE_TITLE_LENGTH = 100;

const taxIdField = defineCode(isTaxId, 'have 18 letters or digits').description(
  '18 letters or digits, or null for a person. Case, spaces and dashes are ignored.',
);

const printedPhoneField = defineText(40)
  .normalize('NFKC')
  .custom((text: string, helpers) =>
    findDialNumber(text) ? text : helpers.message({ custom: '{{#label}} must be a phone number' }),
  )
  .description('A mobile number or a landline, as the invoice prints it');

export const invoiceTitleFields = {
  title: defineText(MAX_INVOICE_TITLE_LENGTH),
  taxId: allowNull(taxIdField),
  address: allowNull(defineText(MAX_INVOICE_TITLE_LENGTH)),
  phone: allowNull(printedPhoneField),
  bankName: allowNull(payeeFields.bankName),
  bankAccount: allowNull(payeeFields.accountNumber),
};

export const invoiceTitleInputSchema = defineObject({
  ...invoiceTitleFields,
  address: allowMissing(invoiceTitleFields.address),
  phone: allowMissing(invoiceTitleFields.phone),
  bankName: allowMissing(invoiceTitleFields.bankName),
  bankAccount: allowMissing(invoiceTitleFields.bankAccount),
});
export type InvoiceTitleInput = Infer<typeof invoiceTitleInputSchema>;

const invoiceTitleSchema = defineObject({ id: idField, ...invoiceTitleFields });
export type InvoiceTitle = Infer<typeof invoiceTitleSchema>;

const titleParamsSchema = defineObject({ titleId: idField });

export const invoiceTitleEndpoints = {
  listInvoiceTitles: {
    summary: "List the shipper's invoice titles, newest first",
    method: 'GET',
    path: '/v1/invoice-titles',
    access: 'shipper',
    permission: 'billing',
    reply: defineList(invoiceTitleSchema),
  },
  createInvoiceTitle: {
    summary: `Save one of up to ${MAX_INVOICE_TITLES} invoice titles. A repeat returns the first.`,
    method: 'POST',
    path: '/v1/invoice-titles',
    access: 'shipper',
    permission: 'billing',
    body: invoiceTitleInputSchema,
    reply: invoiceTitleSchema,
  },
  updateInvoiceTitle: {
    summary: 'Edit the given fields of an invoice title. Existing requests keep their copy.',
    method: 'PUT',
    path: '/v1/invoice-titles/:titleId',
    access: 'shipper',
    permission: 'billing',
    params: titleParamsSchema,
    body: invoiceTitleInputSchema,
    reply: invoiceTitleSchema,
  },
  deleteInvoiceTitle: {
    summary: 'Delete an invoice title. Existing requests keep their copy.',
    method: 'DELETE',
    path: '/v1/invoice-titles/:titleId',
    access: 'shipper',
    permission: 'billing',
    params: titleParamsSchema,
  },
} as const;
