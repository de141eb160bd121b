import { LANGUAGES, MONTH_PATTERN, type Month, type StatementTotals } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { countField, fenField, instantField, stringField, totalFenField } from '../../fields';
import { allowMissing, defineEnum, defineList, defineObject, type Schema } from '../../schema';
import { quoteFields } from '../booking/quotes';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const monthField: Schema<Month> = stringField
  .pattern(MONTH_PATTERN, 'YYYY-MM')
  .description('A month in China Standard Time, such as 2027-02');

const monthParamsSchema = defineObject({ month: monthField });

const statementTotalsSchema: Schema<StatementTotals> = defineObject({
  orderCount: countField,
  priceLines: quoteFields.priceLines,
  adjustmentFen: totalFenField
    .min(Number.MIN_SAFE_INTEGER)
    .description('Changes to prices after unloading, which `priceLines` leaves out'),
  paidFen: totalFenField,
  refundedFen: totalFenField,
  netFen: totalFenField.min(Number.MIN_SAFE_INTEGER).description('Paid minus refunded'),
  invoiceIssuedFen: totalFenField,
  invoiceSubmittedFen: totalFenField,
  uninvoicedFen: totalFenField,
  compensationFen: totalFenField.description('Transferred for claims, and in no other total'),
  unpaid: allowMissing(
    defineObject({
      orderCount: countField,
      amountFen: totalFenField,
      oldestOrders: defineList(
        defineObject({ number: stringField, chargedAt: instantField, chargedFen: fenField }),
      ),
    }).description(
      'The orders that were unloaded by the end of the month and are unpaid now, if any',
    ),
  ),
});

export const statementEndpoints = {
  getStatementTotals: {
    summary: "Get the totals of a month's payments, refunds and settled orders",
    method: 'GET',
    path: '/v1/statements/:month',
    access: 'shipper',
    permission: 'billing',
    params: monthParamsSchema,
    reply: statementTotalsSchema,
  },
  getStatementWorkbook: {
    summary: "Get a month's statement as an .xlsx file",
    method: 'GET',
    path: '/v1/statements/:month/workbook',
    access: 'shipper',
    permission: 'billing',
    params: monthParamsSchema,
    query: defineObject({ language: defineEnum(LANGUAGES) }),
    produces: [XLSX_CONTENT_TYPE],
    maxRequestsPerMinute: 30,
  },
} as const satisfies EndpointTable;
