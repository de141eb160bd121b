import { addMs, HOUR, MAX_SMS_ALERT_AGE } from '@coldchain/domain';
import map from 'lodash/map';

import type { Feature } from '../../../platform/feature';
import { deleteJobsAbandonedBefore } from '../../../platform/jobs/abandoned-jobs';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { defineJob } from '../../../platform/jobs/jobs';
import { defineLeasedJob } from '../../../platform/jobs/leased-jobs';
import type { Task } from '../../../platform/jobs/task';
import { createTenantJobLocker } from '../../../platform/jobs/tenant-jobs';
import { SEND_DRIVER_SMS_JOB } from '../../dispatch';
import { REROUTE_SMS_JOB } from '../../identity';
import { SEND_INCIDENT_SMS_JOB } from '../../notifications';
import {
  CHECK_ALERT_CALL_JOB,
  CHECK_SMS_DELIVERY_JOB,
  PLACE_ALERT_CALL_JOB,
  SEND_ALERT_SMS_JOB,
  SEND_SENSOR_ALERT_SMS_JOB,
} from './alert-sms-jobs';
import { checkAlertCall } from './check-alert-call';
import { checkSmsDelivery } from './check-sms-delivery';
import { placeAlertCall } from './place-alert-call';
import { rerouteSms } from './schedule-alert-sms';
import { sendAlertSms } from './send-alert-sms';
import { sendDriverSms } from './send-driver-sms';
import { sendIncidentSms } from './send-incident-sms';

/** For each kind of job. */
const LIMITS = { concurrency: 20, maxConnections: 1 };

function defineSendJob(kind: string, limits: typeof LIMITS): Task {
  return defineLeasedJob(kind, (context, phone) => sendAlertSms(context, phone, kind), limits);
}

/** Such a job holds a phone number, and has nothing left to send after `MAX_SMS_ALERT_AGE`. */
function defineAbandonedJobExpiryTask(kinds: string[]): Task {
  return {
    name: 'delete-abandoned-sms-jobs',
    intervalMs: HOUR,
    async runNext(context) {
      const cutoff = addMs(context.clock.now(), -MAX_SMS_ALERT_AGE);
      await deleteJobsAbandonedBefore(context, kinds, cutoff);
      return false;
    },
  };
}

export function createAlertDeliveryFeature(): Feature {
  // A shipper has few numbers of her own, but can have thousands of drivers.
  const lockDriverJob = createTenantJobLocker(SEND_DRIVER_SMS_JOB);
  const providerJobs = [
    defineLeasedJob(SEND_DRIVER_SMS_JOB, sendDriverSms, LIMITS, lockDriverJob),
    defineSendJob(SEND_ALERT_SMS_JOB, { ...LIMITS, maxConnections: 2 }),
    defineSendJob(SEND_SENSOR_ALERT_SMS_JOB, LIMITS),
    defineLeasedJob(SEND_INCIDENT_SMS_JOB, sendIncidentSms, LIMITS),
    defineLeasedJob(CHECK_SMS_DELIVERY_JOB, checkSmsDelivery, LIMITS),
    defineLeasedJob(PLACE_ALERT_CALL_JOB, placeAlertCall, LIMITS),
    defineLeasedJob(CHECK_ALERT_CALL_JOB, checkAlertCall, LIMITS),
  ];

  return {
    tasks: [
      ...providerJobs,
      defineJob(REROUTE_SMS_JOB, rerouteSms),
      defineExpiryTask('alertSms'),
      defineExpiryTask('alertEscalations'),
      defineExpiryTask('alertCalls'),
      defineAbandonedJobExpiryTask(map(providerJobs, 'name')),
    ],
  };
}
