import { randomUUID } from 'node:crypto';

import { createCarrier, generatePhone, registerVehicle } from '../scenarios';
import type { Stack } from '../stack';

export async function callTerminalEndpoints(stack: Stack): Promise<void> {
  const carrier = await createCarrier(stack);
  const { id: vehicleId } = await registerVehicle(carrier, { available: false });
  const params = { vehicleId };

  await carrier.api.enrollTerminal({
    params,
    body: { terminalId: generatePhone(), probes: [1, 2] },
  });
  await carrier.api.getTerminal({ params });
  await carrier.api.resetTerminal({ params, body: { requestId: randomUUID() } });
  await carrier.api.removeTerminal({ params });
}
