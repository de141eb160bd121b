import { getElapsedMs, type Instant } from '../common/time';
import type { Alert, AlertKind } from './alerts';
import { SUSPECT_PLATEAU_DURATION } from './plateaus';
import { EXCURSION_THRESHOLD } from './runs';
import { SILENCE_TIMEOUT } from './sensor-alerts';
import { SENSOR_TIMEOUT } from './sensors';

/** How long a condition lasts, from `since`, before it alerts. */
const ALERT_DELAYS: Record<AlertKind, number> = {
  excursion: EXCURSION_THRESHOLD,
  worsening: 0,
  offline_out_of_band: SENSOR_TIMEOUT,
  silence: SILENCE_TIMEOUT,
  suspect_probe: SUSPECT_PLATEAU_DURATION,
};

/** Whether `alert` became due only after `unloadedAt`, which the carrier must have backdated. */
export function isRevisedByUnloading(
  { kind, since }: Pick<Alert, 'kind' | 'since'>,
  unloadedAt: Instant,
): boolean {
  return getElapsedMs(since, unloadedAt) < ALERT_DELAYS[kind];
}
