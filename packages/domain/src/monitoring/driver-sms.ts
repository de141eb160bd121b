/** Decides when a driver's number gets an SMS about out-of-band alerts of the goods on board. */
import map from 'lodash/map';
import max from 'lodash/max';
import minBy from 'lodash/minBy';

import { addMs, DAY, MINUTE, type Instant } from '../common/time';
import { computeResendTime } from './alert-sms';
import { computeQuotaTimes, type CountedSms } from './sms-quota';

/** An SMS also covers its vehicle's alerts of this long after it, whose excursions had already begun. */
const DRIVER_SMS_COVERAGE = 10 * MINUTE;

export interface DriverAlert {
  id: string;
  since: Instant;
  raisedAt: Instant;
  hasOngoingExcursion: boolean;
  /** Whether any driver has it in an SMS that did not fail. */
  isReportedToDriver: boolean;
  orderNumber: string;
  transferredAt: Instant | null;
  vehicleId: string;
  plate: string;
}

export interface SentDriverSms extends CountedSms {
  id: number;
  /** Null if the number got this SMS as a shipper's. */
  vehicleId: string | null;
  hasFailed: boolean;
  alertIds: string[];
}

export interface DriverSmsState {
  /** Oldest first. One number can be the driver's of several vehicles. */
  alerts: readonly DriverAlert[];
  sentSms: readonly SentDriverSms[];
}

export interface DriverSms {
  /** Can be in the past. */
  sendAt: Instant;
  vehicleId: string;
  alertIds: string[];
  params: { plate: string; orderNumber: string; alertCount: string };
}

export interface DriverSmsPlan {
  /** The alerts that a recent SMS covers, and that are not yet recorded with it. */
  coveredAlerts: { smsId: number; alertIds: string[] }[];
  nextSms: DriverSms | null;
}

type QueuedAlert = DriverAlert & { dueAt: Instant };

/** A driver who has taken the goods over is told only of an excursion that continues. */
function concernsCurrentDriver(alert: DriverAlert): boolean {
  const isBeforeTransfer = alert.transferredAt !== null && alert.since < alert.transferredAt;
  return alert.hasOngoingExcursion || !(alert.isReportedToDriver || isBeforeTransfer);
}

function listQueuedAlerts({ alerts, sentSms }: DriverSmsState): QueuedAlert[] {
  return alerts.filter(concernsCurrentDriver).flatMap((alert) => {
    const attempts = sentSms.filter(
      ({ vehicleId, alertIds }) => vehicleId !== null && alertIds.includes(alert.id),
    );
    if (attempts.some(({ hasFailed }) => !hasFailed)) return [];

    const dueAt = attempts.length === 0 ? alert.raisedAt : computeResendTime(attempts);
    return dueAt ? [{ ...alert, dueAt }] : [];
  });
}

function planNextSms(
  alerts: QueuedAlert[],
  sentSms: readonly SentDriverSms[],
  now: Instant,
): DriverSms | null {
  const quotaTimes = computeQuotaTimes(sentSms);
  const lastDaySms = sentSms.filter(({ sentAt }) => sentAt > addMs(now, -DAY));

  function computeSendTime({ vehicleId, dueAt }: QueuedAlert): Instant {
    const isRepeat = lastDaySms.some((sms) => sms.vehicleId === vehicleId);
    return max([dueAt, quotaTimes[isRepeat ? 'escalation' : 'first_out_of_band']]) ?? dueAt;
  }

  const namedAlert = minBy(alerts, computeSendTime);
  if (!namedAlert) return null;

  const { vehicleId, plate, orderNumber } = namedAlert;
  const alertIds = listAlertIds(alerts, vehicleId);
  return {
    sendAt: computeSendTime(namedAlert),
    vehicleId,
    alertIds,
    params: { plate, orderNumber, alertCount: String(alertIds.length) },
  };
}

function listAlertIds(alerts: DriverAlert[], vehicleId: string | null): string[] {
  return alerts.filter((alert) => alert.vehicleId === vehicleId).map(({ id }) => id);
}

export function planDriverSms(state: DriverSmsState, now: Instant): DriverSmsPlan {
  const alerts = listQueuedAlerts(state);
  const coveringSms = state.sentSms.filter(
    ({ hasFailed, sentAt }) => !hasFailed && sentAt > addMs(now, -DRIVER_SMS_COVERAGE),
  );
  const coveredVehicleIds = map(coveringSms, 'vehicleId');
  const uncoveredAlerts = alerts.filter(({ vehicleId }) => !coveredVehicleIds.includes(vehicleId));

  return {
    coveredAlerts: coveringSms
      .map(({ id, vehicleId }) => ({ smsId: id, alertIds: listAlertIds(alerts, vehicleId) }))
      .filter(({ alertIds }) => alertIds.length > 0),
    nextSms: planNextSms(uncoveredAlerts, state.sentSms, now),
  };
}
