import { ApiError, type Order, type OrderRequest } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import {
  skipToken,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtomValue, useStore } from 'jotai';

import { mayHaveSucceeded, resolveOutcome } from '../../api/outcome';
import { getOrdersKey, refreshQueries, TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { useApi, useServices } from '../../api/services';
import { useIsSignedIn } from '../../api/session';
import type { BookedSubmission } from './compare-order';
import { useCompleteSubmission } from './complete-submission';
import { getDraftAtom, releaseRequestIdAtom, requestIdAtom } from './draft';

const SUBMISSION_KEY = getOrdersKey('submission');
const LOOKUP_RETRY_INTERVAL_MS = 5 * SECOND;

type OrderFields = Omit<OrderRequest, 'requestId'>;

/** The order that the draft's `requestId` created, or null if it created none. */
export function useSubmittedOrder(): UseQueryResult<Order | null> {
  const api = useApi();
  const requestId = useAtomValue(requestIdAtom);

  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...SUBMISSION_KEY, requestId],
    queryFn: requestId
      ? async () => (await api.lookUpOrder({ query: { requestId } })).order
      : skipToken,
    enabled: useIsSignedIn(),
    refetchInterval: ({ state }) => state.status === 'error' && LOOKUP_RETRY_INTERVAL_MS,
  });
}

/** True while a submission may or may not have created an order. */
export function useIsSubmissionUnconfirmed(): boolean {
  const requestId = useAtomValue(requestIdAtom);
  const { isSuccess, isPaused } = useSubmittedOrder();
  const isSubmitting = useIsMutating({ mutationKey: SUBMISSION_KEY }) > 0;

  return requestId !== null && (isSubmitting || !isSuccess || isPaused);
}

export function useSubmitOrder(): UseMutationResult<BookedSubmission, Error, OrderFields> {
  const { api, namespace } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();

  async function sendSubmission(requestId: string, fields: OrderFields): Promise<BookedSubmission> {
    const isRepeat = store.get(requestIdAtom) === requestId;
    store.set(getDraftAtom(namespace), (draft) => ({
      ...draft,
      requestId,
      isUneditedCopy: false,
      submissionKind: isRepeat ? (draft.submissionKind ?? 'revised') : 'original',
    }));
    const order = await resolveOutcome(
      api.bookOrder({ body: { requestId, ...fields } }),
      async () => (await api.lookUpOrder({ query: { requestId } })).order ?? undefined,
    ).catch((error: unknown) => {
      // The only request with this `requestId` was refused, so there is no order to look up.
      if (!isRepeat && !mayHaveSucceeded(error)) store.set(releaseRequestIdAtom, requestId);
      throw error;
    });
    return { requestId, order, submittedCouponId: fields.couponId };
  }

  return useMutation({
    mutationKey: SUBMISSION_KEY,
    async mutationFn(fields) {
      const submission = await sendSubmission(store.get(requestIdAtom) ?? randomUUID(), fields);
      // A reused `requestId` returns its first order even after that was cancelled.
      return submission.order.status === 'cancelled'
        ? sendSubmission(randomUUID(), fields)
        : submission;
    },
    onError(error) {
      // A lookup that was answered before the request ended says nothing about its outcome.
      void queryClient.resetQueries({ queryKey: SUBMISSION_KEY });
      // A refusal means that the rates, coverage or coupons on screen are out of date.
      if (error instanceof ApiError) void refreshQueries(queryClient);
    },
    onSuccess: useCompleteSubmission(),
  });
}
