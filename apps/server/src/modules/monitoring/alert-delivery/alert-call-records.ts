import {
  addMs,
  MAX_ALERT_CALL_AGE,
  type AlertCallPlan,
  type AlertCallStatus,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { insertNotifications, updateNotifications } from './notification-records';

/** Stores a call before it is placed, so that no other run of its job repeats it. Returns its id. */
export async function insertAlertCall(
  transaction: Context,
  phone: string,
  { alertIds, orderIds }: AlertCallPlan,
): Promise<number> {
  const sentAt = transaction.clock.now();
  const fields = { phone, sentAt, status: 'sending' } as const;
  const { id } = await transaction.db
    .insertInto('alertCalls')
    .values({ ...fields, alertIds, orderIds, expiresAt: addMs(sentAt, MAX_ALERT_CALL_AGE) })
    .returning('id')
    .executeTakeFirstOrThrow();

  await insertNotifications(
    transaction,
    { ...fields, channel: 'call', attemptId: id, isToDriver: false },
    alertIds,
  );
  return id;
}

export async function updateAlertCall(
  transaction: Context,
  callId: number,
  changes: { status: AlertCallStatus; providerRef?: string },
): Promise<void> {
  await transaction.db.updateTable('alertCalls').set(changes).where('id', '=', callId).execute();
  await updateNotifications(transaction, { channel: 'call', attemptId: callId }, changes.status);
}
