import { DAY, formatChinaDate, HOUR, MINUTE, parseChinaDate, toInstant } from '@coldchain/domain';
import range from 'lodash/range';

const TICK_STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE),
  ...[1, 2, 3, 4, 6, 12].map((hours) => hours * HOUR),
];

/** Evenly spaced round times in China Standard Time. d3's time scales know only UTC and local time. */
export function listTickTimesMs(fromMs: number, toMs: number, maxIntervalCount: number): number[] {
  const minStepMs = (toMs - fromMs) / maxIntervalCount;
  const stepMs =
    TICK_STEPS_MS.find((candidateMs) => candidateMs >= minStepMs) ??
    Math.ceil(minStepMs / DAY) * DAY;

  const midnightMs = Date.parse(parseChinaDate(formatChinaDate(toInstant(fromMs))));
  const firstTickMs = midnightMs + Math.ceil((fromMs - midnightMs) / stepMs) * stepMs;
  return range(firstTickMs, toMs + 1, stepMs);
}
