import type { Invoice, InvoiceableMonth, InvoiceOrder } from '@coldchain/contract';
import type { Month } from '@coldchain/domain';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useInvoices(): PagedQuery<Invoice> {
  const api = useApi();
  return usePagedQuery(getResourceKey('invoices', 'list'), (cursor) =>
    api.listInvoices({ query: { cursor } }),
  );
}

export function useInvoice(invoiceId: string): UseQueryResult<Invoice> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('invoices', 'detail', invoiceId),
    queryFn: () => api.getInvoice({ params: { invoiceId } }),
  });
}

export function useInvoiceOrders(invoiceId: string): UseQueryResult<InvoiceOrder[]> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('invoices', 'orders', invoiceId),
    queryFn: () => api.listInvoiceOrders({ params: { invoiceId } }),
    meta: { isTransient: true },
  });
}

export function useInvoiceableMonths(): UseQueryResult<InvoiceableMonth[]> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('invoiceableOrders', 'months'),
    queryFn: () => api.listInvoiceableMonths(),
  });
}

/** One query per entry of `months`, in the same order. */
export function useInvoiceableOrders(months: Month[]): UseQueryResult<InvoiceOrder[]>[] {
  const api = useApi();
  return useQueries({
    queries: months.map((month) => ({
      queryKey: getResourceKey('invoiceableOrders', 'list', month),
      queryFn: () => api.listInvoiceableOrders({ query: { month } }),
      meta: { isTransient: true },
    })),
  });
}
