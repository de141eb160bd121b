/** Proposes changes to an order through the HTTP API. */
import { randomUUID } from 'node:crypto';

import type { AddressProposal, ApiClient, ChangeParams } from '@coldchain/contract';
import { sumPriceLines, type Address } from '@coldchain/domain';

import type { Shipment } from './scenarios';

type ShipperOrder = Pick<Shipment, 'shipper' | 'params'>;

/** The proposal expects the price that the server quotes. */
export async function buildAddressProposal(
  { shipper, params }: ShipperOrder,
  address: Address,
  stopSeq: number | null = 1,
): Promise<AddressProposal> {
  const body = { stopSeq, address };
  const { proposed } = await shipper.api.quoteAddressChange({ params, body });
  return { ...body, requestId: randomUUID(), expectedTotalFen: sumPriceLines(proposed.priceLines) };
}

/** Resolves with the input of the endpoints that answer the change. */
export async function proposeAddress(
  { shipper, params }: ShipperOrder,
  address: Address,
  stopSeq?: number | null,
): Promise<{ params: ChangeParams }> {
  const body = await buildAddressProposal({ shipper, params }, address, stopSeq);
  const change = await shipper.api.proposeAddressChange({ params, body });
  return { params: { ...params, changeId: change.id } };
}

/** Resolves with the input of the endpoints that answer the change. */
export async function proposeWeight(
  { carrier, params }: { carrier: { api: ApiClient }; params: Shipment['params'] },
  weightKg: number,
): Promise<{ params: ChangeParams }> {
  const body = { requestId: randomUUID(), weightKg };
  const change = await carrier.api.proposeWeightChange({ params, body });
  return { params: { ...params, changeId: change.id } };
}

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
