/**
 * A sensor is absent while the goods are on a vehicle that does not have it. The times at which it
 * reported show which vehicles those are, so a logger that travels with the goods is never absent.
 */
import findLast from 'lodash/findLast';
import max from 'lodash/max';
import min from 'lodash/min';

import { HANDLING_DURATION } from '../booking/orders/shipment';
import { addMs, type Instant } from '../common/time';

/** For this long on each side of a transfer, the sensors of both vehicles can report. */
export const TRANSFER_OVERLAP = HANDLING_DURATION;

/** One sensor's readings, valid or not, on either side of the end of a transfer's overlap. */
export interface TransferReadings {
  transferredAt: Instant;
  previousAt: Instant | null;
  nextAt: Instant | null;
}

export interface SensorAbsence {
  /** The transfer at which the sensor stayed with its vehicle. Null if it was never on board before. */
  leftAt: Instant | null;
  /** The sensor has no reading from this time until `to`. Null if `leftAt` is. */
  from: Instant | null;
  /** Null if the sensor has not returned. */
  to: Instant | null;
}

/** When a sensor that starts to report at `firstAt` is first expected, if a transfer explains it. */
function findJoinTime(firstAt: Instant, transfers: TransferReadings[]): Instant | undefined {
  const transfer = findLast(
    transfers,
    ({ transferredAt, previousAt, nextAt }) =>
      addMs(transferredAt, -TRANSFER_OVERLAP) <= firstAt &&
      transferredAt <= (nextAt ?? previousAt ?? firstAt),
  );
  return transfer && min([transfer.transferredAt, firstAt]);
}

/** `firstAt` is when the sensor first reported during the trip. `transfers` are oldest first. */
export function listSensorAbsences(
  firstAt: Instant,
  transfers: TransferReadings[],
): SensorAbsence[] {
  const joinedAt = findJoinTime(firstAt, transfers);
  const absences: SensorAbsence[] = joinedAt ? [{ leftAt: null, from: null, to: joinedAt }] : [];

  for (const [index, { transferredAt, previousAt, nextAt }] of transfers.entries()) {
    const to = nextAt === null ? null : findJoinTime(nextAt, transfers.slice(index + 1));
    if (transferredAt <= firstAt || to === undefined) continue;

    const from = previousAt && previousAt >= transferredAt ? addMs(previousAt, 1) : transferredAt;
    absences.push({ leftAt: transferredAt, from, to });
  }
  return absences;
}

/** A sensor that has not reported since the overlap of the transfer at `leftAt`. */
export interface OutgoingSensor {
  sensorId: string;
  leftAt: Instant;
}

/**
 * An outgoing sensor is replaced once another has measured after both it and the transfer. The
 * sensor with the newest of `latestReadings` never is, so a transfer cannot hide a silence.
 */
export function isSensorReplaced(
  { sensorId, leftAt }: OutgoingSensor,
  latestReadings: readonly { sensorId: string; at: Instant }[],
): boolean {
  const newestAt = max(latestReadings.map(({ at }) => at));
  if (newestAt === undefined || newestAt < leftAt) return false;

  const lastAt = latestReadings.find((reading) => reading.sensorId === sensorId)?.at;
  return lastAt === undefined || (lastAt < newestAt && lastAt <= addMs(leftAt, TRANSFER_OVERLAP));
}
