import type { Context } from '../../platform/context';

export async function eraseNotificationData({ db }: Context, accountId: string): Promise<void> {
  await db.deleteFrom('alertSettings').where('accountId', '=', accountId).execute();
  await db.deleteFrom('messages').where('accountId', '=', accountId).execute();
}
