import type { Invoice, InvoiceableMonth, InvoiceFile, InvoiceOrder } from '@coldchain/contract';
import type { Month } from '@coldchain/domain';
import {
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

export const ORIGINAL_PDF: InvoiceFile = { document: 'original', format: 'pdf' };

/** An invoice that the first release cached has no `files`. Its other missing fields read as empty. */
function addMissingFiles({
  files,
  ...invoice
}: Omit<Invoice, 'files'> & Partial<Invoice>): Invoice {
  return { ...invoice, files: files ?? (invoice.state === 'issued' ? [ORIGINAL_PDF] : []) };
}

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
    select: addMissingFiles,
  });
}

/** `sendRequest` must be idempotent. */
export function useInvoiceMutation<Input = void>(
  sendRequest: (input: Input) => Promise<Invoice>,
): UseMutationResult<Invoice, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendIdempotentRequest(() => sendRequest(input)),
    onSuccess(invoice) {
      queryClient.setQueryData(getResourceKey('invoices', 'detail', invoice.id), invoice);
      void refreshQueries(queryClient);
    },
  });
}

/** Undefined until the server has answered. */
export function useIsEmailEnabled(): boolean | undefined {
  const api = useApi();
  const query = useQuery({ queryKey: ['invoice-options'], queryFn: () => api.getInvoiceOptions() });
  return query.data?.isEmailEnabled;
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
