import { invoiceEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineJob } from '../../../platform/jobs/jobs';
import { checkInvoiceAmount } from './check-invoice-amount';
import { resendInvoice } from './emails/queue-email';
import { sendInvoiceEmailTask } from './emails/send-email';
import { getInvoiceFile, uploadInvoiceFile } from './invoice-files';
import { listInvoiceableMonths, listInvoiceableOrders, listInvoiceOrders } from './invoice-orders';
import {
  createInvoiceTitle,
  deleteInvoiceTitle,
  listInvoiceTitles,
  updateInvoiceTitle,
} from './invoice-titles';
import { getInvoice, listInvoices } from './read-invoices';
import { requestInvoice } from './request-invoice';
import { issueInvoice, rejectInvoice, withdrawInvoice } from './resolve-invoice';
import { refuseInvoiceReversal, requestInvoiceReversal, reverseInvoice } from './reverse-invoice';
import { CHECK_INVOICE_AMOUNT_JOB } from './schedule-amount-check';
import { listInvoiceTransportRows } from './transport-rows';

export const invoicesFeature: Feature = {
  routes: defineRoutes(invoiceEndpoints, {
    listInvoiceTitles,
    createInvoiceTitle: (context, { body }) => createInvoiceTitle(context, body),
    updateInvoiceTitle: (context, { params, body }) =>
      updateInvoiceTitle(context, params.titleId, body),
    deleteInvoiceTitle: (context, { params }) => deleteInvoiceTitle(context, params.titleId),

    getInvoiceOptions: ({ emailSender }) =>
      Promise.resolve({ isEmailEnabled: emailSender !== undefined }),
    listInvoiceableMonths,
    listInvoiceableOrders: (context, { query }) => listInvoiceableOrders(context, query.month),
    requestInvoice: (context, { body }) => requestInvoice(context, body),
    listInvoices: (context, { query }) =>
      listInvoices(context, { ...query, accountId: context.accountId }, 'desc'),
    getInvoice: (context, { params }) => getInvoice(context, params.invoiceId),
    listInvoiceOrders: (context, { params }) => listInvoiceOrders(context, params.invoiceId),
    getInvoicePdf: (context, { params }) =>
      getInvoiceFile(context, params.invoiceId, { document: 'original', format: 'pdf' }),
    getInvoiceFile: (context, { params }) => getInvoiceFile(context, params.invoiceId, params),
    resendInvoice: (context, { params, body }) => resendInvoice(context, params.invoiceId, body),
    withdrawInvoice: (context, { params }) => withdrawInvoice(context, params.invoiceId),
    requestInvoiceReversal: (context, { params, body }) =>
      requestInvoiceReversal(context, params.invoiceId, body),

    listInvoicesByState: (context, { query }) => listInvoices(context, query, 'asc'),
    listInvoiceOrdersForOperations: (context, { params }) =>
      listInvoiceOrders(context, params.invoiceId),
    listInvoiceTransportRows: (context, { params }) =>
      listInvoiceTransportRows(context, params.invoiceId),
    uploadInvoiceFile: (context, { params, body }) =>
      uploadInvoiceFile(context, params.invoiceId, params, body),
    issueInvoice: (context, { params, query, body }) =>
      issueInvoice(context, params.invoiceId, query, body),
    rejectInvoice: (context, { params, body }) =>
      rejectInvoice(context, params.invoiceId, body.reason),
    listInvoiceReversals: (context, { query }) =>
      listInvoices(context, { ...query, reversalState: 'requested' }, 'asc'),
    reverseInvoice: (context, { params, query, body }) =>
      reverseInvoice(context, params.invoiceId, query, body),
    refuseInvoiceReversal: (context, { params, body }) =>
      refuseInvoiceReversal(context, params.invoiceId, body),
  }),
  tasks: [defineJob(CHECK_INVOICE_AMOUNT_JOB, checkInvoiceAmount), sendInvoiceEmailTask],
};
