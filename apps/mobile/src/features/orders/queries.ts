import type { Order } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getOrderKey, getOrdersKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useOrder(orderId: string): UseQueryResult<Order> {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => api.getOrder({ params: { orderId } }),
  });
}

/** A mutation whose reply is the changed order. It shows at once, even while the socket is down. */
export function useOrderMutation<Input>(
  sendRequest: (input: Input) => Promise<Order>,
): UseMutationResult<Order, Error, Input> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess(order) {
      queryClient.setQueryData<Order>(getOrderKey(order.id), (cached) =>
        cached && cached.updatedAt > order.updatedAt ? cached : order,
      );
      void refreshQueries(queryClient, getOrdersKey());
    },
  });
}
