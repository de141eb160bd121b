import { carrierDirectoryEndpoints, carrierEndpoints } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { copyDriverToOpenOrders } from '../trips/copy-driver';
import { createCarrierAuthenticator, createCarrierKey, revokeCarrierKey } from './api-keys';
import { restoreVacanciesTask } from './carrier-activity';
import { getCarrierSummary, listCarriers, setCarrierSuspension } from './carrier-directory';
import { listVehicles, registerVehicle, setVehicleAvailability } from './vehicles';

export function createCarriersFeature(serverContext: Context): Feature {
  return {
    authenticators: { carrier: createCarrierAuthenticator(serverContext) },
    routes: defineRoutes(carrierEndpoints, {
      createCarrier: ({ db }, { body }) =>
        db.insertInto('carriers').values(body).returning(['id', 'name']).executeTakeFirstOrThrow(),
      createCarrierKey: (context, { params }) => createCarrierKey(context, params.carrierId),
      revokeCarrierKey: (context, { params }) => revokeCarrierKey(context, params),
      async registerVehicle(context, { body }) {
        const vehicle = await registerVehicle(context, body);
        await copyDriverToOpenOrders(context, vehicle.id);
        return vehicle;
      },
      listVehicles: (context, { query }) => listVehicles(context, query),
      setVehicleAvailability: (context, { params, body }) =>
        setVehicleAvailability(context, params.vehicleId, body),
    }),
  };
}

export const carrierDirectoryFeature: Feature = {
  routes: defineRoutes(carrierDirectoryEndpoints, {
    listCarriers: (context, { query }) => listCarriers(context, query),
    suspendCarrier: (context, { params, body }) =>
      setCarrierSuspension(context, params.carrierId, body.reason),
    reinstateCarrier: (context, { params }) =>
      setCarrierSuspension(context, params.carrierId, null),
    getCarrierProfile: (context) => getCarrierSummary(context, context.carrierId),
  }),
  tasks: [restoreVacanciesTask],
};
