import { MAX_MESSAGES_PER_REQUEST, type ApiClient, type Message } from '@coldchain/contract';
import { isUrgentMessage, SECOND } from '@coldchain/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useLiveEvents, useServices } from '../../api/services';
import { getLastMessageSeqAtom } from './message-cursor';

const MISSED_MESSAGES_KEY = ['missed-messages'];
const RETRY_INTERVAL_MS = 15 * SECOND;

interface MessageBatch {
  messages: Message[];
  /** The cursor after this batch. */
  lastSeq: number;
}

async function fetchMessagesAfter(api: ApiClient, afterSeq: number): Promise<MessageBatch> {
  const messages: Message[] = [];
  let lastSeq = afterSeq;
  let page: Message[];

  do {
    page = await api.listMessagesAfter({ query: { afterSeq: lastSeq } });
    messages.push(...page);
    lastSeq = page.at(-1)?.seq ?? lastSeq;
  } while (page.length === MAX_MESSAGES_PER_REQUEST);
  return { messages, lastSeq };
}

/** Of the messages from before sign-in, a device takes only the recent urgent ones. */
async function fetchInitialMessages(api: ApiClient): Promise<MessageBatch> {
  const { lastSeq: seqAtSignIn } = await api.getInboxSummary();
  const afterSeq = Math.max(0, seqAtSignIn - MAX_MESSAGES_PER_REQUEST);
  const { messages, lastSeq } = await fetchMessagesAfter(api, afterSeq);

  return {
    messages: messages.filter((message) => message.seq > seqAtSignIn || isUrgentMessage(message)),
    lastSeq,
  };
}

/**
 * Passes each message to `onMessages` once per device. Missed messages are a query, so they are
 * fetched whenever the other queries are: at launch, on focus, on reconnect and while polling.
 */
export function useNewMessages(onMessages: (messages: Message[]) => void): void {
  const { api, namespace } = useServices();
  const lastMessageSeqAtom = getLastMessageSeqAtom(namespace);
  const store = useStore();
  const queryClient = useQueryClient();

  const { data: missedBatch } = useQuery({
    queryKey: MISSED_MESSAGES_KEY,
    async queryFn() {
      const cursor = store.get(lastMessageSeqAtom);
      if (cursor !== null) {
        // A server that lacks the message at `cursor` was restored from a backup.
        const batch = await fetchMessagesAfter(api, Math.max(0, cursor - 1));
        if (batch.lastSeq >= cursor) return batch;
        store.set(lastMessageSeqAtom, null);
      }
      return fetchInitialMessages(api);
    },
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    meta: { isTransient: true },
  });

  function processBatch({ messages, lastSeq }: MessageBatch): void {
    // The socket can move the cursor while a fetch is in progress.
    const cursor = store.get(lastMessageSeqAtom) ?? 0;
    const newMessages = messages.filter(({ seq }) => seq > cursor);

    if (newMessages.length > 0) onMessages(newMessages);
    store.set(lastMessageSeqAtom, Math.max(cursor, lastSeq));
  }

  const handleMissedBatch = useEffectEvent(processBatch);
  useEffect(() => {
    if (missedBatch) handleMissedBatch(missedBatch);
  }, [missedBatch]);

  useLiveEvents((event) => {
    if (event.type !== 'message') return;

    const { message } = event;
    const isNextInSequence = store.get(lastMessageSeqAtom) === message.seq - 1;
    if (isNextInSequence) processBatch({ messages: [message], lastSeq: message.seq });
    else void refreshQueries(queryClient, MISSED_MESSAGES_KEY);
  });
}
