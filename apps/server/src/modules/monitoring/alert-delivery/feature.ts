import type { Feature } from '../../../platform/feature';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { defineJob } from '../../../platform/jobs/jobs';
import { defineLeasedJob } from '../../../platform/jobs/leased-jobs';
import type { Task } from '../../../platform/jobs/task';
import { REROUTE_SMS_JOB } from '../../identity';
import { SEND_INCIDENT_SMS_JOB } from '../../notifications';
import {
  CHECK_SMS_DELIVERY_JOB,
  deleteAbandonedSmsJobsTask,
  SEND_ALERT_SMS_JOB,
  SEND_SENSOR_ALERT_SMS_JOB,
} from './alert-sms-jobs';
import { checkSmsDelivery } from './check-sms-delivery';
import { rerouteSms } from './schedule-alert-sms';
import { sendAlertSms } from './send-alert-sms';
import { sendIncidentSms } from './send-incident-sms';

/** For each kind of job. */
const MAX_CONCURRENT_CALLS = 20;

function defineSendJob(kind: string, limits: { maxConnections: number }): Task {
  return defineLeasedJob(kind, (context, phone) => sendAlertSms(context, phone, kind), {
    ...limits,
    concurrency: MAX_CONCURRENT_CALLS,
  });
}

export function createAlertDeliveryFeature(): Feature {
  return {
    tasks: [
      defineSendJob(SEND_ALERT_SMS_JOB, { maxConnections: 2 }),
      defineSendJob(SEND_SENSOR_ALERT_SMS_JOB, { maxConnections: 1 }),
      defineLeasedJob(SEND_INCIDENT_SMS_JOB, sendIncidentSms, {
        maxConnections: 1,
        concurrency: MAX_CONCURRENT_CALLS,
      }),
      defineLeasedJob(CHECK_SMS_DELIVERY_JOB, checkSmsDelivery, {
        maxConnections: 1,
        concurrency: MAX_CONCURRENT_CALLS,
      }),
      defineJob(REROUTE_SMS_JOB, rerouteSms),
      defineExpiryTask('alertSms'),
      deleteAbandonedSmsJobsTask,
    ],
  };
}
