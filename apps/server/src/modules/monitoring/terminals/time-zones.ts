/**
 * A location's time states no zone. The standard says GMT+8, but some terminals use UTC. Read as GMT+8,
 * their current locations look eight hours old, like those that another terminal has buffered.
 */
import type { Terminal } from '@coldchain/contract';
import { HOUR, MAX_CLOCK_SKEW, MINUTE, SECOND } from '@coldchain/domain';
import min from 'lodash/min';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';

import type { TerminalLocation } from './protocol/locations';

export type TimeZone = NonNullable<Terminal['timeZone']>;

const UTC_LAG = 8 * HOUR;
/** On UTC, a location with less lag would be over half an hour in the future. */
const MIN_AMBIGUOUS_LAG = UTC_LAG - 30 * MINUTE;
const MAX_LAG_JITTER = 10 * SECOND;
const MIN_UTC_SAMPLE_COUNT = 3;
const MIN_UTC_SAMPLE_SPAN = 50 * SECOND;

export interface ClockSample {
  receivedAtMs: number;
  /** The age of the message's newest location, if its time is GMT+8. */
  lagMs: number;
}

/** Returns undefined if every time is invalid, or in the future in both zones. */
export function measureLag(locations: TerminalLocation[], nowMs: number): number | undefined {
  const lagsMs = locations.map(({ at }) => nowMs - Date.parse(at));
  return min(lagsMs.filter((lagMs) => lagMs >= -MAX_CLOCK_SKEW));
}

function isCurrentInUtc(lagMs: number): boolean {
  return Math.abs(lagMs - UTC_LAG) <= MAX_CLOCK_SKEW;
}

/** Returns null if one message cannot tell. A terminal's zone can change at any time. */
export function inferTimeZone(lastZone: TimeZone | null, lagMs: number): TimeZone | null {
  if (lagMs < MIN_AMBIGUOUS_LAG) return 'GMT+8';
  return lastZone === 'GMT+8' && isCurrentInUtc(lagMs) ? null : lastZone;
}

/** A clock on UTC keeps its lag, while the upload of a buffer does not. `earlier` is newest first. */
export function isClockOnUtc(latest: ClockSample, earlier: ClockSample[]): boolean {
  if (!isCurrentInUtc(latest.lagMs)) return false;

  const steadySamples = takeWhile(
    [latest, ...earlier.filter(({ lagMs }) => isCurrentInUtc(lagMs))],
    ({ lagMs }) => Math.abs(lagMs - latest.lagMs) <= MAX_LAG_JITTER,
  );
  const samples = uniqBy(steadySamples, ({ receivedAtMs, lagMs }) => receivedAtMs - lagMs);
  return (
    samples.length >= MIN_UTC_SAMPLE_COUNT &&
    samples.some(({ receivedAtMs }) => latest.receivedAtMs - receivedAtMs >= MIN_UTC_SAMPLE_SPAN)
  );
}

/** `locations` were decoded as GMT+8. */
export function applyTimeZone(locations: TerminalLocation[], zone: TimeZone): TerminalLocation[] {
  if (zone === 'GMT+8') return locations;
  return locations.map((location) => ({ ...location, at: location.at.replace('+08:00', 'Z') }));
}
