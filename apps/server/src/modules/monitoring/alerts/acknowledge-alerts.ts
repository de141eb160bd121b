import { ApiError, type AcknowledgementRequest, type AlertRecord } from '@coldchain/contract';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { publishOrderChange } from '../../booking';
import { markAlertMessagesRead } from '../../notifications';
import { listOrderAlerts } from './list-alerts';

/** A repeated request passes. One whose `note` would be dropped without notice does not. */
function assertRequestApplied(
  alerts: AlertRecord[],
  { alertIds, note }: AcknowledgementRequest,
): void {
  const unknownId = alertIds.find((alertId) => !alerts.some(({ id }) => id === alertId));
  if (unknownId) throw new ApiError('not_found', `Alert ${unknownId} not found on this order`);

  const isNoteStored = alerts.some(
    ({ id, acknowledgementNote }) => alertIds.includes(id) && acknowledgementNote === note,
  );
  if (note !== undefined && !isNoteStored) {
    throw new ApiError('conflict', 'The alerts are already acknowledged, so note was not stored');
  }
}

/** An alert that is already acknowledged keeps its time, member and note. */
export function acknowledgeAlerts(
  context: ShipperContext,
  orderId: string,
  request: AcknowledgementRequest,
): Promise<AlertRecord[]> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock, accountId, userId } = transaction;

    await db
      .updateTable('alerts')
      .set({
        acknowledgedAt: clock.now(),
        acknowledgedBy: userId,
        acknowledgementNote: request.note ?? null,
      })
      .where('orderId', '=', orderId)
      .where(isAnyOf('id', request.alertIds))
      .where('acknowledgedAt', 'is', null)
      .execute();
    const alerts = await listOrderAlerts(transaction, orderId);
    assertRequestApplied(alerts, request);

    await markAlertMessagesRead(transaction, orderId, request.alertIds);
    await publishOrderChange(transaction, { id: orderId, accountId });
    return alerts;
  });
}
