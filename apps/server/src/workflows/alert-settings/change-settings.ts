/** A new recipient also gets the alerts that are already open, and a lost one's go to the next. */
import type { AlertSettings, AlertSettingsChanges } from '@coldchain/contract';

import { REROUTE_SMS_JOB } from '../../modules/identity';
import { SEND_ALERT_SMS_JOB } from '../../modules/monitoring';
import {
  deleteSecondContact,
  getAlertSettings,
  saveSecondContact,
  saveToggles,
  scheduleRecipientJobs,
} from '../../modules/notifications';
import { runInTransaction, type ShipperContext } from '../../platform/context';
import { scheduleJobs } from '../../platform/jobs/jobs';

export function changeToggles(
  context: ShipperContext,
  changes: AlertSettingsChanges,
): Promise<AlertSettings> {
  return runInTransaction(context, async (transaction) => {
    const accountIds = [context.accountId];
    await saveToggles(transaction, changes);
    if (changes.smsEnabled)
      await scheduleRecipientJobs(transaction, SEND_ALERT_SMS_JOB, accountIds);
    if (changes.smsEnabled === false) await scheduleJobs(transaction, REROUTE_SMS_JOB, accountIds);
    return getAlertSettings(transaction);
  });
}

export function setSecondContact(context: ShipperContext, phone: string): Promise<AlertSettings> {
  return runInTransaction(context, async (transaction) => {
    await saveSecondContact(transaction, phone);
    await scheduleJobs(transaction, SEND_ALERT_SMS_JOB, [phone]);
    return getAlertSettings(transaction);
  });
}

export function removeSecondContact(context: ShipperContext): Promise<AlertSettings> {
  return runInTransaction(context, async (transaction) => {
    await deleteSecondContact(transaction, context.accountId);
    await scheduleJobs(transaction, REROUTE_SMS_JOB, [context.accountId]);
    return getAlertSettings(transaction);
  });
}
