import { LANGUAGES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { allowMissing, defineEnum, defineObject } from '../../schema';
import { orderParamsSchema, stopParamsSchema } from '../booking/orders';

export const DEFAULT_REPORT_LANGUAGE = 'zh';

const reportEndpoint = {
  method: 'GET',
  access: 'shipper',
  permission: 'view',
  params: orderParamsSchema,
  query: defineObject({
    language: allowMissing(
      defineEnum(LANGUAGES).description(`Defaults to ${DEFAULT_REPORT_LANGUAGE}`),
    ),
  }),
  maxRequestsPerMinute: 60,
} as const;

export function getReportFileName(orderNumber: string, extension: 'csv' | 'pdf'): string {
  return `${orderNumber}-temperature.${extension}`;
}

export function getReceiptFileName(orderNumber: string, stopSeq: number): string {
  return `${orderNumber}-receipt-${stopSeq}.pdf`;
}

export const reportEndpoints = {
  getTemperatureCsv: {
    ...reportEndpoint,
    summary: 'Download every reading measured from pickup to the last unloading',
    path: '/v1/orders/:orderId/temperature.csv',
    produces: ['text/csv'],
  },
  getTemperatureReport: {
    ...reportEndpoint,
    summary: 'Download the temperature report of an order that has been picked up',
    path: '/v1/orders/:orderId/report.pdf',
    produces: ['application/pdf'],
  },
  getReceiptPdf: {
    ...reportEndpoint,
    summary: "Download a stop's receipt as one document, with its signer, time, notes and photo",
    path: '/v1/orders/:orderId/stops/:seq/receipt.pdf',
    params: stopParamsSchema,
    produces: ['application/pdf'],
  },
  getTrackedReceiptPdf: {
    summary: "Download the receipt of the link's stop as one document",
    method: 'GET',
    path: '/v1/tracking/receipt.pdf',
    access: 'tracking',
    query: reportEndpoint.query,
    maxRequestsPerMinute: reportEndpoint.maxRequestsPerMinute,
    produces: ['application/pdf'],
  },
} as const satisfies EndpointTable;
