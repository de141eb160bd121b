import { invoiceEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineJob } from '../../../platform/jobs/jobs';
import { listInvoiceableMonths, listInvoiceableOrders, listInvoiceOrders } from './invoice-orders';
import {
  createInvoiceTitle,
  deleteInvoiceTitle,
  listInvoiceTitles,
  updateInvoiceTitle,
} from './invoice-titles';
import { getInvoice, getInvoicePdf, listInvoices, listInvoicesByState } from './read-invoices';
import { REJECT_OUTDATED_INVOICE_JOB, rejectOutdatedInvoice } from './reject-outdated-invoice';
import { requestInvoice } from './request-invoice';
import { issueInvoice, rejectInvoice } from './resolve-invoice';

export const invoicesFeature: Feature = {
  routes: defineRoutes(invoiceEndpoints, {
    listInvoiceTitles,
    createInvoiceTitle: (context, { body }) => createInvoiceTitle(context, body),
    updateInvoiceTitle: (context, { params, body }) =>
      updateInvoiceTitle(context, params.titleId, body),
    deleteInvoiceTitle: (context, { params }) => deleteInvoiceTitle(context, params.titleId),

    listInvoiceableMonths,
    listInvoiceableOrders: (context, { query }) => listInvoiceableOrders(context, query.month),
    requestInvoice: (context, { body }) => requestInvoice(context, body),
    listInvoices: (context, { query }) => listInvoices(context, query),
    getInvoice: (context, { params }) => getInvoice(context, params.invoiceId),
    listInvoiceOrders: (context, { params }) => listInvoiceOrders(context, params.invoiceId),
    getInvoicePdf: (context, { params }) => getInvoicePdf(context, params.invoiceId),

    listInvoicesByState: (context, { query }) => listInvoicesByState(context, query),
    listInvoiceOrdersForOperations: (context, { params }) =>
      listInvoiceOrders(context, params.invoiceId),
    issueInvoice: (context, { params, body }) => issueInvoice(context, params.invoiceId, body),
    rejectInvoice: (context, { params, body }) =>
      rejectInvoice(context, params.invoiceId, body.reason),
  }),
  tasks: [defineJob(REJECT_OUTDATED_INVOICE_JOB, rejectOutdatedInvoice)],
};
