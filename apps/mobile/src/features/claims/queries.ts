import type { Claim, ClaimPreview, ClaimSummary, Order } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getOrderKey, getOrdersKey, getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useClaims(): PagedQuery<ClaimSummary> {
  const api = useApi();
  return usePagedQuery(getResourceKey('claims', 'list'), (cursor) =>
    api.listClaims({ query: { cursor } }),
  );
}

/** Newest first. Empty until they have loaded. */
export function useOrderClaims(order: Order | undefined): ClaimSummary[] {
  const api = useApi();
  const orderId = order?.id;
  const { data } = useQuery({
    queryKey: getResourceKey('claims', 'order', orderId),
    queryFn: () => api.listClaims({ query: { orderId } }),
    enabled: Boolean(order?.pickedUpAt),
  });
  return data?.items ?? [];
}

export function useClaim(claimId: string): UseQueryResult<Claim> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('claims', 'detail', claimId),
    queryFn: () => api.getClaim({ params: { claimId } }),
  });
}

/** Not cached, because a form takes its initial values from it. */
export function useClaimPreview(orderId: string): UseQueryResult<ClaimPreview> {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId, 'claim-preview'),
    queryFn: () => api.getClaimPreview({ params: { orderId } }),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** A mutation whose reply is the changed claim. It shows at once, even while the socket is down. */
export function useClaimMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Claim>,
): UseMutationResult<Claim, Error, Input> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess(claim) {
      queryClient.setQueryData(getResourceKey('claims', 'detail', claim.id), claim);
      void refreshQueries(queryClient, getResourceKey('claims'));
      void refreshQueries(queryClient, getOrderKey(claim.orderId));
      void refreshQueries(queryClient, getOrdersKey());
    },
  });
}
