import type { InvoiceTitle, InvoiceTitleInput } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

const TITLES_KEY = ['invoice-titles'];

export function useInvoiceTitles(): UseQueryResult<InvoiceTitle[]> {
  const api = useApi();
  return useQuery({ queryKey: TITLES_KEY, queryFn: () => api.listInvoiceTitles() });
}

/** Creates a title if `titleId` is undefined. */
export function useSaveInvoiceTitle(
  titleId: string | undefined,
): UseMutationResult<InvoiceTitle, Error, InvoiceTitleInput> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) =>
      titleId
        ? api.updateInvoiceTitle({ params: { titleId }, body })
        : api.createInvoiceTitle({ body }),
    onSuccess: () => refreshQueries(queryClient, TITLES_KEY),
  });
}

export function useDeleteInvoiceTitle(titleId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => api.deleteInvoiceTitle({ params: { titleId } }),
    onSettled: () => void refreshQueries(queryClient, TITLES_KEY),
  });
}
