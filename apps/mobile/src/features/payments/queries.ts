import type { Ledger, Order, Payment, PaymentRecord } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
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

export function usePayments(): PagedQuery<PaymentRecord> {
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

export function useLedger({ id: orderId, finalFen }: Order): Ledger | undefined {
  const api = useApi();

  return useQuery({
    queryKey: getOrderKey(orderId, 'ledger'),
    queryFn: () => api.getLedger({ params: { orderId } }),
    enabled: finalFen !== null,
  }).data;
}

/** Takes the amount on screen. No checkout opens for another amount. */
export function useCheckout(orderId: string): UseMutationResult<void, Error, Fen> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn(expectedAmountFen) {
      // An order has at most one pending payment, and nothing is charged before its checkout opens.
      const payment = retryAfterLostReply(() =>
        api.startPayment({ params: { orderId }, body: { expectedAmountFen } }),
      );
      return openCheckout(payment);
    },
    // After a timeout the payment may exist anyway, so the order is queried in every case.
    onSettled: () => void refreshQueries(queryClient, getOrderKey(orderId)),
  });
}
