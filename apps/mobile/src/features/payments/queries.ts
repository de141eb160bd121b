import type { Payment } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { retryAfterLostReply } from '../../api/idempotent-request';
import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getOrderKey, getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { openCheckout } from '../../platform/checkout';

export function usePayments(): PagedQuery<Payment> {
  const api = useApi();
  return usePagedQuery(getResourceKey('payments'), (cursor) =>
    api.listPayments({ query: { cursor } }),
  );
}

/** The order's latest payment. Returning to the app makes the server query a pending one at once. */
export function useLatestPayment(orderId: string): Payment | null | undefined {
  const api = useApi();

  return useQuery({
    queryKey: getOrderKey(orderId, 'payment'),
    refetchOnWindowFocus: 'always',
    async queryFn({ client }) {
      const [latest] = (await api.listPayments({ query: { orderId, limit: 1 } })).items;
      const payment =
        latest?.state === 'created'
          ? await api.confirmPayment({ params: { paymentId: latest.id } }).catch(() => latest)
          : latest;

      // The socket reports the settlement too, but it can be down.
      if (payment?.state === 'paid')
        void client.invalidateQueries({ queryKey: getOrderKey(orderId), exact: true });
      return payment ?? null;
    },
  }).data;
}

export function useCheckout(orderId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn() {
      // An order has at most one pending payment, and nothing is charged before its checkout opens.
      const payment = retryAfterLostReply(() => api.startPayment({ params: { orderId } }));
      return openCheckout(payment);
    },
    // After a timeout the payment may exist anyway, so the order is queried in every case.
    onSettled: () => void refreshQueries(queryClient, getOrderKey(orderId)),
  });
}
