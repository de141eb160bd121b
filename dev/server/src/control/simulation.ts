import type { ApiClient } from '@coldchain/contract';

import { connectFleetCarrier } from '../fleet/seed-fleet';
import { SimulatedFleet } from '../fleet/simulated-fleet';
import { SimulatedOperations } from '../fleet/simulated-operations';
import { VehicleReporter } from '../fleet/vehicle-reporter';
import { createOperationsClient } from '../scenarios';
import type { Stack } from '../stack';
import type { StateStore } from '../state-store';

/** What the panels of the control page act on. */
export interface Simulation {
  stack: Stack;
  store: StateStore;
  carrierApi: ApiClient;
  operationsApi: ApiClient;
  fleet: SimulatedFleet;
  operations: SimulatedOperations;
}

/** `stack` must be listening, because the simulators are its clients. */
export async function connectSimulation(stack: Stack, store: StateStore): Promise<Simulation> {
  const carrierApi = await connectFleetCarrier(stack, store);
  const operationsApi = createOperationsClient(stack);
  const vehicleReporter = new VehicleReporter(
    carrierApi,
    stack.server.terminalGateway.getAddress(),
  );

  return {
    stack,
    store,
    carrierApi,
    operationsApi,
    fleet: new SimulatedFleet(carrierApi, stack.clock, store, vehicleReporter),
    operations: new SimulatedOperations(operationsApi, stack.clock, store),
  };
}
