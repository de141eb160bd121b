import { configEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getConfig, listConfigVersions, setConfigOverride } from './platform-config';

export const configFeature: Feature = {
  routes: defineRoutes(configEndpoints, {
    getConfig,
    setConfigOverride: (context, { body }) => setConfigOverride(context, body),
    listConfigVersions: (context, { query }) => listConfigVersions(context, query),
  }),
};
