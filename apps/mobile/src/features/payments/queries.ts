import type {
  AmountDue,
  BatchPaymentRequest,
  Ledger,
  Order,
  PayableOrder,
  Payment,
  PaymentDetail,
  PaymentRecord,
  StartedPayment,
} from '@coldchain/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { retryAfterLostReply } from '../../api/idempotent-request';
import { useHasPermission } from '../../api/memberships';
import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getOrderKey, getOrdersKey, getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { openCheckout } from '../../platform/checkout';

/** Undefined if nothing is owed, or if the member's role does not pay. */
export function useAmountDue(): AmountDue | undefined {
  const api = useApi();
  const canPay = useHasPermission('billing');
  const { data } = useQuery({
    queryKey: getOrdersKey('amountDue'),
    queryFn: () => api.getAmountDue(),
    enabled: canPay,
  });
  return canPay && data?.orderCount ? data : undefined;
}

export function useUnpaidOrders(): UseQueryResult<PayableOrder[]> {
  const api = useApi();
  return useQuery({ queryKey: getOrdersKey('unpaid'), queryFn: () => api.listUnpaidOrders() });
}

/** Returning to the app makes the server query the gateway, which can also collect a failed payment. */
export function usePayment(paymentId: string | undefined): UseQueryResult<PaymentDetail> {
  const api = useApi();

  async function fetchPayment(params: { paymentId: string }): Promise<PaymentDetail> {
    const payment = await api.getPayment({ params });
    if (payment.paidFen !== null) return payment;

    const { state, paidFen } = await api.confirmPayment({ params }).catch(() => payment);
    return state === payment.state && paidFen === null ? payment : api.getPayment({ params });
  }

  return useQuery({
    queryKey: getResourceKey('payments', paymentId),
    queryFn: paymentId ? () => fetchPayment({ paymentId }) : skipToken,
    refetchOnWindowFocus: 'always',
  });
}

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

export function useCheckout(): UseMutationResult<StartedPayment, Error, BatchPaymentRequest> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(body) {
      // An order has at most one pending payment, and nothing is charged before its checkout opens.
      const payment = retryAfterLostReply(() => api.startBatchPayment({ body }));
      if (body.provider !== 'bank_transfer') await openCheckout(payment);
      return payment;
    },
    // After a timeout the payment may exist anyway, so the orders are queried in every case.
    onSettled: () => void refreshQueries(queryClient),
  });
}
