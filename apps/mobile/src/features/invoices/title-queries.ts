import type { InvoiceTitle, InvoiceTitleInput } from '@coldchain/contract';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useDeleteListEntry, useSaveListEntry } from '../../api/list-mutations';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

const TITLES_KEY = getResourceKey('invoiceTitles');

export function useInvoiceTitles(): UseQueryResult<InvoiceTitle[]> {
  const api = useApi();
  return useQuery({ queryKey: TITLES_KEY, queryFn: () => api.listInvoiceTitles() });
}

/** Creates a title if `titleId` is undefined. */
export function useSaveInvoiceTitle(
  titleId: string | undefined,
): UseMutationResult<InvoiceTitle, Error, InvoiceTitleInput> {
  const api = useApi();
  return useSaveListEntry(TITLES_KEY, (body) =>
    titleId
      ? api.updateInvoiceTitle({ params: { titleId }, body })
      : api.createInvoiceTitle({ body }),
  );
}

export function useDeleteInvoiceTitle(titleId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useDeleteListEntry(TITLES_KEY, titleId, () =>
    api.deleteInvoiceTitle({ params: { titleId } }),
  );
}
