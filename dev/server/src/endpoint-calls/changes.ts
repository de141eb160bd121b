import type { ChangeParams } from '@coldchain/contract';

import { proposeAddress, proposeWeight, type Shipment } from '../scenarios';

/** Calls each endpoint for changes once or more. The order keeps its coordinates and its price. */
export async function callChangeEndpoints(shipment: Shipment): Promise<ChangeParams> {
  const { shipper, carrier, order, params } = shipment;
  const contact = { contactName: '夜班收货', contactPhone: '10000000002' };
  const address = { ...(order.stops[0]?.address ?? order.pickup), text: '冷链物流园 2 号库' };
  const weightKg = order.weightKg - 1;

  await shipper.api.withdrawAddressChange(await proposeAddress(shipment, address));
  await carrier.api.declineAddressChange(await proposeAddress(shipment, address));
  await carrier.api.acceptAddressChange(await proposeAddress(shipment, address));
  await shipper.api.updateOrderContact({ params, body: { stopSeq: 1, ...contact } });

  await carrier.api.withdrawWeightChange(await proposeWeight(shipment, weightKg));
  await shipper.api.declineWeightChange(await proposeWeight(shipment, weightKg));
  const lastChange = await proposeWeight(shipment, weightKg);
  await shipper.api.acceptWeightChange(lastChange);

  await shipper.api.listOrderChanges({ params });
  await carrier.api.listTripChanges({ params });
  return lastChange.params;
}
