import { buildPath, paymentEndpoints } from '@coldchain/contract';

/** The pages that open when the payer finishes or leaves a checkout. See `Checkout` for `batchId`. */
export interface ReturnUrls {
  getReturnUrl: (orderId: string, batchId?: string) => string;
  /** For a checkout that the phone app opens. */
  getAppReturnUrl: (orderId: string, batchId?: string) => string;
}

export function createReturnUrls(publicUrl: string): ReturnUrls {
  return {
    getReturnUrl: (orderId, batchId) =>
      batchId ? `${publicUrl}/payments/${batchId}` : `${publicUrl}/orders/${orderId}`,
    getAppReturnUrl(orderId, batchId) {
      const path = batchId
        ? buildPath(paymentEndpoints.getBatchReturnPage, { params: { paymentId: batchId } })
        : buildPath(paymentEndpoints.getPaymentReturnPage, { params: { orderId } });
      return publicUrl + path;
    },
  };
}
