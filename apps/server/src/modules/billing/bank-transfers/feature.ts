import { bankTransferEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { listManualRefunds, recordManualRefund } from '../refunds/manual-refunds';
import { cancelBankTransfer, rejectBankTransfer } from './close-bank-transfer';
import { confirmBankTransfer } from './confirm-bank-transfer';
import { listBankTransfers } from './read-bank-transfers';

export const bankTransfersFeature: Feature = {
  routes: defineRoutes(bankTransferEndpoints, {
    cancelBankTransfer: (context, { params }) => cancelBankTransfer(context, params.paymentId),
    listBankTransfers: (context, { query }) => listBankTransfers(context, query),
    confirmBankTransfer: (context, { params, body }) =>
      confirmBankTransfer(context, params.paymentId, body),
    rejectBankTransfer: (context, { params, body }) =>
      rejectBankTransfer(context, params.paymentId, body.reason),
    listManualRefunds: (context, { query }) => listManualRefunds(context, query),
    recordManualRefund: (context, { params, body }) =>
      recordManualRefund(context, params.refundId, body),
  }),
};
