import type { ApiClient, Trip } from '@coldchain/contract';
import { isOnBoard, POSITIONS_TO_CONFIRM_JUMP, type Instant } from '@coldchain/domain';

import type { StateStore } from '../state-store';
import {
  listPositionTimes,
  measureTemperatures,
  type Measurement,
  type TripControls,
} from './measurements';
import { getTripPhase, interpolatePosition } from './trip-phase';
import { VehicleReporter } from './vehicle-reporter';

export interface SimulatedTrip {
  trip: Trip;
  /** Ticks spent in the current phase. */
  elapsedTicks: number;
}

async function reportByOrder(
  api: ApiClient,
  { id: orderId, status }: Trip,
  measurements: Measurement[],
): Promise<void> {
  const positions = measurements.flatMap(({ at: measuredAt, point }) =>
    listPositionTimes(measuredAt).map((at) => ({ orderId, at, ...point, datum: 'bd09' as const })),
  );
  await api.ingestPositions({ body: { positions } });

  const readings = measurements.flatMap(({ at, temperatures }) =>
    Object.entries(temperatures).map(([sensorId, celsius]) => ({ orderId, sensorId, at, celsius })),
  );
  if (isOnBoard(status) && readings.length > 0) await api.ingestReadings({ body: { readings } });
}

/** A loaded dedicated truck reports by vehicle. Loads that share a truck have a logger and controls each. */
export async function reportTelemetry(
  api: ApiClient,
  { trip, elapsedTicks }: SimulatedTrip,
  controls: TripControls,
  times: Instant[],
  vehicleReporter = new VehicleReporter(api),
): Promise<void> {
  function measureAtTick(tick: number): Measurement[] {
    const point = interpolatePosition(getTripPhase(trip), tick);
    return times.map((at) => ({
      at,
      point,
      temperatures: measureTemperatures(trip, controls, at),
    }));
  }

  if (trip.serviceType !== 'dedicated' || !isOnBoard(trip.status)) {
    return reportByOrder(api, trip, measureAtTick(elapsedTicks));
  }
  const terminal = await vehicleReporter.findTerminal(trip, controls);
  if (!terminal) return vehicleReporter.postReports(trip, measureAtTick(elapsedTicks));

  // A terminal sends one position per tick, so its truck stays at each place until that is confirmed.
  const heldTick = elapsedTicks - (elapsedTicks % POSITIONS_TO_CONFIRM_JUMP);
  return terminal.sendMeasurements(measureAtTick(heldTick));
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
