import { alertSettingsEndpoints, type AlertSettings } from '@coldchain/contract';

import { SEND_ALERT_SMS_JOB } from '../../modules/monitoring';
import {
  consumeSecondContactCode,
  getAlertSettings,
  scheduleRecipientJobs,
  sendSecondContactCode,
  updateAlertSettings,
} from '../../modules/notifications';
import { runInTransaction, type Context, type ShipperContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';

/** A new recipient also gets the alerts that are already open. */
function changeAlertSettings(
  context: ShipperContext,
  changes: Partial<AlertSettings>,
): Promise<AlertSettings> {
  return runInTransaction(context, async (transaction) => {
    const settings = await updateAlertSettings(transaction, changes);
    if (changes.smsEnabled || changes.secondContactPhone) {
      await scheduleRecipientJobs(transaction, SEND_ALERT_SMS_JOB, [context.accountId]);
    }
    return settings;
  });
}

export function createAlertSettingsFeature(serverContext: Context): Feature {
  return {
    routes: defineRoutes(alertSettingsEndpoints, {
      getAlertSettings: (context) => getAlertSettings(context, context.accountId),
      updateAlertSettings: (context, { body }) => changeAlertSettings(context, body),
      sendSecondContactCode: (context, { body, clientAddress }) =>
        sendSecondContactCode(context, serverContext, { ...body, clientAddress }),
      async confirmSecondContact(context, { body }) {
        await consumeSecondContactCode(context, serverContext, body);
        return changeAlertSettings(context, { secondContactPhone: body.phone });
      },
      removeSecondContact: (context) => changeAlertSettings(context, { secondContactPhone: null }),
    }),
  };
}
