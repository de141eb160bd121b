import max from 'lodash/max';

import { addMs, getElapsedMs, HOUR, type Instant } from '../time';
import { isInAlertGroup, type Alert } from './alerts';
import { isOutOfBand, type TempBand } from './bands';
import type { Reading } from './runs';
import { SENSOR_TIMEOUT } from './sensors';

const SILENCE_TIMEOUT = HOUR;

interface SensorState {
  tempBand: TempBand;
  pickedUpAt: Instant;
  /** Each sensor's newest valid reading since pickup. */
  latestReadings: readonly Reading[];
  alerts: readonly Alert[];
}

/** An alert that is raised `timeoutMs` after `since` unless a newer reading arrives first. */
type SensorTimeout = Omit<Alert, 'id' | 'late'> & { timeoutMs: number };

function listSensorTimeouts({
  tempBand,
  pickedUpAt,
  latestReadings,
}: SensorState): SensorTimeout[] {
  const offlineTimeouts = latestReadings
    .filter(({ celsius }) => isOutOfBand(celsius, tempBand))
    .map<SensorTimeout>(({ sensorId, celsius, at }) => ({
      kind: 'offline_out_of_band',
      sensorId,
      celsius,
      since: at,
      timeoutMs: SENSOR_TIMEOUT,
    }));
  const since = max(latestReadings.map(({ at }) => at)) ?? pickedUpAt;

  return [
    ...offlineTimeouts,
    { kind: 'silence', sensorId: null, celsius: null, since, timeoutMs: SILENCE_TIMEOUT },
  ];
}

/** The alerts that missing readings raise at `now`, and the earliest time another can be due. */
export function checkSensorTimeouts(
  state: SensorState,
  { now, createId }: { now: Instant; createId: () => string },
): { newAlerts: Alert[]; nextCheckAt: Instant } {
  const newAlerts: Alert[] = [];
  const delaysMs: number[] = [];

  for (const { timeoutMs, ...alert } of listSensorTimeouts(state)) {
    const remainingMs = timeoutMs - getElapsedMs(alert.since, now);
    const hasAlerted = [...state.alerts, ...newAlerts].some((other) =>
      isInAlertGroup(other, alert.kind, alert.since),
    );

    if (remainingMs <= 0 && !hasAlerted) newAlerts.push({ ...alert, id: createId(), late: false });
    delaysMs.push(remainingMs > 0 ? remainingMs : timeoutMs);
  }
  return { newAlerts, nextCheckAt: addMs(now, Math.min(...delaysMs)) };
}
