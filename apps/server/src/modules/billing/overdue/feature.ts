import type { Feature } from '../../../platform/feature';
import { defineJob } from '../../../platform/jobs/jobs';
import { PAYMENT_REMINDER_JOB, sendDueReminder } from './send-reminder';

export const paymentRemindersFeature: Feature = {
  tasks: [{ ...defineJob(PAYMENT_REMINDER_JOB, sendDueReminder), maxDutyCycle: 0.25 }],
};
