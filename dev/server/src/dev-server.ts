import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import noop from 'lodash/noop';

import { registerCheckoutRoutes } from './control/checkout-routes';
import { registerControlRoutes, type Simulators } from './control/control-routes';
import { connectFleetCarrier } from './fleet/seed-fleet';
import { SimulatedFleet } from './fleet/simulated-fleet';
import { SimulatedOperations } from './fleet/simulated-operations';
import { registerMapPage } from './map-page';
import { createOperationsClient } from './scenarios';
import { createStack, type Stack, type StackOptions } from './stack';
import { openDatabaseStore, type StateStore } from './state-store';

const TICK_INTERVAL_MS = 1000;

async function connectSimulators(stack: Stack, store: StateStore): Promise<Simulators> {
  return {
    fleet: new SimulatedFleet(await connectFleetCarrier(stack, store), stack.clock, store),
    operations: new SimulatedOperations(createOperationsClient(stack), stack.clock, store),
  };
}

async function runSimulation(
  { fleet, operations }: Simulators,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await fleet
      .runTick()
      .catch((error: Error) => console.warn(`Simulated fleet: ${error.message}`));
    await operations
      .runTick()
      .catch((error: Error) => console.warn(`Simulated operations: ${error.message}`));
    await sleep(TICK_INTERVAL_MS, undefined, { signal }).catch(noop);
  }
}

/** Starts the server with its stand-ins, the simulators and the control page. */
export async function startDevServer(
  options: StackOptions,
  address?: { host: string; port: number },
): Promise<Stack & { close(): Promise<void> }> {
  const store = await openDatabaseStore(options.databaseUrl);
  const stack = await createStack({ ...options, store });

  const simulatorsReady = once(stack.server.http.server, 'listening').then(() =>
    connectSimulators(stack, store),
  );
  registerCheckoutRoutes(stack);
  registerMapPage(stack);
  registerControlRoutes(stack, simulatorsReady);

  const [simulators] = await Promise.all([simulatorsReady, stack.listen(address)]);
  stack.server.worker.start();

  const shutdown = new AbortController();
  const simulation = runSimulation(simulators, shutdown.signal);

  async function close(): Promise<void> {
    shutdown.abort();
    await simulation;
    await Promise.all([stack.server.close(), store.close()]);
  }

  return { ...stack, close };
}
