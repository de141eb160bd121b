/** The two parties to a change are the order's shipper and its carrier. */
import {
  orderChangeFields,
  type ChangeTerms,
  type OrderChange,
  type TripChange,
} from '@coldchain/contract';
import { computeOfferedFen, type ChangeKind } from '@coldchain/domain';

import { listChanges, type ChangeRow, type OrderRow } from '../../modules/booking';
import { assertCarrierOwnsOrder } from '../../modules/dispatch';
import type { CarrierContext, ShipperContext } from '../../platform/context';
import { pickFields } from '../../platform/database/rows';

export type PartyContext = ShipperContext | CarrierContext;

/** The kind of change that `party` proposes. It answers the other kind. */
export function getOwnChangeKind(party: PartyContext): ChangeKind {
  return 'carrierId' in party ? 'weight' : 'address';
}

/** Throws `not_found` for a carrier that does not have `order`. It sees no earlier carrier's changes. */
export async function listVisibleChanges(
  party: PartyContext,
  order: OrderRow,
): Promise<ChangeRow[]> {
  if (!('carrierId' in party)) return listChanges(party, order);

  assertCarrierOwnsOrder(party, order);
  return (await listChanges(party, order)).filter(({ carrierId }) => carrierId === party.carrierId);
}

export function toOrderChange(row: ChangeRow): OrderChange {
  return pickFields(row, orderChangeFields);
}

function toTripTerms({ priceLines, ...terms }: ChangeTerms): TripChange['proposed'] {
  return { ...terms, offeredFen: computeOfferedFen(priceLines) };
}

export function toTripChange(row: ChangeRow): TripChange {
  return {
    ...toOrderChange(row),
    previous: toTripTerms(row.previous),
    proposed: toTripTerms(row.proposed),
  };
}
