import { ENDPOINTS } from '@coldchain/contract';

import type { EndpointsByWorkload } from './platform/http/workload-scheduler';

/** The endpoints whose cost grows with a user's data. Their requests wait in a queue. */
export const ENDPOINTS_BY_WORKLOAD: EndpointsByWorkload = {
  query: [
    ENDPOINTS.countQueuedOrders,
    ENDPOINTS.getCarrierPayables,
    ENDPOINTS.getClaimPhoto,
    ENDPOINTS.getClaimPhotoForOperations,
    ENDPOINTS.getClaimPreview,
    ENDPOINTS.getClaimReceiptImage,
    ENDPOINTS.getClaimReport,
    ENDPOINTS.getClaimReportForOperations,
    ENDPOINTS.getExcursionHistory,
    ENDPOINTS.getInvoiceFile,
    ENDPOINTS.getInvoicePdf,
    ENDPOINTS.getReceiptImage,
    ENDPOINTS.getStatementTotals,
    ENDPOINTS.getTemperatureCsv,
    ENDPOINTS.getTemperatureRecord,
    ENDPOINTS.getTrackedReceiptImage,
    ENDPOINTS.getTrackedTemperature,
    ENDPOINTS.listAuditEntries,
    ENDPOINTS.listCarriers,
    ENDPOINTS.listInvoiceableMonths,
    ENDPOINTS.listInvoiceableOrders,
    ENDPOINTS.listInvoiceOrders,
    ENDPOINTS.listInvoiceOrdersForOperations,
    ENDPOINTS.listInvoiceTransportRows,
    ENDPOINTS.listOrdersForOperations,
    ENDPOINTS.listShippers,
  ],
  file: [
    ENDPOINTS.getCarrierPayablesWorkbook,
    ENDPOINTS.fileClaim,
    ENDPOINTS.getImportTemplate,
    ENDPOINTS.getReceiptPdf,
    ENDPOINTS.getStatementWorkbook,
    ENDPOINTS.getTemperatureReport,
    ENDPOINTS.getTrackedReceiptPdf,
    ENDPOINTS.importOrders,
    ENDPOINTS.issueInvoice,
    ENDPOINTS.reverseInvoice,
    ENDPOINTS.uploadClaimPhoto,
    ENDPOINTS.uploadInvoiceFile,
    ENDPOINTS.uploadReceipt,
  ],
  // The list waits behind a booking that is still running, so it shows that booking's outcome.
  batch: [ENDPOINTS.bookOrderBatch, ENDPOINTS.listBatchOrders, ENDPOINTS.quoteOrderBatch],
};
