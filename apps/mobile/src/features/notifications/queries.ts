import { MAX_UNREAD_COUNT, type Message, type MessageRange } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

export const INBOX_KEY = getResourceKey('inbox');

export function useInbox(): PagedQuery<Message> {
  const api = useApi();
  return usePagedQuery([...INBOX_KEY, 'list'], (cursor) => api.listInbox({ query: { cursor } }));
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'summary'],
    queryFn: () => api.getInboxSummary(),
  });
  return data?.unreadCount ?? 0;
}

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? `${count}` : `${MAX_UNREAD_COUNT - 1}+`;
}

export function useMarkMessagesRead(): UseMutationResult<void, Error, MessageRange> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => api.markMessagesRead({ body }),
    onSuccess: () => refreshQueries(queryClient, INBOX_KEY),
  });
}
