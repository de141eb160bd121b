import type { Context } from '../../platform/context';
import { deleteSecondContact } from './settings/second-contact';

export async function eraseNotificationData(
  transaction: Context,
  accountId: string,
): Promise<void> {
  const { db } = transaction;
  await deleteSecondContact(transaction, accountId);
  await db.deleteFrom('alertSettings').where('accountId', '=', accountId).execute();
  await db.deleteFrom('messages').where('accountId', '=', accountId).execute();
}
