import type { ApiClient, ReadingInput, Trip } from '@coldchain/contract';
import {
  addMs,
  getTempLimits,
  isOnBoard,
  MINUTE,
  POSITIONS_TO_CONFIRM_JUMP,
  type Instant,
} from '@coldchain/domain';
import random from 'lodash/random';
import range from 'lodash/range';
import round from 'lodash/round';

import type { StateStore } from '../state-store';
import { getTripPhase, interpolatePosition } from './trip-phase';

const MAX_MARGIN_CELSIUS = 2;
const WARM_OFFSET_CELSIUS = 6;

/** The switches that the control page sets for one trip. */
export interface TripControls {
  isHeld?: boolean;
  isWarm?: boolean;
  isFrontSilent?: boolean;
  isRearSilent?: boolean;
  /** Starts the id of each sensor of a spare truck. */
  sensorPrefix?: string;
}

export interface SimulatedTrip {
  trip: Trip;
  /** Ticks spent in the current phase. */
  elapsedTicks: number;
}

/** A truck runs just below its upper limit, and varies less within a narrow range. */
function buildSensorReadings(trip: Trip, controls: TripControls, at: Instant): ReadingInput[] {
  const { min, max } = getTempLimits(trip);
  const marginCelsius = Math.min(MAX_MARGIN_CELSIUS, (max - min) / 2);
  const meanCelsius = controls.isWarm ? max + WARM_OFFSET_CELSIUS : max - marginCelsius;
  const variationScale = marginCelsius / MAX_MARGIN_CELSIUS;
  const compressorCycle = 0.5 * Math.sin(Date.parse(at) / (3 * MINUTE));
  const sensors = [
    { sensorId: 'front', bias: -0.4, isSilent: controls.isFrontSilent },
    { sensorId: 'rear', bias: 0.4, isSilent: controls.isRearSilent },
  ];

  return sensors
    .filter(({ isSilent }) => !isSilent)
    .map(({ sensorId, bias }) => ({
      orderId: trip.id,
      sensorId: (controls.sensorPrefix ?? '') + sensorId,
      at,
      celsius: round(
        meanCelsius + variationScale * (compressorCycle + bias + random(-0.15, 0.15)),
        1,
      ),
    }));
}

/** A simulated truck is far faster than a real one, so the server needs each place confirmed. */
function listPositionTimes(at: Instant): Instant[] {
  return range(POSITIONS_TO_CONFIRM_JUMP).map((index) => addMs(at, -index));
}

export async function reportTelemetry(
  api: ApiClient,
  { trip, elapsedTicks }: SimulatedTrip,
  controls: TripControls,
  times: Instant[],
): Promise<void> {
  const point = interpolatePosition(getTripPhase(trip), elapsedTicks);
  const positions = times
    .flatMap(listPositionTimes)
    .map((at) => ({ orderId: trip.id, at, ...point, datum: 'bd09' as const }));
  await api.ingestPositions({ body: { positions } });

  const readings = times.flatMap((at) => buildSensorReadings(trip, controls, at));
  if (isOnBoard(trip.status) && readings.length > 0)
    await api.ingestReadings({ body: { readings } });
}

export async function completePhase(
  api: ApiClient,
  simulated: SimulatedTrip,
  store: StateStore,
): Promise<void> {
  await getTripPhase(simulated.trip).complete(api, store);
  simulated.elapsedTicks = 0;
  simulated.trip = await api.getTrip({ params: { orderId: simulated.trip.id } });
}

export async function advanceOneTick(
  api: ApiClient,
  simulated: SimulatedTrip,
  store: StateStore,
): Promise<void> {
  simulated.elapsedTicks += 1;
  if (simulated.elapsedTicks >= getTripPhase(simulated.trip).durationTicks) {
    await completePhase(api, simulated, store);
  }
}
