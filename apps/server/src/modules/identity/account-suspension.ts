import { ApiError, type Suspension } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../platform/context';

export async function saveAccountSuspension(
  { db }: Context,
  accountId: string,
  suspension: Suspension | null,
): Promise<void> {
  await db.updateTable('accounts').set({ suspension }).where('id', '=', accountId).execute();
}

/** The account must be locked in the transaction, so that no suspension commits meanwhile. */
export async function assertAccountNotSuspended({ db, accountId }: ShipperContext): Promise<void> {
  const { suspension } = await db
    .selectFrom('accounts')
    .select('suspension')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (!suspension) return;

  throw new ApiError('account_suspended', `The account is suspended: ${suspension.reason}`);
}
