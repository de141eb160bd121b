import { LANGUAGES } from '@coldchain/domain';

import type { EndpointTable } from '../endpoint';
import { allowMissing, defineEnum, defineObject } from '../schema';
import { orderParamsSchema } from './orders';

export const DEFAULT_REPORT_LANGUAGE = 'zh';

const reportEndpoint = {
  method: 'GET',
  access: 'shipper',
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
} as const satisfies EndpointTable;
