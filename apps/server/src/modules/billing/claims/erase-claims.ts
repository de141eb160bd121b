import type { Context } from '../../../platform/context';

/** Keeps each claim's amounts, steps and transfer reference. */
export async function eraseClaimData({ db }: Context, accountId: string): Promise<void> {
  await db.deleteFrom('claimPhotos').where('accountId', '=', accountId).execute();
  await db.updateTable('claims').set({ payee: null }).where('accountId', '=', accountId).execute();
  await db
    .updateTable('claimEvents')
    .set({ text: null, photoIds: [] })
    .where('accountId', '=', accountId)
    .execute();
  await db
    .updateTable('claimEvidence')
    .set({ report: null })
    .where('accountId', '=', accountId)
    .execute();
}
