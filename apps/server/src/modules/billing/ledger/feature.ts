import { ledgerEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { refundOrderCredit } from '../refunds/request-refunds';
import { adjustOrder, refundOrder } from './adjust-order';
import { getLedger } from './read-ledger';

export const ledgerFeature: Feature = {
  routes: defineRoutes(ledgerEndpoints, {
    getLedger: (context, { params }) => getLedger(context, params.orderId),
    getLedgerForOperations: (context, { params }) => getLedger(context, params.orderId),
    adjustOrder: (context, { params, body }) => adjustOrder(context, params.orderId, body),
    refundOrder: (context, { params, body }) => refundOrder(context, params.orderId, body),
    async retryRefunds(context, { params, body }) {
      await refundOrderCredit(context, params.orderId, { isManual: body.isManual });
      return getLedger(context, params.orderId);
    },
  }),
};
