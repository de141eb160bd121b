import {
  ApiError,
  type AddressProposal,
  type ChangeQuote,
  type NewAddress,
  type WeightProposal,
} from '@coldchain/contract';
import { canChangeAddress, canChangeWeight, MAX_CHANGES_PER_KIND } from '@coldchain/domain';

import {
  assertExpectedTotal,
  createChange,
  getOrderRow,
  getStop,
  haveSameCoordinates,
  listChanges,
  lockOrder,
  priceChange,
  priceWeightChange,
  type ChangeRow,
  type OrderRow,
  type RoutePlanner,
} from '../../modules/booking';
import { lockVehicleForChange } from '../../modules/dispatch';
import { runInTransaction, type CarrierContext, type ShipperContext } from '../../platform/context';
import { getOwnChangeKind, listVisibleChanges, type PartyContext } from './parties';
import { propagateChange } from './propagate-change';

async function findChangeByRequestId(
  party: PartyContext,
  order: OrderRow,
  requestId: string,
): Promise<ChangeRow | undefined> {
  return (await listVisibleChanges(party, order)).find(
    (change) => change.requestId === requestId && change.kind === getOwnChangeKind(party),
  );
}

async function assertCanPropose(party: PartyContext, order: OrderRow): Promise<void> {
  const changes = await listChanges(party, order);
  const pendingChange = changes.find(({ state }) => state === 'proposed');
  if (pendingChange) {
    throw new ApiError(
      'change_pending',
      `Change ${pendingChange.id} must be answered or withdrawn first`,
    );
  }

  const kind = getOwnChangeKind(party);
  if (changes.filter((change) => change.kind === kind).length >= MAX_CHANGES_PER_KIND) {
    throw new ApiError(
      'too_many_changes',
      `An order can have ${MAX_CHANGES_PER_KIND} changes of ${kind}`,
    );
  }
}

async function assertCanProposeAddress(
  shipper: ShipperContext,
  order: OrderRow,
  stopSeq: number | null,
): Promise<void> {
  if (!canChangeAddress(order, stopSeq)) {
    const target = stopSeq === null ? 'The pickup' : `Stop ${getStop(order, stopSeq).seq}`;
    throw new ApiError('conflict', `${target} of this ${order.status} order can no longer change`);
  }
  await assertCanPropose(shipper, order);
}

export async function quoteAddressChange(
  shipper: ShipperContext,
  planRoute: RoutePlanner,
  orderId: string,
  newAddress: NewAddress,
): Promise<ChangeQuote> {
  const order = await getOrderRow(shipper, orderId);
  await assertCanProposeAddress(shipper, order, newAddress.stopSeq);
  return priceChange(shipper, order, newAddress.stopSeq, await planRoute(order, newAddress));
}

/** Idempotent on `proposal.requestId`. */
export async function proposeAddressChange(
  shipper: ShipperContext,
  planRoute: RoutePlanner,
  orderId: string,
  proposal: AddressProposal,
): Promise<ChangeRow> {
  const { requestId, stopSeq, expectedTotalFen } = proposal;
  const plannedOrder = await getOrderRow(shipper, orderId);
  const earlierChange = await findChangeByRequestId(shipper, plannedOrder, requestId);
  if (earlierChange) return earlierChange;

  const changedTerms = await planRoute(plannedOrder, proposal);

  return runInTransaction(shipper, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const concurrentChange = await findChangeByRequestId(transaction, order, requestId);
    if (concurrentChange) return concurrentChange;

    await assertCanProposeAddress(transaction, order, stopSeq);
    if (!haveSameCoordinates(order, plannedOrder) || order.windowEnd !== plannedOrder.windowEnd) {
      throw new ApiError(
        'conflict',
        `The route or window of order ${orderId} changed during this request`,
      );
    }
    const quote = await priceChange(transaction, order, stopSeq, changedTerms);
    assertExpectedTotal(quote.proposed.priceLines, expectedTotalFen);

    const change = await createChange(transaction, order, {
      requestId,
      kind: 'address',
      stopSeq,
      ...quote,
    });
    await propagateChange(transaction, order, change);
    return change;
  });
}

/** Idempotent on `requestId`. The vehicle keeps room for `weightKg` until the change closes. */
export function proposeWeightChange(
  carrier: CarrierContext,
  orderId: string,
  { requestId, weightKg }: WeightProposal,
): Promise<ChangeRow> {
  return runInTransaction(carrier, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const earlierChange = await findChangeByRequestId(transaction, order, requestId);
    if (earlierChange) return earlierChange;

    if (!canChangeWeight(order)) {
      throw new ApiError(
        'conflict',
        `The weight of this ${order.status} order can no longer change`,
      );
    }
    await assertCanPropose(transaction, order);
    if (weightKg === order.weightKg) {
      throw new ApiError('nothing_changed', `weightKg is already ${weightKg}`);
    }
    const vehicle = await lockVehicleForChange(transaction, order, { weightKg });
    const quote = await priceWeightChange(transaction, order, weightKg, vehicle.lengthM);

    const change = await createChange(transaction, order, {
      requestId,
      kind: 'weight',
      stopSeq: null,
      ...quote,
    });
    await propagateChange(transaction, order, change);
    return change;
  });
}
