import { hasErrorCode } from '@coldchain/contract';
import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { sendIdempotentRequest } from './idempotent-request';
import { refreshQueries } from './query-cache';

interface ListEntry {
  id: string;
}

/** `updateList` shows the change at once, also if the refetch of `listKey` then fails. */
function useListMutation<Reply, Input>(
  listKey: QueryKey,
  sendRequest: (input: Input) => Promise<Reply>,
  updateList: (entries: ListEntry[], reply: Reply) => ListEntry[],
): UseMutationResult<Reply, Error, Input> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input) => sendIdempotentRequest(() => sendRequest(input)),
    async onSuccess(reply) {
      await queryClient.cancelQueries({ queryKey: listKey });
      queryClient.setQueryData<ListEntry[]>(
        listKey,
        (entries) => entries && updateList(entries, reply),
      );
      void refreshQueries(queryClient, listKey);
    },
  });
}

/** Creates or replaces an entry of the list cached at `listKey`. `sendRequest` must be idempotent. */
export function useSaveListEntry<Entry extends ListEntry, Input>(
  listKey: QueryKey,
  sendRequest: (input: Input) => Promise<Entry>,
): UseMutationResult<Entry, Error, Input> {
  return useListMutation(listKey, sendRequest, (entries, savedEntry) => {
    if (!entries.some(({ id }) => id === savedEntry.id)) return [savedEntry, ...entries];
    return entries.map((entry) => (entry.id === savedEntry.id ? savedEntry : entry));
  });
}

/** Succeeds also if `entryId` is already deleted, by an earlier attempt or by another device. */
export function useDeleteListEntry(
  listKey: QueryKey,
  entryId: string,
  sendRequest: () => Promise<void>,
): UseMutationResult<void, Error, void> {
  const deleteEntry = (): Promise<void> =>
    sendRequest().catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) throw error;
    });

  return useListMutation(listKey, deleteEntry, (entries) =>
    entries.filter(({ id }) => id !== entryId),
  );
}
