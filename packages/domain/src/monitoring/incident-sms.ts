/** Decides when one phone number gets an SMS about unread incident messages. */
import max from 'lodash/max';

import { addMs, DAY, type Instant } from '../common/time';
import { INCIDENT_SMS_DELAY } from '../notifications/incidents';
import { MAX_SMS_PER_ALERT } from './alert-sms';
import { computeIncidentQuotaTime } from './sms-quota';

/** A message that could not be sent for this long is no longer sent. */
export const MAX_SMS_INCIDENT_AGE = DAY;

export interface IncidentSmsState {
  /** Oldest first. */
  unreadMessages: readonly { orderNumber: string; createdAt: Instant }[];
  sentSms: readonly { sentAt: Instant; hasFailed: boolean }[];
}

/** An SMS reports every message that is older than it. */
function needsSms(createdAt: Instant, sentSms: IncidentSmsState['sentSms']): boolean {
  const attempts = sentSms.filter(({ sentAt }) => sentAt > createdAt);
  return attempts.length < MAX_SMS_PER_ALERT && attempts.every(({ hasFailed }) => hasFailed);
}

/** Returns null if no message is left to report. `sendAt` can be in the past. */
export function planIncidentSms({
  unreadMessages,
  sentSms,
}: IncidentSmsState): { orderNumber: string; sendAt: Instant } | null {
  const message = unreadMessages.find(({ createdAt }) => needsSms(createdAt, sentSms));
  if (!message) return null;

  const dueAt = addMs(message.createdAt, INCIDENT_SMS_DELAY);
  const sendAt = max([dueAt, computeIncidentQuotaTime(sentSms)]) ?? dueAt;
  return { orderNumber: message.orderNumber, sendAt };
}
