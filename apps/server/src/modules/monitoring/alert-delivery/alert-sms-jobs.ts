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
