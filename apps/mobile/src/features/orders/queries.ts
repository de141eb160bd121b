import { hasErrorCode, type Order } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CONFIG_KEY } from '../../api/config';
import { resolveOutcome } from '../../api/outcome';
import { getOrderKey, getOrdersKey, getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useShowToast } from '../../ui/toast';

export function useOrder(orderId: string): UseQueryResult<Order> {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => api.getOrder({ params: { orderId } }),
  });
}

/** Returns a function that shows a changed order at once, even while the socket is down. */
export function useCacheOrder(): (order: Order) => void {
  const queryClient = useQueryClient();

  return (order) => {
    queryClient.setQueryData<Order>(getOrderKey(order.id), (cached) =>
      cached && cached.updatedAt > order.updatedAt ? cached : order,
    );
    void refreshQueries(queryClient, getOrdersKey());
    // Booking and cancelling change these too.
    void refreshQueries(queryClient, getResourceKey('coupons'));
    void refreshQueries(queryClient, getResourceKey('frequentRoutes'));
  };
}

interface OrderChange<Input> {
  sendRequest: (input: Input) => Promise<Order>;
  /** Decides from the order whether a request whose reply was lost took effect. */
  isApplied: (order: Order, input: Input) => boolean;
  /** Both are shown in a toast, because the order's new state closes the dialog. */
  describeSuccess: (order: Order) => string;
  describeConflict: () => string;
}

/** A mutation whose reply is the changed order. */
export function useOrderMutation<Input = void>(
  orderId: string,
  { sendRequest, isApplied, describeSuccess, describeConflict }: OrderChange<Input>,
): UseMutationResult<Order, Error, Input> {
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheOrder = useCacheOrder();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (input) =>
      resolveOutcome(sendRequest(input), async () => {
        const order = await api.getOrder({ params: { orderId } });
        return isApplied(order, input) ? order : undefined;
      }),
    onError(error) {
      if (hasErrorCode(error, 'conflict'))
        showToast({ tone: 'warning', title: describeConflict() });
      if (hasErrorCode(error, 'departure_unavailable', 'no_departure'))
        void refreshQueries(queryClient, CONFIG_KEY);
    },
    onSuccess(order) {
      showToast({ tone: 'success', title: describeSuccess(order) });
      cacheOrder(order);
    },
  });
}
