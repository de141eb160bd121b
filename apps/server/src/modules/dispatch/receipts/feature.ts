import { receiptEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getReceiptImage, listReceipts } from './read-receipts';
import { uploadReceipt } from './upload-receipt';

export const receiptsFeature: Feature = {
  routes: defineRoutes(receiptEndpoints, {
    uploadReceipt: (context, { params, query, body, contentType }) =>
      uploadReceipt(context, { ...params, ...query, body, contentType }),
    listReceipts: (context, { params }) => listReceipts(context, params.orderId),
    getReceiptImage: (context, { params }) => getReceiptImage(context, params.orderId, params.seq),
  }),
};
