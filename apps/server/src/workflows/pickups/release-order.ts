import type { UnassignmentRequest } from '@coldchain/contract';

import { lockOrder } from '../../modules/booking';
import { assertCarrierOwnsOrder, isRepeatedUnassignment } from '../../modules/dispatch';
import { runInTransaction, type CarrierContext } from '../../platform/context';
import { removeVehicleAndNotify } from './remove-vehicle';

/** Idempotent, although the first request ends the carrier's access. */
export function releaseOrder(
  context: CarrierContext,
  orderId: string,
  request: UnassignmentRequest,
): Promise<void> {
  const release = { ...request, endReason: 'released', carrierId: context.carrierId } as const;

  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (await isRepeatedUnassignment(transaction, order, release)) return;

    assertCarrierOwnsOrder(transaction, order);
    await removeVehicleAndNotify(transaction, order, release);
  });
}
