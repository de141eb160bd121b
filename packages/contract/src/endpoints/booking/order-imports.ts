import { LANGUAGES, type Address } from '@coldchain/domain';
import mapValues from 'lodash/mapValues';

import { dateField } from '../../date-range';
import type { EndpointTable } from '../../endpoint';
import { clockTimeField, countField, defineText, numberField, stringField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
  type Schema,
} from '../../schema';
import { XLSX_CONTENT_TYPE } from '../billing/statements';
import { latestArrivalField } from './latest-arrival';
import { driverNoteField, goodsFields, referenceField, stopSeqField, windowFields } from './orders';
import { addressFields, addressInputSchema } from './places';
import { pricingFields } from './quotes';

export const MAX_IMPORT_ROWS = 500;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

/** What a column can hold. A quantity has one meaning for each of its units. */
export const COLUMN_MEANINGS = [
  'reference',
  'serviceType',
  'vehicleLength',
  'goodsName',
  'goodsCategory',
  'temperature',
  'weightKg',
  'weightTonnes',
  'weightJin',
  'volumeM3',
  'volumeLiters',
  'pieces',
  'declaredYuan',
  'declaredWanYuan',
  'pickupTime',
  'pickupEndTime',
  'latestArrival',
  'receiptReturn',
  'driverNote',
  'pickupRegion',
  'pickupAddress',
  'pickupSite',
  'pickupContact',
  'pickupPhone',
  'stopRegion',
  'stopAddress',
  'stopSite',
  'stopContact',
  'stopPhone',
  'ignored',
] as const;
export type ColumnMeaning = (typeof COLUMN_MEANINGS)[number];

/** Keyed by the column's letter. */
export type ColumnAnswers = Record<string, ColumnMeaning>;

/** `answerKey` identifies the column in any sheet that has the same headings. */
export interface SavedAnswer {
  answerKey: string;
  meaning: ColumnMeaning;
}

/** Builds the `columns` query parameter of `importOrders`. */
export function formatColumnAnswers(answers: ColumnAnswers): string | undefined {
  const pairs = Object.entries(answers).map((pair) => pair.join(':'));
  return pairs.join(',') || undefined;
}

/** The inverse of `formatColumnAnswers`, for a parameter that has been validated. */
export function parseColumnAnswers(parameter: string | undefined): ColumnAnswers {
  const pairs = parameter?.split(',').map((pair) => pair.split(':')) ?? [];
  return Object.fromEntries(pairs) as ColumnAnswers;
}

type PartialValues<Fields> = { [Name in keyof Fields]?: Infer<Fields[Name]> };

function definePartialObject<Fields extends Record<string, Schema>>(
  fields: Fields,
): Schema<PartialValues<Fields>> {
  const schema: Schema = defineObject(fields).fork(Object.keys(fields), (field) =>
    field.optional(),
  );
  return schema as Schema<PartialValues<Fields>>;
}

const partialAddressSchema: Schema<Partial<Address>> = definePartialObject(addressFields);

const draftFields = {
  ...pricingFields,
  ...goodsFields,
  ...windowFields,
  latestArrivalAt: latestArrivalField,
  pickup: partialAddressSchema,
  stops: defineList(partialAddressSchema),
  reference: referenceField,
  driverNote: driverNoteField,
};
const importDraftSchema = definePartialObject(draftFields).description(
  'The valid fields of an order request that the row has, or that `defaults` supply',
);
export type ImportDraft = Infer<typeof importDraftSchema>;

const importProblemSchema = defineObject({
  code: defineEnum([
    'missing',
    'unreadable',
    'unit_unknown',
    'out_of_range',
    'conflicting',
    'merged_quantity',
    'window_in_past',
    'window_reversed',
    'window_too_far',
  ]),
  field: defineEnum(Object.keys(draftFields) as (keyof ImportDraft)[]),
  stopSeq: allowMissing(stopSeqField),
  addressField: allowMissing(defineEnum(['cityCode', 'text', 'contactName', 'contactPhone'])),
  cellText: allowMissing(stringField).description('What the sheet says'),
});
export type ImportProblem = Infer<typeof importProblemSchema>;

const importRowSchema = defineObject({
  rowNumber: countField.description("The sheet's own, from 1"),
  lastRowNumber: allowMissing(countField).description('Set if the order adds up several rows'),
  draft: importDraftSchema,
  problems: defineList(importProblemSchema),
});
export type ImportRow = Infer<typeof importRowSchema>;

export const IMPORT_RATIO_LIMITS = {
  kgPerM3: { min: 10, max: 3000 },
  kgPerPiece: { min: 0.1, max: 3000 },
};

export const importRatioFields = mapValues(IMPORT_RATIO_LIMITS, ({ min, max }) =>
  numberField.min(min).max(max).description('Derives `volumeM3` or `pieces` from the weight'),
);

const importDefaultsSchema = definePartialObject({
  pickup: addressInputSchema,
  serviceType: pricingFields.serviceType,
  tempBand: pricingFields.tempBand,
  goodsCategory: goodsFields.goodsCategory,
  pickupHours: defineObject({ startTime: clockTimeField, endTime: clockTimeField }).description(
    'In China, for a date without a time. An `endTime` up to `startTime` is on the next day.',
  ),
  ...importRatioFields,
});
export type ImportDefaults = Infer<typeof importDefaultsSchema>;

const meaningField = defineEnum(COLUMN_MEANINGS);
const columnFields = {
  letter: stringField,
  heading: allowNull(stringField),
  samples: defineList(stringField).description('Up to three of its values'),
};

const orderImportSchema = defineObject({
  rows: defineList(importRowSchema),
  columns: defineList(
    defineObject({ ...columnFields, meaning: allowNull(meaningField) }),
  ).description('The columns that have values. `meaning` is null until `questions` are answered.'),
  questions: defineList(
    defineObject({
      ...columnFields,
      kind: defineEnum(['meaning', 'unit']),
      options: defineList(meaningField),
    }),
  ).description('One for each unclear column. Repeat the request with the answers in `columns`.'),
  absentFields: defineList(
    defineEnum([
      'pickup',
      'pickupDate',
      'pickupHours',
      'serviceType',
      'tempBand',
      'goodsCategory',
      'volumeM3',
      'pieces',
    ]),
  ).description('What no row states in full. `defaults` and `pickupDate` fill in only these.'),
  defaults: importDefaultsSchema.description("All of the account's saved defaults"),
  skippedRows: defineList(
    defineObject({
      rowNumber: countField,
      reason: defineEnum(['hidden', 'total', 'sample', 'note']),
    }),
  ).description('The rows below the headings that have text and are not in `rows`'),
  sheetName: allowNull(stringField).description('The sheet that was read. Null for pasted rows.'),
  sheetNames: defineList(stringField).description('All visible sheets that have order headings'),
});
export type OrderImport = Infer<typeof orderImportSchema>;

export const orderImportEndpoints = {
  importOrders: {
    summary: `Read up to ${MAX_IMPORT_ROWS} orders from an .xlsx file or pasted rows (UTF-8). Books nothing.`,
    method: 'POST',
    path: '/v1/order-imports',
    access: 'shipper',
    permission: 'dispatch',
    query: defineObject({
      columns: allowMissing(
        stringField
          .max(2000)
          .pattern(
            new RegExp(`^(?:[A-Z]{1,3}:(?:${COLUMN_MEANINGS.join('|')})(?:,(?!$)|$))+$`),
            'LETTER:meaning list',
          ),
      ).description('Such as `C:weightTonnes,F:ignored`. Saved for sheets with the same headings.'),
      pickupDate: allowMissing(dateField).description('For a sheet that has no pickup dates'),
      sheetName: allowMissing(defineText(100)),
    }),
    consumes: [XLSX_CONTENT_TYPE, 'text/plain', '*/*'],
    maxBodyBytes: MAX_IMPORT_BYTES,
    reply: orderImportSchema,
  },
  setImportDefaults: {
    summary: "Replace the account's answers for what its sheets lack",
    method: 'PUT',
    path: '/v1/order-imports/defaults',
    access: 'shipper',
    permission: 'dispatch',
    body: importDefaultsSchema,
    reply: importDefaultsSchema,
  },
  getImportTemplate: {
    summary: 'Get an .xlsx file to fill with orders',
    method: 'GET',
    path: '/v1/order-imports/template',
    access: 'shipper',
    permission: 'dispatch',
    query: defineObject({ language: defineEnum(LANGUAGES) }),
    produces: [XLSX_CONTENT_TYPE],
  },
} as const satisfies EndpointTable;
