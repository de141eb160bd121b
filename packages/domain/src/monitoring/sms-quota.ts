/**
 * The provider allows a number 50 notifications in any 24 hours. A burst limit of n allows n SMS in
 * any hour and one more for each further hour, so the quota is never exhausted for long.
 */
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { HOUR, toInstant, type Instant } from '../common/time';
import type { SmsPriority } from './sms-priority';

const PROVIDER_MAX_COUNT = 50;
const PROVIDER_WINDOW_HOURS = 24;
const MAX_BURST_LIMIT = PROVIDER_MAX_COUNT - (PROVIDER_WINDOW_HOURS - 1);
/** After this long without an SMS, any alert may trigger one. That uses half of the hourly refill. */
const MAX_QUOTA_DELAY = 2 * HOUR;
const INCIDENT_BURST_LIMIT = 4;

interface SmsQuota {
  /** Counts all of the number's SMS. */
  burstLimit: number;
  /** Counts the SMS that report no out-of-band alert. */
  sensorBurstLimit?: number;
}

/**
 * Every first alert has a higher `burstLimit` than any later one, so repeats cannot defer it. Every
 * `sensorBurstLimit` is below the out-of-band limits, so sensor alerts cannot defer an excursion.
 */
const SMS_QUOTAS: Record<SmsPriority, SmsQuota> = {
  first_out_of_band: { burstLimit: MAX_BURST_LIMIT },
  first_late_out_of_band: { burstLimit: 20 },
  first_sensor: { burstLimit: 20, sensorBurstLimit: 8 },
  escalation: { burstLimit: 15 },
  repeated_out_of_band: { burstLimit: 10 },
  repeated_sensor: { burstLimit: 4 },
};

/** An SMS counts toward the quota even if it did not arrive. */
export interface CountedSms {
  sentAt: Instant;
  isOutOfBand: boolean;
}

function listSendTimesMs(sentSms: readonly { sentAt: Instant }[]): number[] {
  return sortBy(sentSms.map(({ sentAt }) => Date.parse(sentAt)));
}

function computeBurstResetMs(burstLimit: number, sendTimesMs: number[]): number {
  const resetTimesMs = range(1, PROVIDER_WINDOW_HOURS + 1).map((windowHours) => {
    const maxCount = burstLimit + windowHours - 1;
    return (sendTimesMs.at(-maxCount) ?? 0) + windowHours * HOUR;
  });
  return Math.max(...resetTimesMs);
}

/** The earliest time at which each priority has room for one more SMS. It can be in the past. */
export function computeQuotaTimes(sentSms: readonly CountedSms[]): Record<SmsPriority, Instant> {
  const allTimesMs = listSendTimesMs(sentSms);
  const sensorTimesMs = listSendTimesMs(sentSms.filter(({ isOutOfBand }) => !isOutOfBand));
  const deadlineMs = (allTimesMs.at(-1) ?? 0) + MAX_QUOTA_DELAY;

  return mapValues(SMS_QUOTAS, ({ burstLimit, sensorBurstLimit = burstLimit }) => {
    const resetMs = Math.max(
      computeBurstResetMs(burstLimit, allTimesMs),
      computeBurstResetMs(sensorBurstLimit, sensorTimesMs),
    );
    return toInstant(Math.min(resetMs, deadlineMs));
  });
}

/** The provider counts each template apart, so `sentSms` are only those about incidents. */
export function computeIncidentQuotaTime(sentSms: readonly { sentAt: Instant }[]): Instant {
  return toInstant(computeBurstResetMs(INCIDENT_BURST_LIMIT, listSendTimesMs(sentSms)));
}
