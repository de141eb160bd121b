import { LANGUAGES } from '@coldchain/domain';

import { dateField, validateDateOrder } from '../../date-range';
import type { EndpointTable } from '../../endpoint';
import { countField, idField, stringField, totalFenField } from '../../fields';
import { allowMissing, defineEnum, defineList, defineObject, type Infer } from '../../schema';
import { XLSX_CONTENT_TYPE } from './statements';

const periodDateField = dateField.description(
  'Inclusive bound on the date in China on which the delivery was reported, as YYYY-MM-DD',
);

const payablesQueryFields = {
  fromDate: periodDateField,
  toDate: periodDateField,
  carrierId: allowMissing(idField),
};

const payablesQuerySchema = defineObject(payablesQueryFields).custom(validateDateOrder);
export type PayablesQuery = Infer<typeof payablesQuerySchema>;

const totalFields = { tripCount: countField, owedFen: totalFenField };

const carrierPayablesSchema = defineObject({
  ...totalFields,
  carriers: defineList(defineObject({ id: idField, name: stringField, ...totalFields })),
});
export type CarrierPayables = Infer<typeof carrierPayablesSchema>;

export const carrierPayableEndpoints = {
  getCarrierPayables: {
    summary: 'Get what each carrier is owed for the trips that it finished in a period',
    method: 'GET',
    path: '/v1/operations/carrier-payables',
    access: 'operations',
    query: payablesQuerySchema,
    reply: carrierPayablesSchema,
  },
  getCarrierPayablesWorkbook: {
    summary: 'Get what each carrier is owed for a period, with every trip, as an .xlsx file',
    method: 'GET',
    path: '/v1/operations/carrier-payables/workbook',
    access: 'operations',
    query: defineObject({ ...payablesQueryFields, language: defineEnum(LANGUAGES) }).custom(
      validateDateOrder,
    ),
    produces: [XLSX_CONTENT_TYPE],
  },
} as const satisfies EndpointTable;
