import { eraseBillingData } from '../../modules/billing';
import { eraseBookingData } from '../../modules/booking';
import { eraseDispatchData } from '../../modules/dispatch';
import { eraseIdentityData } from '../../modules/identity';
import { eraseMonitoringData } from '../../modules/monitoring';
import { eraseNotificationData } from '../../modules/notifications';
import type { Context } from '../../platform/context';

export async function erasePersonalData(transaction: Context, accountId: string): Promise<void> {
  // Answering an invoice also locks its orders, so one of the two transactions erases its email.
  await transaction.db
    .selectFrom('orders')
    .select('id')
    .where('accountId', '=', accountId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  await eraseDispatchData(transaction, accountId);
  await eraseBookingData(transaction, accountId);
  await eraseMonitoringData(transaction, accountId);
  await eraseBillingData(transaction, accountId);
  await eraseNotificationData(transaction, accountId);
  await eraseIdentityData(transaction, accountId);
}
