import type { EndpointTable } from '../../endpoint';
import { booleanField, definePage, idField, pageQueryFields } from '../../fields';
import { defineEnum, defineList, defineObject } from '../../schema';
import {
  invoiceableMonthSchema,
  invoiceAnswerFields,
  invoiceFileFields,
  invoiceOrderSchema,
  invoiceRequestSchema,
  invoiceSchema,
  invoiceStateField,
  issueDetailsSchema,
  MAX_INVOICE_RESENDS_PER_DAY,
  MAX_ORDERS_PER_INVOICE,
  resendRequestSchema,
  reversalDetailsSchema,
  reversalRefusalSchema,
  reversalRequestSchema,
  transportRowSchema,
} from './invoice-schemas';
import { invoiceTitleEndpoints } from './invoice-titles';
import { monthField } from './statements';

export const INVOICE_CONTENT_TYPES = {
  pdf: 'application/pdf',
  xml: 'application/xml',
  ofd: 'application/ofd',
};

const MAX_INVOICE_FILE_BYTES = 5 * 1024 * 1024;
const MAX_INVOICE_REQUEST_BYTES = 128 * 1024;

const invoiceParamsSchema = defineObject({ invoiceId: idField });
const fileParamsFields = { invoiceId: idField, ...invoiceFileFields };

const shipperEndpoints = {
  getInvoiceOptions: {
    summary: 'Get whether the server emails invoices',
    method: 'GET',
    path: '/v1/invoice-options',
    access: 'shipper',
    permission: 'billing',
    reply: defineObject({ isEmailEnabled: booleanField }),
  },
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
  getInvoiceFile: {
    summary: "Get one of an invoice's `files`",
    method: 'GET',
    path: '/v1/invoices/:invoiceId/files/:document/:format',
    access: 'shipper',
    permission: 'billing',
    params: defineObject(fileParamsFields),
    produces: Object.values(INVOICE_CONTENT_TYPES),
  },
  resendInvoice: {
    summary: `Set an invoice's email and send it there, up to ${MAX_INVOICE_RESENDS_PER_DAY} times in 24 hours`,
    method: 'POST',
    path: '/v1/invoices/:invoiceId/emails',
    access: 'shipper',
    permission: 'billing',
    params: invoiceParamsSchema,
    body: resendRequestSchema,
    reply: invoiceSchema,
  },
  withdrawInvoice: {
    summary: 'Withdraw a submitted request and release its orders. A repeat is harmless.',
    method: 'POST',
    path: '/v1/invoices/:invoiceId/withdraw',
    access: 'shipper',
    permission: 'billing',
    params: invoiceParamsSchema,
    reply: invoiceSchema,
  },
  requestInvoiceReversal: {
    summary: 'Ask operations to reverse (红冲) an issued invoice',
    method: 'POST',
    path: '/v1/invoices/:invoiceId/reversal',
    access: 'shipper',
    permission: 'billing',
    params: invoiceParamsSchema,
    body: reversalRequestSchema,
    reply: invoiceSchema,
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
  listInvoiceTransportRows: {
    summary: 'List the transport rows that the tax system requires for an invoice',
    method: 'GET',
    path: '/v1/operations/invoices/:invoiceId/transport-rows',
    access: 'operations',
    params: invoiceParamsSchema,
    reply: defineList(transportRowSchema),
  },
  uploadInvoiceFile: {
    summary:
      "Upload a document's XML or OFD. It is published with the PDF, and is final from then on.",
    method: 'PUT',
    path: '/v1/operations/invoices/:invoiceId/files/:document/:format',
    access: 'operations',
    params: defineObject({ ...fileParamsFields, format: defineEnum(['xml', 'ofd']) }),
    consumes: ['application/xml', 'text/xml', 'application/ofd', 'application/octet-stream'],
    maxBodyBytes: MAX_INVOICE_FILE_BYTES,
  },
  issueInvoice: {
    summary: 'Issue an invoice by uploading its PDF. A repeat is harmless.',
    method: 'POST',
    path: '/v1/operations/invoices/:invoiceId/issue',
    access: 'operations',
    params: invoiceParamsSchema,
    query: issueDetailsSchema,
    consumes: ['application/pdf'],
    maxBodyBytes: MAX_INVOICE_FILE_BYTES,
    reply: invoiceSchema,
  },
  rejectInvoice: {
    summary: 'Reject an invoice request and release its orders. A repeat is harmless.',
    method: 'POST',
    path: '/v1/operations/invoices/:invoiceId/reject',
    access: 'operations',
    params: invoiceParamsSchema,
    body: defineObject(invoiceAnswerFields),
    reply: invoiceSchema,
  },
  listInvoiceReversals: {
    summary:
      "List the issued invoices that await a reversal after a shipper's request or a refund, oldest first",
    method: 'GET',
    path: '/v1/operations/invoice-reversals',
    access: 'operations',
    query: defineObject(pageQueryFields),
    reply: definePage(invoiceSchema),
  },
  reverseInvoice: {
    summary:
      "Reverse an issued invoice by uploading the red-letter invoice's PDF, and release its orders. A repeat is harmless.",
    method: 'POST',
    path: '/v1/operations/invoices/:invoiceId/reverse',
    access: 'operations',
    params: invoiceParamsSchema,
    query: reversalDetailsSchema,
    consumes: ['application/pdf'],
    maxBodyBytes: MAX_INVOICE_FILE_BYTES,
    reply: invoiceSchema,
  },
  refuseInvoiceReversal: {
    summary: 'Keep an invoice that awaits a reversal valid. A repeat is harmless.',
    method: 'POST',
    path: '/v1/operations/invoices/:invoiceId/refuse-reversal',
    access: 'operations',
    params: invoiceParamsSchema,
    body: reversalRefusalSchema,
    reply: invoiceSchema,
  },
} as const;

export const invoiceEndpoints = {
  ...invoiceTitleEndpoints,
  ...shipperEndpoints,
  ...operationsEndpoints,
} satisfies EndpointTable;
