import { shipperDirectoryEndpoints } from '@coldchain/contract';

import { listAccounts } from '../../modules/identity';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { setAccountSuspension } from './set-account-suspension';

export const shipperDirectoryFeature: Feature = {
  routes: defineRoutes(shipperDirectoryEndpoints, {
    listShippers: (context, { query }) => listAccounts(context, query),
    suspendShipper: (context, { params, body }) =>
      setAccountSuspension(context, params.accountId, body.reason),
    reinstateShipper: (context, { params }) =>
      setAccountSuspension(context, params.accountId, null),
  }),
};
