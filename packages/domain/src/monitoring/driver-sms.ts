/** Decides when a driver's number gets an SMS about out-of-band alerts of the goods on board. */
import filter from 'lodash/filter';
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import some from 'lodash/some';

import { addMs, DAY, MINUTE, type Instant } from '../common/time';
import { computeResendTime } from './alert-sms';
import type { AlertKind } from './alerts';
import { computeQuotaTimes, type CountedSms } from './sms-quota';

/** Between a vehicle's SMS about one kind of alert. */
const MIN_DRIVER_SMS_INTERVAL = 10 * MINUTE;

export interface DriverAlert {
  id: string;
  kind: AlertKind;
  since: Instant;
  raisedAt: Instant;
  /** Whether an excursion of the alert is open, and has a reading after `transferredAt`. */
  isOngoingInVehicle: boolean;
  /** Whether any driver has it in an SMS that did not fail. */
  isReportedToDriver: boolean;
  /** Whether a transfer was reported after `raisedAt`. Its `transferredAt` can be backdated. */
  isRaisedBeforeTransfer: boolean;
  orderNumber: string;
  transferredAt: Instant | null;
  vehicleId: string;
  plate: string;
}

export interface StoredSms extends CountedSms {
  id: number;
  hasFailed: boolean;
  /** Null if the number got this SMS as a shipper's. `driverAlertIds` is then empty. */
  vehicleId: string | null;
  driverAlertIds: string[];
}

export interface DriverSmsState {
  /** Oldest first. One number can be the driver's of several vehicles. */
  alerts: readonly DriverAlert[];
  /** Oldest first. */
  sentSms: readonly StoredSms[];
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

type RecentSms = StoredSms & { alerts: DriverAlert[] };
type QueuedAlert = DriverAlert & { dueAt: Instant; coveringSmsId?: number };

/** A driver who has taken the goods over is told only of an excursion that continues. */
function concernsCurrentDriver(alert: DriverAlert): boolean {
  const isBeforeTransfer =
    alert.isRaisedBeforeTransfer ||
    (alert.transferredAt !== null && alert.since < alert.transferredAt);
  return alert.isOngoingInVehicle || !(alert.isReportedToDriver || isBeforeTransfer);
}

function listQueuedAlerts({ alerts, sentSms }: DriverSmsState): QueuedAlert[] {
  return alerts.filter(concernsCurrentDriver).flatMap((alert) => {
    const attempts = sentSms.filter(({ driverAlertIds }) => driverAlertIds.includes(alert.id));
    if (attempts.some(({ hasFailed }) => !hasFailed)) return [];

    const dueAt = attempts.length === 0 ? alert.raisedAt : computeResendTime(attempts);
    return dueAt ? [{ ...alert, dueAt }] : [];
  });
}

/**
 * A recent SMS about the same kind of alert covers each other order that was on board when it was sent.
 * A repeat, or an order that was transferred since, waits for the next SMS.
 */
function applyRecentSms(alert: QueuedAlert, recentSms: RecentSms[]): QueuedAlert {
  const { vehicleId, kind, orderNumber, transferredAt, dueAt } = alert;
  const sms = findLast(
    recentSms,
    (recent) => recent.vehicleId === vehicleId && some(recent.alerts, { kind }),
  );
  if (!sms) return alert;

  const isRepeat = some(sms.alerts, { kind, orderNumber });
  const wasOnBoard = transferredAt === null || transferredAt <= sms.sentAt;
  if (wasOnBoard && !isRepeat) return { ...alert, coveringSmsId: sms.id };
  return { ...alert, dueAt: max([dueAt, addMs(sms.sentAt, MIN_DRIVER_SMS_INTERVAL)]) ?? dueAt };
}

function listRecentSms({ alerts, sentSms }: DriverSmsState, now: Instant): RecentSms[] {
  return sentSms
    .filter(({ hasFailed, sentAt }) => !hasFailed && sentAt > addMs(now, -MIN_DRIVER_SMS_INTERVAL))
    .map((sms) => ({ ...sms, alerts: alerts.filter(({ id }) => sms.driverAlertIds.includes(id)) }));
}

function planNextSms(
  alerts: QueuedAlert[],
  sentSms: readonly StoredSms[],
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
  const alertIds = map(filter(alerts, { vehicleId }), 'id');
  return {
    sendAt: computeSendTime(namedAlert),
    vehicleId,
    alertIds,
    params: { plate, orderNumber, alertCount: String(alertIds.length) },
  };
}

export function planDriverSms(state: DriverSmsState, now: Instant): DriverSmsPlan {
  const recentSms = listRecentSms(state, now);
  const [coveredAlerts, uncoveredAlerts] = partition(
    listQueuedAlerts(state).map((alert) => applyRecentSms(alert, recentSms)),
    ({ coveringSmsId }) => coveringSmsId !== undefined,
  );

  return {
    coveredAlerts: map(groupBy(coveredAlerts, 'coveringSmsId'), (alerts, smsId) => ({
      smsId: Number(smsId),
      alertIds: map(alerts, 'id'),
    })),
    nextSms: planNextSms(uncoveredAlerts, state.sentSms, now),
  };
}
