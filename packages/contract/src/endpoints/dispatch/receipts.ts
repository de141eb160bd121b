import type { EndpointTable } from '../../endpoint';
import { countField, defineText, instantField, stringField } from '../../fields';
import { allowMissing, allowNull, defineList, defineObject, type Infer } from '../../schema';
import { orderParamsSchema, stopParamsSchema, stopSeqField } from '../booking/orders';

export const MAX_RECEIPT_IMAGE_BYTES = 10 * 1024 * 1024;

/** Every upload is stored and served in this format. */
export const RECEIPT_CONTENT_TYPE = 'image/jpeg';

export const receiptFields = {
  stopSeq: stopSeqField,
  signer: stringField,
  signedAt: instantField,
  notes: allowNull(stringField),
  imageWidth: countField,
  imageHeight: countField,
};

export const receiptSchema = defineObject(receiptFields);
export type Receipt = Infer<typeof receiptSchema>;

const receiptDetailsSchema = defineObject({
  signer: defineText(50),
  signedAt: allowMissing(instantField.description('Defaults to the time of the upload')),
  notes: allowMissing(
    defineText(500).replace(/\s+/g, ' ').empty('').description('Damage, shortage or the like'),
  ),
});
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
    params: orderParamsSchema,
    reply: defineList(receiptSchema),
  },
  getReceiptImage: {
    summary: "Get the image of a stop's signed receipt",
    method: 'GET',
    path: '/v1/orders/:orderId/stops/:seq/receipt-image',
    access: 'shipper',
    params: stopParamsSchema,
    produces: [RECEIPT_CONTENT_TYPE],
  },
} as const satisfies EndpointTable;
