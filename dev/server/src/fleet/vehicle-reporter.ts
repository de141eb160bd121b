import type { ApiClient, Trip, Vehicle } from '@coldchain/contract';
import type { GatewayAddress } from '@coldchain/server';
import memoize from 'lodash/memoize';

import { findVehicle } from './find-vehicle';
import { listPositionTimes, type Measurement, type TripControls } from './measurements';
import { SimulatedTerminal } from './simulated-terminal';

const MIN_LENGTH_WITH_TERMINAL_M = 9.6;

/** Sends the measurements of the simulated trucks that report by vehicle, not by order. */
export class VehicleReporter {
  private readonly vehiclesById = new Map<Trip['vehicleId'], Vehicle>();
  private readonly getTerminal?: (vehicleId: string) => SimulatedTerminal;

  /** Without `gatewayAddress`, no truck has a terminal. */
  constructor(
    private readonly api: ApiClient,
    gatewayAddress?: GatewayAddress,
  ) {
    this.getTerminal =
      gatewayAddress &&
      memoize((vehicleId: string) => new SimulatedTerminal(api, gatewayAddress, vehicleId));
  }

  /** A spare truck has none, because a terminal cannot send its `sensorPrefix`. */
  async findTerminal(
    trip: Trip,
    { sensorPrefix }: TripControls,
  ): Promise<SimulatedTerminal | undefined> {
    const { id, lengthM } = await this.getVehicle(trip);
    const hasTerminal = lengthM >= MIN_LENGTH_WITH_TERMINAL_M && !sensorPrefix;
    return hasTerminal ? this.getTerminal?.(id) : undefined;
  }

  async postReports(trip: Trip, measurements: Measurement[]): Promise<void> {
    const { plate } = await this.getVehicle(trip);
    const reports = measurements.flatMap(({ at: measuredAt, point, temperatures }) =>
      listPositionTimes(measuredAt).map((at) => ({
        plate,
        at,
        position: { ...point, datum: 'bd09' as const },
        ...(at === measuredAt && { temperatures }),
      })),
    );
    await this.api.ingestReports({ body: { reports } });
  }

  private async getVehicle(trip: Trip): Promise<Vehicle> {
    const vehicle = this.vehiclesById.get(trip.vehicleId) ?? (await findVehicle(this.api, trip));
    this.vehiclesById.set(vehicle.id, vehicle);
    return vehicle;
  }
}
