/** Proposes changes to an order through the HTTP API. */
import { randomUUID } from 'node:crypto';

import type { AddressProposal, ApiClient, ChangeParams } from '@coldchain/contract';
import { sumPriceLines, type Address } from '@coldchain/domain';

import type { Shipment } from './shipments';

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
