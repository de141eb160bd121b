import type { AlertSettings, AlertSettingsChanges } from '@coldchain/contract';

import { scheduleSmsRerouting } from '../../modules/identity';
import {
  deleteSecondContact,
  getAlertSettings,
  saveSecondContact,
  saveToggles,
} from '../../modules/notifications';
import { runInTransaction, type ShipperContext } from '../../platform/context';

/** A new recipient also gets the alerts that are already open, and a lost one's go to the next. */
function changeSettings(
  context: ShipperContext,
  saveChange: (transaction: ShipperContext) => Promise<void>,
): Promise<AlertSettings> {
  return runInTransaction(context, async (transaction) => {
    await saveChange(transaction);
    await scheduleSmsRerouting(transaction, context.accountId);
    return getAlertSettings(transaction);
  });
}

export function changeToggles(
  context: ShipperContext,
  changes: AlertSettingsChanges,
): Promise<AlertSettings> {
  return changeSettings(context, (transaction) => saveToggles(transaction, changes));
}

export function setSecondContact(context: ShipperContext, phone: string): Promise<AlertSettings> {
  return changeSettings(context, (transaction) => saveSecondContact(transaction, phone));
}

export function removeSecondContact(context: ShipperContext): Promise<AlertSettings> {
  return changeSettings(context, (transaction) =>
    deleteSecondContact(transaction, context.accountId),
  );
}
