import { type BookedOrder, type PricedBatchItem } from '@coldchain/contract';
import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'jotai';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import map from 'lodash/map';
import unionBy from 'lodash/unionBy';

import { sendIdempotentRequest } from '../../../api/idempotent-request';
import { getOrdersKey, refreshQueries, TRANSIENT_QUERY_OPTIONS } from '../../../api/query-cache';
import { useApi } from '../../../api/services';
import type { MutationState } from '../../../ui/submit-button';
import { editRowsAtom, sheetAtom } from '../import-state';

/** A busy server pauses after each query, so a full request could outlast the client's timeout. */
const BOOKINGS_PER_REQUEST = 10;

export interface BatchSubmission extends MutationState {
  submitItems: (items: PricedBatchItem[]) => void;
}

const getBatchKey = (batchId: string): QueryKey => getOrdersKey('batch', batchId);

/** The device stores no outcomes, so they are right after a lost reply or a restart too. */
export function useBatchOrders(batchId: string): UseQueryResult<BookedOrder[]> {
  const api = useApi();

  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: getBatchKey(batchId),
    queryFn: () => api.listBatchOrders({ query: { batchId } }),
  });
}

export function useBatchSubmission(batchId: string, onAnswered: () => void): BatchSubmission {
  const api = useApi();
  const store = useStore();
  const queryClient = useQueryClient();
  const mutationKey = getBatchKey(batchId);

  function assertImportIsCurrent(): void {
    if (store.get(sheetAtom)?.batchId === batchId) return;
    throw new Error(`Batch ${batchId} was discarded, or its account is no longer on screen`);
  }

  async function bookItems(orders: PricedBatchItem[]): Promise<void> {
    const { results } = await sendIdempotentRequest(() => {
      assertImportIsCurrent();
      return api.bookOrderBatch({ body: { batchId, orders } });
    });
    assertImportIsCurrent();

    queryClient.setQueryData<BookedOrder[]>(getBatchKey(batchId), (earlierOrders) =>
      unionBy(compact(map(results, 'order')), earlierOrders, 'id'),
    );
    store.set(
      editRowsAtom,
      orders.map(({ requestId }, index) => [requestId, { refusal: results[index]?.error }]),
    );
  }

  const { mutate, error } = useMutation({
    mutationKey,
    async mutationFn(items: PricedBatchItem[]) {
      for (const orders of chunk(items, BOOKINGS_PER_REQUEST)) await bookItems(orders);
    },
    // A refusal means that the rates, the timetable or the account's standing is out of date.
    onSuccess() {
      void refreshQueries(queryClient);
      onAnswered();
    },
  });

  // The submission continues while the user is on another screen.
  return { submitItems: mutate, error, isPending: useIsMutating({ mutationKey }) > 0 };
}
