import type { ShipperContext } from '../../platform/context';

/** Of concurrent claims, only one resolves with true. */
export async function markGiftClaimed({ db, userId }: ShipperContext): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ giftClaimed: true })
    .where('id', '=', userId)
    .where('giftClaimed', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
