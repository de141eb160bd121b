import {
  NetworkError,
  type Invoice,
  type InvoiceableMonth,
  type InvoiceOrder,
  type InvoiceRequest,
} from '@coldchain/contract';
import type { Month } from '@coldchain/domain';
import {
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getOrdersKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useInvoices(): PagedQuery<Invoice> {
  const api = useApi();
  return usePagedQuery(getOrdersKey('invoices'), (cursor) =>
    api.listInvoices({ query: { cursor } }),
  );
}

export function useInvoice(invoiceId: string): UseQueryResult<Invoice> {
  const api = useApi();
  return useQuery({
    queryKey: getOrdersKey('invoice', invoiceId),
    queryFn: () => api.getInvoice({ params: { invoiceId } }),
  });
}

/** An invoice's orders never change. */
export function useInvoiceOrders(invoiceId: string): UseQueryResult<InvoiceOrder[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['invoice-orders', invoiceId],
    queryFn: () => api.listInvoiceOrders({ params: { invoiceId } }),
    staleTime: 'static',
    meta: { isTransient: true },
  });
}

export function useInvoiceableMonths(): UseQueryResult<InvoiceableMonth[]> {
  const api = useApi();
  return useQuery({
    queryKey: getOrdersKey('invoiceable-months'),
    queryFn: () => api.listInvoiceableMonths(),
  });
}

/** One query per entry of `months`, in the same order. */
export function useInvoiceableOrders(months: Month[]): UseQueryResult<InvoiceOrder[]>[] {
  const api = useApi();
  return useQueries({
    queries: months.map((month) => ({
      queryKey: getOrdersKey('invoiceable-orders', month),
      queryFn: () => api.listInvoiceableOrders({ query: { month } }),
      meta: { isTransient: true },
    })),
  });
}

export function useRequestInvoice(): UseMutationResult<Invoice, Error, InvoiceRequest> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => api.requestInvoice({ body }),
    // If only the reply was lost, the repeat returns the request that the first attempt made.
    retry: (failureCount, error) => failureCount === 0 && error instanceof NetworkError,
    onSettled: () => void refreshQueries(queryClient),
  });
}
