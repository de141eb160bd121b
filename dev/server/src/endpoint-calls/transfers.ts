import {
  closeShipment,
  createShipmentInTransit,
  transferToSpareVehicle,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

export async function callTransferEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const shipment = await createShipmentInTransit(stack, { shipper });

  await transferToSpareVehicle(shipment, { at: stack.clock.now() });
  await shipper.api.listAssignments({ params: shipment.params });
  await closeShipment(stack, shipment, { outcome: 'lost' });
}
