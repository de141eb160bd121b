import { hasErrorCode, type Order, type OrderChange } from '@coldchain/contract';
import { formatYuan, sumPriceLines } from '@coldchain/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { getOrderKey, getOrdersKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useShowToast } from '../../ui/toast';
import { useChangeStrings } from './strings';

/** Newest first, so a pending change is the first. */
export function useOrderChanges({
  id: orderId,
  changeCount = 0,
}: Order): UseQueryResult<OrderChange[]> {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId, 'changes'),
    queryFn: () => api.listOrderChanges({ params: { orderId } }),
    enabled: changeCount > 0,
  });
}

/** States the outcome in a toast, because the order's new state closes the dialog. */
export function useChangeMutation<Input = void>(
  sendRequest: (input: Input) => Promise<OrderChange>,
  conflictText?: string,
): UseMutationResult<OrderChange, Error, Input> {
  const t = useChangeStrings();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (input) => sendIdempotentRequest(() => sendRequest(input)),
    onError(error) {
      if (conflictText && hasErrorCode(error, 'conflict'))
        showToast({ tone: 'warning', title: conflictText });
    },
    onSuccess({ orderId, state, proposed }) {
      const total = formatYuan(sumPriceLines(proposed.priceLines));
      const outcome = state === 'proposed' || state === 'accepted' ? state : 'closed';
      showToast({ tone: 'success', title: t(`${outcome}Done`, { total }) });
      void refreshQueries(queryClient, getOrderKey(orderId));
      void refreshQueries(queryClient, getOrdersKey());
    },
  });
}
