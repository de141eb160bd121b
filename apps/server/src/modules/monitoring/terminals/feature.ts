import { terminalEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { enrollTerminal, getTerminal, removeTerminal, resetTerminal } from './enrollments';

export function createTerminalsFeature(): Feature {
  return {
    routes: defineRoutes(terminalEndpoints, {
      enrollTerminal: (context, { params, body }) =>
        enrollTerminal(context, params.vehicleId, body),
      getTerminal: (context, { params }) => getTerminal(context, params.vehicleId),
      resetTerminal: (context, { params, body }) =>
        resetTerminal(context, params.vehicleId, body.requestId),
      removeTerminal: (context, { params }) => removeTerminal(context, params.vehicleId),
    }),
    tasks: [defineExpiryTask('pendingLocations')],
  };
}
