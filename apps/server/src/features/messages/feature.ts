import { messageEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listMessagesAfter } from './messages';

export const messagesFeature: Feature = {
  routes: defineRoutes(messageEndpoints, {
    listMessagesAfter: (context, { query }) => listMessagesAfter(context, query.afterSeq),
  }),
};
