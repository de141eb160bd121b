import { messageEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getInboxSummary, listInbox, listMessagesAfter, markMessagesRead } from './inbox';

export const messagesFeature: Feature = {
  routes: defineRoutes(messageEndpoints, {
    listMessagesAfter: (context, { query }) => listMessagesAfter(context, query.afterSeq),
    listInbox: (context, { query }) => listInbox(context, query),
    getInboxSummary,
    markMessagesRead: (context, { body }) => markMessagesRead(context, body),
  }),
};
