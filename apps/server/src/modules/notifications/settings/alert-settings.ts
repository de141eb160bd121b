import type { AlertSettings } from '@coldchain/contract';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import {
  ALERT_SETTINGS_COLUMNS,
  scheduleRecipientJobs,
  SEND_ALERT_SMS_JOB,
} from '../../monitoring';

const DEFAULT_SETTINGS: AlertSettings = {
  temperatureEnabled: true,
  matchingEnabled: true,
  unloadingEnabled: true,
  invoicesEnabled: true,
  smsEnabled: true,
  secondContactPhone: null,
};

export async function getAlertSettings({ db }: Context, userId: string): Promise<AlertSettings> {
  const settings = await db
    .selectFrom('alertSettings')
    .select(ALERT_SETTINGS_COLUMNS)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return settings ?? DEFAULT_SETTINGS;
}

export function updateAlertSettings(
  context: ShipperContext,
  changes: Partial<AlertSettings>,
): Promise<AlertSettings> {
  return runInTransaction(context, async (transaction) => {
    const { db, userId } = transaction;
    const settings = await db
      .insertInto('alertSettings')
      .values({ ...DEFAULT_SETTINGS, ...changes, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
      .returning(ALERT_SETTINGS_COLUMNS)
      .executeTakeFirstOrThrow();

    // A new recipient also gets the alerts that are already open.
    if (changes.smsEnabled || changes.secondContactPhone) {
      await scheduleRecipientJobs(transaction, SEND_ALERT_SMS_JOB, [userId]);
    }
    return settings;
  });
}
