import { paperReceiptEndpoints } from '@coldchain/contract';

import { runInTransaction } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { lockOrder, toOrder } from '../../booking';
import { lockCarrierOrder, toTrip } from '../trips/read-trips';
import { confirmPaperReceipt, recordMailing, setMailingAddress } from './paper-receipts';

export const paperReceiptsFeature: Feature = {
  routes: defineRoutes(paperReceiptEndpoints, {
    setMailingAddress: (context, { params, body }) =>
      setMailingAddress(context, params.orderId, body).then(toOrder),
    mailPaperReceipt: (context, { params, body }) =>
      runInTransaction(context, async (transaction) => {
        const order = await lockCarrierOrder(transaction, params.orderId);
        return toTrip(await recordMailing(transaction, order, body));
      }),
    mailPaperReceiptForOperations: (context, { params, body }) =>
      runInTransaction(context, async (transaction) => {
        const order = await lockOrder(transaction, params.orderId);
        return toOrder(await recordMailing(transaction, order, body));
      }),
    confirmPaperReceipt: (context, { params }) =>
      confirmPaperReceipt(context, params.orderId).then(toOrder),
  }),
};
