import type { ShipperContext } from '../../platform/context';

/** Of concurrent claims, only one resolves with true. */
export async function markGiftClaimed({ db, accountId }: ShipperContext): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('accounts')
    .set({ giftClaimed: true })
    .where('id', '=', accountId)
    .where('giftClaimed', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
