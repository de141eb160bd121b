import {
  accountStandingEndpoints,
  type AccountExceptions,
  type AccountStanding,
} from '@coldchain/contract';

import { getAccountStanding, schedulePaymentReminder } from '../../modules/billing';
import { listTermExceptions, saveTermExceptions } from '../../modules/booking';
import { runInTransaction, type Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';

function setTermExceptions(context: Context, request: AccountExceptions): Promise<AccountStanding> {
  return runInTransaction(context, async (transaction) => {
    await saveTermExceptions(transaction, request);
    await schedulePaymentReminder(transaction, request.accountId);
    return getAccountStanding(transaction, request.accountId);
  });
}

export const accountStandingFeature: Feature = {
  routes: defineRoutes(accountStandingEndpoints, {
    getAccountStanding: (context) => getAccountStanding(context, context.accountId),
    getAccountStandingForOperations: (context, { params }) =>
      getAccountStanding(context, params.accountId),
    setTermExceptions: (context, { params, body }) =>
      setTermExceptions(context, { ...params, exceptions: body.exceptions }),
    listTermExceptions: (context, { query }) => listTermExceptions(context, query),
  }),
};
