import { addMs, HOUR, suggestEarliestWindow } from '@coldchain/domain';

import {
  acceptWithNewVehicle,
  createNoShowShipment,
  createOperationsClient,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

/** Takes one order through a no-show, a release and a rematch to its cancellation. */
export async function callPickupEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const operations = createOperationsClient(stack);
  const body = { reason: 'The refrigeration unit failed' };
  const now = stack.clock.now();

  await stack.clock.setTime(addMs(now, -HOUR));
  const { carrier, params } = await createNoShowShipment(stack, { shipper });
  await shipper.api.replaceVehicle({ params, body: suggestEarliestWindow(now) });

  await acceptWithNewVehicle(stack, carrier, params);
  await carrier.api.releaseOrder({ params, body });

  await acceptWithNewVehicle(stack, carrier, params);
  await operations.rematchOrder({ params, body });

  await stack.clock.setTime(now);
  await operations.cancelOrderForOperations({ params, body });
}
