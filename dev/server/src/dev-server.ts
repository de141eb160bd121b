import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { GatewayAddress } from '@coldchain/server';
import noop from 'lodash/noop';

import { registerCheckoutRoutes } from './control/checkout-routes';
import { registerControlRoutes, type Controls } from './control/control-routes';
import type { Panel } from './control/panel';
import { createPanels } from './control/panels';
import { connectSimulation } from './control/simulation';
import { registerMapPage } from './map-page';
import { createStack, type Stack, type StackOptions } from './stack';
import { openDatabaseStore, type StateStore } from './state-store';

const TICK_INTERVAL_MS = 1000;

async function connectControls(stack: Stack, store: StateStore): Promise<Controls> {
  const simulation = await connectSimulation(stack, store);
  return { simulation, panels: createPanels(simulation) };
}

async function runSimulation(panels: Panel[], signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    for (const { title, runTick } of panels) {
      await runTick?.().catch((error: Error) => console.warn(`${title}: ${error.message}`));
    }
    await sleep(TICK_INTERVAL_MS, undefined, { signal }).catch(noop);
  }
}

/** Starts the server with its stand-ins, the simulators and the control page. */
export async function startDevServer(
  options: StackOptions,
  address?: { host: string; port: number },
  gatewayAddress?: GatewayAddress,
): Promise<Stack & { close(): Promise<void> }> {
  const store = await openDatabaseStore(options.databaseUrl);
  const stack = await createStack({ ...options, store });

  const controlsReady = once(stack.server.http.server, 'listening').then(() =>
    connectControls(stack, store),
  );
  registerCheckoutRoutes(stack);
  registerMapPage(stack);
  registerControlRoutes(stack, controlsReady);

  if (gatewayAddress) await stack.server.terminalGateway.listen(gatewayAddress);
  const [{ panels }] = await Promise.all([controlsReady, stack.listen(address)]);
  stack.server.worker.start();

  const shutdown = new AbortController();
  const simulation = runSimulation(panels, shutdown.signal);

  async function close(): Promise<void> {
    shutdown.abort();
    await simulation;
    await Promise.all([stack.server.close(), store.close()]);
  }

  return { ...stack, close };
}
