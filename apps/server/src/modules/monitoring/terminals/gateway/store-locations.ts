import { MAX_BATCH_ROWS, type ReportInput } from '@coldchain/contract';
import { isInServiceArea } from '@coldchain/domain';
import chunk from 'lodash/chunk';

import type { ReportIngest } from '../../telemetry/feature';
import type { TerminalLocation } from '../protocol/locations';
import type { Enrollment } from './terminal-store';

function toReport({ plate, probes }: Enrollment, location: TerminalLocation): ReportInput {
  const report: ReportInput = { plate, at: location.at };
  // A latitude above 90 would make the whole report invalid, with its temperatures.
  if (location.hasFix && isInServiceArea(location.position)) report.position = location.position;

  // Only `probes` are read, because some terminals send 0.0 °C for a slot that is not wired.
  for (const slot of probes) {
    (report.temperatures ??= {})[`T${slot}`] = location.temperatures[slot - 1] ?? null;
  }
  return report;
}

/** Resolves once every location is committed, or rejected for a reason that a resend cannot change. */
export async function storeLocations(
  ingestReports: ReportIngest,
  enrollment: Enrollment,
  locations: TerminalLocation[],
): Promise<void> {
  const reports = locations
    .map((location) => toReport(enrollment, location))
    .filter(({ position, temperatures }) => position ?? temperatures);

  for (const batch of chunk(reports, MAX_BATCH_ROWS)) {
    await ingestReports(enrollment.carrierId, batch);
  }
}
