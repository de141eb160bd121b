import { INVOICE_STATES, isTaxId, normalizeCode } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  cityCodeField,
  countField,
  definePage,
  defineText,
  fenField,
  idField,
  instantField,
  pageQueryFields,
  reasonField,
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
import { referenceField } from '../booking/orders';
import { monthField, totalFenField } from './statements';

export const MAX_INVOICE_TITLES = 50;
export const MAX_ORDERS_PER_INVOICE = 2000;
export const MAX_INVOICEABLE_MONTHS = 60;
export const MAX_INVOICE_TITLE_LENGTH = 100;

const MAX_INVOICE_PDF_BYTES = 5 * 1024 * 1024;
const MAX_INVOICE_REQUEST_BYTES = 128 * 1024;

const taxIdField = stringField
  .max(60)
  .custom((text: string, helpers) => {
    const taxId = normalizeCode(text);
    return isTaxId(taxId)
      ? taxId
      : helpers.message({ custom: '{{#label}} must have 18 letters or digits' });
  })
  .description('18 letters or digits. Case, spaces and dashes are ignored.');

/** Chinese keyboards produce full-width letters and `。` for the dot. */
export const emailField = stringField
  .normalize('NFKC')
  .trim()
  .replace(/。/g, '.')
  .max(254)
  .email({ tlds: false, allowUnicode: false });

export const invoiceTitleFields = {
  title: defineText(MAX_INVOICE_TITLE_LENGTH),
  taxId: taxIdField,
};

const invoiceTitleInputSchema = defineObject(invoiceTitleFields);
export type InvoiceTitleInput = Infer<typeof invoiceTitleInputSchema>;

const invoiceTitleSchema = defineObject({ id: idField, ...invoiceTitleFields });
export type InvoiceTitle = Infer<typeof invoiceTitleSchema>;

const invoiceOrderSchema = defineObject({
  id: idField,
  number: stringField,
  reference: referenceField,
  cityCodes: defineList(cityCodeField),
  settledAt: instantField,
  amountFen: fenField,
  invoiceId: allowNull(idField.description('The submitted or issued request that holds the order')),
});
export type InvoiceOrder = Infer<typeof invoiceOrderSchema>;

const invoiceableMonthSchema = defineObject({
  month: monthField,
  orderCount: countField,
  amountFen: totalFenField,
});
export type InvoiceableMonth = Infer<typeof invoiceableMonthSchema>;

const invoiceRequestSchema = defineObject({
  titleId: idField,
  expectedTitle: allowMissing(
    invoiceTitleInputSchema.description(
      'If the saved title differs, the request fails with `conflict`',
    ),
  ),
  email: emailField,
  orderIds: defineList(idField).min(1).max(MAX_ORDERS_PER_INVOICE).unique(),
});
export type InvoiceRequest = Infer<typeof invoiceRequestSchema>;

const invoiceStateField = defineEnum(INVOICE_STATES);

export const invoiceFields = {
  id: idField,
  state: invoiceStateField,
  ...invoiceTitleFields,
  email: stringField.allow('').description("Empty once a deleted account's invoice is answered"),
  amountFen: totalFenField.description('What the orders settled for'),
  orderCount: countField,
  rejectionReason: allowNull(stringField),
  createdAt: instantField,
  resolvedAt: allowNull(instantField.description('When it was issued or rejected')),
};

const invoiceSchema = defineObject(invoiceFields);
export type Invoice = Infer<typeof invoiceSchema>;

const titleParamsSchema = defineObject({ titleId: idField });
const invoiceParamsSchema = defineObject({ invoiceId: idField });

const titleEndpoints = {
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
    summary: 'Edit an invoice title. Existing requests keep their copy.',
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

const shipperEndpoints = {
  listInvoiceableMonths: {
    summary: 'List the months that have orders to invoice, newest first',
    method: 'GET',
    path: '/v1/invoiceable-months',
    access: 'shipper',
    permission: 'billing',
    reply: defineList(invoiceableMonthSchema),
  },
  listInvoiceableOrders: {
    summary: `List up to ${MAX_ORDERS_PER_INVOICE} orders to invoice that settled in a month`,
    method: 'GET',
    path: '/v1/invoiceable-orders',
    access: 'shipper',
    permission: 'billing',
    query: defineObject({ month: monthField }),
    reply: defineList(invoiceOrderSchema),
  },
  requestInvoice: {
    summary: 'Request one invoice for settled orders. A repeat returns the first request.',
    method: 'POST',
    path: '/v1/invoices',
    access: 'shipper',
    permission: 'billing',
    maxBodyBytes: MAX_INVOICE_REQUEST_BYTES,
    body: invoiceRequestSchema,
    reply: invoiceSchema,
  },
  listInvoices: {
    summary: "List the shipper's invoice requests, newest first",
    method: 'GET',
    path: '/v1/invoices',
    access: 'shipper',
    permission: 'billing',
    query: defineObject(pageQueryFields),
    reply: definePage(invoiceSchema),
  },
  getInvoice: {
    summary: 'Get an invoice request',
    method: 'GET',
    path: '/v1/invoices/:invoiceId',
    access: 'shipper',
    permission: 'billing',
    params: invoiceParamsSchema,
    reply: invoiceSchema,
  },
  listInvoiceOrders: {
    summary: "List an invoice request's orders",
    method: 'GET',
    path: '/v1/invoices/:invoiceId/orders',
    access: 'shipper',
    permission: 'billing',
    params: invoiceParamsSchema,
    reply: defineList(invoiceOrderSchema),
  },
  getInvoicePdf: {
    summary: 'Get the PDF of an issued invoice',
    method: 'GET',
    path: '/v1/invoices/:invoiceId/pdf',
    access: 'shipper',
    permission: 'billing',
    params: invoiceParamsSchema,
    produces: ['application/pdf'],
  },
} as const;

const operationsEndpoints = {
  listInvoicesByState: {
    summary: "List all shippers' invoice requests in one state, oldest first",
    method: 'GET',
    path: '/v1/operations/invoices',
    access: 'operations',
    query: defineObject({ state: invoiceStateField, ...pageQueryFields }),
    reply: definePage(invoiceSchema),
  },
  listInvoiceOrdersForOperations: {
    ...shipperEndpoints.listInvoiceOrders,
    path: '/v1/operations/invoices/:invoiceId/orders',
    access: 'operations',
  },
  issueInvoice: {
    summary: 'Issue an invoice by uploading its PDF. A repeat is harmless.',
    method: 'POST',
    path: '/v1/operations/invoices/:invoiceId/issue',
    access: 'operations',
    params: invoiceParamsSchema,
    consumes: ['application/pdf'],
    maxBodyBytes: MAX_INVOICE_PDF_BYTES,
    reply: invoiceSchema,
  },
  rejectInvoice: {
    summary: 'Reject an invoice request and release its orders. A repeat is harmless.',
    method: 'POST',
    path: '/v1/operations/invoices/:invoiceId/reject',
    access: 'operations',
    params: invoiceParamsSchema,
    body: defineObject({ reason: reasonField.description('Shown to the shipper') }),
    reply: invoiceSchema,
  },
} as const;

export const invoiceEndpoints = {
  ...titleEndpoints,
  ...shipperEndpoints,
  ...operationsEndpoints,
} satisfies EndpointTable;
