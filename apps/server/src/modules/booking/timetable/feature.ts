import { timetableEndpoints } from '@coldchain/contract';
import { addMs, listDepartures } from '@coldchain/domain';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getConfig } from '../config/platform-config';
import { sendDepartureNoticeTask } from './departure-notice';

export const timetableFeature: Feature = {
  routes: defineRoutes(timetableEndpoints, {
    // No pickup window fits a cut-off at this very instant.
    listDepartures: async (context, { query }) =>
      listDepartures(await getConfig(context), query, addMs(context.clock.now(), 1)),
  }),
  tasks: [sendDepartureNoticeTask],
};
