import { carrierEndpoints } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { createCarrierKey, createKeyAuthenticators, revokeCarrierKey } from './api-keys';
import { listVehicles, registerVehicle, setVehicleAvailability } from './vehicles';

export function createCarriersFeature(serverContext: Context): Feature {
  return {
    authenticators: createKeyAuthenticators(serverContext),
    routes: defineRoutes(carrierEndpoints, {
      createCarrier: ({ db }, { body }) =>
        db.insertInto('carriers').values(body).returningAll().executeTakeFirstOrThrow(),
      createCarrierKey: (context, { params }) => createCarrierKey(context, params.carrierId),
      revokeCarrierKey: (context, { params }) => revokeCarrierKey(context, params),
      registerVehicle: (context, { body }) => registerVehicle(context, body),
      listVehicles: (context, { query }) => listVehicles(context, query),
      setVehicleAvailability: (context, { params, body }) =>
        setVehicleAvailability(context, params.vehicleId, body),
    }),
  };
}
