import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import noop from 'lodash/noop';

import { registerCheckoutRoutes } from './control/checkout-routes';
import { registerControlRoutes } from './control/control-routes';
import { connectFleetCarrier } from './fleet/seed-fleet';
import { SimulatedFleet } from './fleet/simulated-fleet';
import { createStack, type Stack, type StackOptions } from './stack';
import { openDatabaseStore } from './state-store';

const TICK_INTERVAL_MS = 1000;

async function runSimulation(fleet: SimulatedFleet, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await fleet
      .runTick()
      .catch((error: Error) => console.warn(`Simulated fleet: ${error.message}`));
    await sleep(TICK_INTERVAL_MS, undefined, { signal }).catch(noop);
  }
}

/** Starts the server with its stand-ins, the simulated fleet and the control page. */
export async function startDevServer(
  options: StackOptions,
  address?: { host: string; port: number },
): Promise<Stack & { close(): Promise<void> }> {
  const store = await openDatabaseStore(options.databaseUrl);
  const stack = await createStack({ ...options, store });

  const fleetReady = once(stack.server.http.server, 'listening')
    .then(() => connectFleetCarrier(stack, store))
    .then((api) => new SimulatedFleet(api, stack.clock, store));
  registerCheckoutRoutes(stack);
  registerControlRoutes(stack, fleetReady);

  const [fleet] = await Promise.all([fleetReady, stack.listen(address)]);
  stack.server.worker.start();

  const shutdown = new AbortController();
  const simulation = runSimulation(fleet, shutdown.signal);

  async function close(): Promise<void> {
    shutdown.abort();
    await simulation;
    await Promise.all([stack.server.close(), store.close()]);
  }

  return { ...stack, close };
}
