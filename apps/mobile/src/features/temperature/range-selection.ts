import type { ExcursionEntry } from '@coldchain/contract';
import { addMs, HOUR, MINUTE, SECOND, type Instant, type TimeRange } from '@coldchain/domain';

const MIN_EXCURSION_MARGIN_MS = 10 * MINUTE;

export type RangeSelection =
  | { kind: 'trip' }
  | { kind: 'recent'; hours: number }
  | { kind: 'excursion'; excursion: ExcursionEntry };

export const WHOLE_TRIP: RangeSelection = { kind: 'trip' };

/** The excursion with a margin on each side. An excursion with no recovery has no upper bound. */
function getExcursionRange(excursion: ExcursionEntry): Partial<TimeRange> {
  const marginMs = Math.max(MIN_EXCURSION_MARGIN_MS, (excursion.seconds * SECOND) / 4);
  const endedAt = excursion.revisedAt ? excursion.lastAt : excursion.recoveredAt;

  return {
    from: addMs(excursion.startedAt, -marginMs),
    to: endedAt ? addMs(endedAt, marginMs) : undefined,
  };
}

/** `tripEnd` is the time of the last unloading, or the current time while goods are on board. */
export function resolveRange(selection: RangeSelection, tripEnd: Instant): Partial<TimeRange> {
  switch (selection.kind) {
    case 'trip':
      return {};
    case 'recent':
      return { from: addMs(tripEnd, -selection.hours * HOUR) };
    case 'excursion':
      return getExcursionRange(selection.excursion);
  }
}
