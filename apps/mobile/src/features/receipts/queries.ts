import { RECEIPT_CONTENT_TYPE, type Receipt } from '@coldchain/contract';
import { MINUTE } from '@coldchain/domain';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { getOrderKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

const IMAGE_CACHE_LIFETIME_MS = 10 * MINUTE;

export function useReceipts(orderId: string): UseQueryResult<Receipt[]> {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId, 'receipts'),
    queryFn: () => api.listReceipts({ params: { orderId } }),
  });
}

/**
 * Loads a receipt's image as a data URI. The request goes through the API client, so the token
 * stays in a header and the image stays out of the system's disk cache.
 */
export function useReceiptImage(
  receiptKey: QueryKey,
  fetchImage: () => Promise<Response>,
): UseQueryResult<string> {
  return useQuery({
    queryKey: ['receipt-image', ...receiptKey],
    async queryFn() {
      const bytes = new Uint8Array(await (await fetchImage()).arrayBuffer());
      return `data:${RECEIPT_CONTENT_TYPE};base64,${fromByteArray(bytes)}`;
    },
    staleTime: 'static',
    gcTime: IMAGE_CACHE_LIFETIME_MS,
    meta: { isTransient: true },
  });
}
