import { carrierEventEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { listCarrierEvents } from './list-carrier-events';

export function createCarrierEventsFeature(): Feature {
  return {
    routes: defineRoutes(carrierEventEndpoints, {
      listCarrierEvents: (context, { query }) => listCarrierEvents(context, query),
    }),
    tasks: [defineExpiryTask('carrierEvents')],
  };
}
