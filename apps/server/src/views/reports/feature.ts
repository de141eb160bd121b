import { DEFAULT_REPORT_LANGUAGE, reportEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { exportReadings } from './export-readings';
import { exportReceipt } from './export-receipt';
import { exportReport } from './export-report';

export const reportsFeature: Feature = {
  routes: defineRoutes(reportEndpoints, {
    getTemperatureCsv: (context, { params, query }) =>
      exportReadings(context, params.orderId, query.language ?? DEFAULT_REPORT_LANGUAGE),
    getTemperatureReport: (context, { params, query }) =>
      exportReport(context, params.orderId, query.language ?? DEFAULT_REPORT_LANGUAGE),
    getReceiptPdf: (context, { params, query: { language = DEFAULT_REPORT_LANGUAGE } }) =>
      exportReceipt(context, params, { audience: 'shipper', language }),
    getTrackedReceiptPdf(context, { query: { language = DEFAULT_REPORT_LANGUAGE } }) {
      const { orderId, stopSeq: seq } = context;
      return exportReceipt(context, { orderId, seq }, { audience: 'consignee', language });
    },
  }),
};
