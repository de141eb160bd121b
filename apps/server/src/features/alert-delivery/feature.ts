import { alertSettingsEndpoints } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineExpiryTask } from '../../platform/jobs/expired-rows';
import { defineJob } from '../../platform/jobs/jobs';
import { getAlertSettings, updateAlertSettings } from './alert-settings';
import { SEND_ALERT_SMS_JOB } from './recipients';
import { confirmSecondContact, sendSecondContactCode } from './second-contact';
import { sendAlertSms } from './send-alert-sms';

const MAX_CONCURRENT_SMS_JOBS = 3;

export function createAlertDeliveryFeature(serverContext: Context): Feature {
  return {
    routes: defineRoutes(alertSettingsEndpoints, {
      getAlertSettings: (context) => getAlertSettings(context, context.userId),
      updateAlertSettings: (context, { body }) => updateAlertSettings(context, body),
      sendSecondContactCode: (context, { body, clientAddress }) =>
        sendSecondContactCode(context, serverContext, { ...body, clientAddress }),
      confirmSecondContact: (context, { body }) =>
        confirmSecondContact(context, serverContext, body),
      removeSecondContact: (context) => updateAlertSettings(context, { secondContactPhone: null }),
    }),
    tasks: [
      defineJob(SEND_ALERT_SMS_JOB, sendAlertSms, MAX_CONCURRENT_SMS_JOBS),
      defineExpiryTask('alertDeliveries'),
    ],
  };
}
