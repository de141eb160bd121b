/** A device is a session, as its user sees it. */
import { ApiError, type Device } from '@coldchain/contract';
import { sql } from 'kysely';

import { runInTransaction, type ShipperContext } from '../../platform/context';
import { publishDevicesChange, revokeSession } from './sessions';

export function listDevices({ db, clock, userId, session }: ShipperContext): Promise<Device[]> {
  return db
    .selectFrom('sessions')
    .select(['id', 'deviceName as name', 'signedInAt', 'lastActiveAt'])
    .select(sql<boolean>`token_hash = ${session.tokenHash}`.as('isCurrent'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', clock.now())
    .orderBy('isCurrent', 'desc')
    .orderBy(sql`coalesce(last_active_at, signed_in_at)`, 'desc')
    .execute();
}

export function setDeviceName(context: ShipperContext, deviceName: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { numUpdatedRows } = await transaction.db
      .updateTable('sessions')
      .set({ deviceName })
      .where('tokenHash', '=', context.session.tokenHash)
      .where('deviceName', 'is distinct from', deviceName)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await publishDevicesChange(transaction, context.userId);
  });
}

export async function signOutDevice(context: ShipperContext, deviceId: string): Promise<void> {
  const { tokenHash } = await context.db
    .selectFrom('sessions')
    .select('tokenHash')
    .where((eb) => eb.and({ id: deviceId, userId: context.userId }))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Device ${deviceId} not found`));
  await revokeSession(context, tokenHash);
}
