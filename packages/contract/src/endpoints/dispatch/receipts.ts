import { RECEIPT_OUTCOMES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { countField, defineText, instantField, stringField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { goodsFields, orderParamsSchema, stopParamsSchema, stopSeqField } from '../booking/orders';

export const MAX_RECEIPT_IMAGE_BYTES = 10 * 1024 * 1024;

/** Every upload is stored and served in this format. */
export const RECEIPT_CONTENT_TYPE = 'image/jpeg';

const outcomeField = defineEnum(RECEIPT_OUTCOMES);
const piecesField = goodsFields.pieces.description(
  'How many pieces are intact, missing, damaged or refused, as `outcome` says',
);

export const receiptFindingsFields = {
  outcome: allowMissing(allowNull(outcomeField)).description('Null if the carrier stated none'),
  pieces: allowMissing(allowNull(piecesField)),
  notes: allowNull(stringField),
};

export const receiptFields = {
  stopSeq: stopSeqField,
  signer: stringField,
  signedAt: instantField,
  ...receiptFindingsFields,
  imageWidth: countField,
  imageHeight: countField,
};

export const receiptSchema = defineObject(receiptFields);
export type Receipt = Infer<typeof receiptSchema>;

const receiptDetailsSchema = defineObject({
  signer: defineText(50),
  signedAt: allowMissing(instantField.description('Defaults to the time of the upload')),
  outcome: allowMissing(outcomeField.empty('')),
  pieces: allowMissing(piecesField.empty(['', 0])),
  notes: allowMissing(
    defineText(500).replace(/\s+/g, ' ').empty('').description('Damage, shortage or the like'),
  ),
}).with('pieces', 'outcome');
export type ReceiptDetails = Infer<typeof receiptDetailsSchema>;

export const receiptEndpoints = {
  uploadReceipt: {
    summary: "Upload a stop's signed receipt. A repeat is harmless; a different one is a conflict.",
    method: 'PUT',
    path: '/v1/carrier/orders/:orderId/stops/:seq/receipt',
    access: 'carrier',
    params: stopParamsSchema,
    query: receiptDetailsSchema,
    consumes: ['image/jpeg', 'image/png', 'image/webp'],
    maxBodyBytes: MAX_RECEIPT_IMAGE_BYTES,
    reply: receiptSchema,
  },
  listReceipts: {
    summary: "List an order's signed receipts in stop order",
    method: 'GET',
    path: '/v1/orders/:orderId/receipts',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(receiptSchema),
  },
  getReceiptImage: {
    summary: "Get the image of a stop's signed receipt",
    method: 'GET',
    path: '/v1/orders/:orderId/stops/:seq/receipt-image',
    access: 'shipper',
    permission: 'view',
    params: stopParamsSchema,
    produces: [RECEIPT_CONTENT_TYPE],
  },
} as const satisfies EndpointTable;
