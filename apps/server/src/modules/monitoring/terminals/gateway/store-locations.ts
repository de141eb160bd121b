import { MAX_BATCH_ROWS, type ReportInput } from '@coldchain/contract';
import { isInServiceArea, SECOND } from '@coldchain/domain';
import chunk from 'lodash/chunk';

import type { Context } from '../../../../platform/context';
import type { ReportIngest } from '../../telemetry/feature';
import { listPastEnrollments, type PastEnrollment } from '../past-enrollments';
import type { TerminalLocation } from '../protocol/locations';
import {
  applyTimeZone,
  inferTimeZone,
  isClockOnUtc,
  measureLag,
  type ClockSample,
  type TimeZone,
} from '../time-zones';
import { addPendingLocations, drainPendingLocations, listClockSamples } from './pending-locations';
import type { Enrollment, TerminalStore } from './terminal-store';

export interface LocationContext extends Context {
  store: TerminalStore;
  ingestReports: ReportIngest;
}

function toReport(
  { plate, probes }: Enrollment | PastEnrollment,
  location: TerminalLocation,
): ReportInput {
  const report: ReportInput = { plate, at: location.at };
  // A latitude above 90 would make the whole report invalid, with its temperatures.
  if (location.hasFix && isInServiceArea(location.position)) report.position = location.position;

  // Only `probes` are read, because some terminals send 0.0 °C for a slot that is not wired.
  for (const slot of probes) {
    (report.temperatures ??= {})[`T${slot}`] = location.temperatures[slot - 1] ?? null;
  }
  return report;
}

/** A location's time has whole seconds. */
function isBeforeMove({ at }: TerminalLocation, { movedAt }: Enrollment | PastEnrollment): boolean {
  return movedAt !== null && Date.parse(at) + SECOND <= Date.parse(movedAt);
}

function isDuringEnrollment(location: TerminalLocation, past: PastEnrollment): boolean {
  return !isBeforeMove(location, past) && Date.parse(location.at) < Date.parse(past.removedAt);
}

/** Each location counts for the vehicle that had the terminal at its time, if one did. */
async function ingestLocations(
  context: LocationContext,
  enrollment: Enrollment,
  locations: TerminalLocation[],
): Promise<void> {
  const pastEnrollments = locations.some((location) => isBeforeMove(location, enrollment))
    ? await listPastEnrollments(context, enrollment)
    : [];
  const reports = locations
    .flatMap((location) => {
      const owner = isBeforeMove(location, enrollment)
        ? pastEnrollments.find((past) => isDuringEnrollment(location, past))
        : enrollment;
      return owner ? toReport(owner, location) : [];
    })
    .filter(({ position, temperatures }) => position ?? temperatures);

  for (const batch of chunk(reports, MAX_BATCH_ROWS)) {
    await context.ingestReports(enrollment.carrierId, batch);
  }
}

async function detectTimeZone(
  context: Context,
  { terminalKey, timeZone }: Enrollment,
  sample: ClockSample,
): Promise<TimeZone | null> {
  const inferredZone = inferTimeZone(timeZone, sample.lagMs);
  if (inferredZone) return inferredZone;
  return isClockOnUtc(sample, await listClockSamples(context, terminalKey)) ? 'UTC' : null;
}

/**
 * Resolves once every location is committed, or rejected for a reason that a resend cannot change.
 * Updates `timeZone` and `hasPendingLocations` of `enrollment`.
 */
export async function storeLocations(
  context: LocationContext,
  enrollment: Enrollment,
  locations: TerminalLocation[],
): Promise<void> {
  const receivedAtMs = Date.parse(context.clock.now());
  const lagMs = measureLag(locations, receivedAtMs);
  // The ingest rejects these, but registers their probes.
  if (lagMs === undefined) return ingestLocations(context, enrollment, locations);

  const sample = { receivedAtMs, lagMs };
  const timeZone = await detectTimeZone(context, enrollment, sample);
  if (timeZone !== enrollment.timeZone) {
    await context.store.saveTimeZone({ ...enrollment, timeZone });
    enrollment.timeZone = timeZone;
  }
  if (!timeZone) {
    enrollment.hasPendingLocations = true;
    return addPendingLocations(context, enrollment.terminalKey, sample, locations);
  }

  const ingestInZone = (decoded: TerminalLocation[]): Promise<void> =>
    ingestLocations(context, enrollment, applyTimeZone(decoded, timeZone));
  if (enrollment.hasPendingLocations) {
    await drainPendingLocations(context, enrollment.terminalKey, ingestInZone);
    enrollment.hasPendingLocations = false;
  }
  await ingestInZone(locations);
}
