import { addMs, HOUR, MAX_SMS_ALERT_AGE } from '@coldchain/domain';

import { deleteJobsAbandonedBefore } from '../../../platform/jobs/abandoned-jobs';
import type { Task } from '../../../platform/jobs/task';
import { SEND_DRIVER_SMS_JOB } from '../../dispatch';
import { SEND_INCIDENT_SMS_JOB } from '../../notifications';
import type { AlertSmsRow } from './tables';

/** The subject is a phone number, so each recipient succeeds, fails and is retried separately. */
export const SEND_ALERT_SMS_JOB = 'send-alert-sms';
/** The same for alerts that are not out of band, so that their backlog delays no excursion. */
export const SEND_SENSOR_ALERT_SMS_JOB = 'send-sensor-alert-sms';
/** The subject is the id of an SMS. */
export const CHECK_SMS_DELIVERY_JOB = 'check-sms-delivery';
/** The subject is a phone number. */
export const PLACE_ALERT_CALL_JOB = 'place-alert-call';
/** The subject is the id of a call. */
export const CHECK_ALERT_CALL_JOB = 'check-alert-call';

export function getSendJobKind({ isIncident, isOutOfBand, vehicleId }: AlertSmsRow): string {
  if (vehicleId) return SEND_DRIVER_SMS_JOB;
  if (isIncident) return SEND_INCIDENT_SMS_JOB;
  return isOutOfBand ? SEND_ALERT_SMS_JOB : SEND_SENSOR_ALERT_SMS_JOB;
}

/** Such a job holds a phone number, and has nothing left to send after `MAX_SMS_ALERT_AGE`. */
export const deleteAbandonedSmsJobsTask: Task = {
  name: 'delete-abandoned-sms-jobs',
  intervalMs: HOUR,
  async runNext(context) {
    const kinds = [
      SEND_ALERT_SMS_JOB,
      SEND_SENSOR_ALERT_SMS_JOB,
      SEND_INCIDENT_SMS_JOB,
      SEND_DRIVER_SMS_JOB,
      CHECK_SMS_DELIVERY_JOB,
      PLACE_ALERT_CALL_JOB,
      CHECK_ALERT_CALL_JOB,
    ];
    await deleteJobsAbandonedBefore(context, kinds, addMs(context.clock.now(), -MAX_SMS_ALERT_AGE));
    return false;
  },
};
