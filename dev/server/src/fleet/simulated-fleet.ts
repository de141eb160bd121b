import { hasErrorCode, type ApiClient, type Offer, type Trip } from '@coldchain/contract';
import { addMs, MINUTE, OFFER_TIMEOUT, SECOND, type Instant } from '@coldchain/domain';
import chunk from 'lodash/chunk';
import range from 'lodash/range';

import type { AdjustableClock } from '../stand-ins/clock';
import type { StateStore } from '../state-store';
import type { TripControls } from './measurements';
import {
  advanceOneTick,
  completePhase,
  reportTelemetry,
  type SimulatedTrip,
} from './simulated-trip';
import { VehicleReporter } from './vehicle-reporter';

const ACCEPTANCE_DELAY = 3 * SECOND;
/** Below the sensor timeout, so that skipping time does not make sensors look offline. */
const MINUTES_PER_SKIP_STEP = 10;

function haveSameDeparture({ departure }: Trip, offer: Offer): boolean {
  return Boolean(departure) && departure?.departsAt === offer.departure?.departsAt;
}

/** A carrier that accepts offers and drives each trip. It uses only the keyed HTTP API and the gateway. */
export class SimulatedFleet {
  private tripsById = new Map<string, SimulatedTrip>();

  constructor(
    private readonly api: ApiClient,
    private readonly clock: AdjustableClock,
    private readonly store: StateStore,
    private readonly vehicleReporter = new VehicleReporter(api),
  ) {}

  getState(): { isAcceptingOffers: boolean; trips: (Trip & { controls: TripControls })[] } {
    return {
      isAcceptingOffers: this.store.get('isAcceptingOffers') ?? true,
      trips: [...this.tripsById.values()].map(({ trip }) => ({
        ...trip,
        controls: this.getControls(trip.id),
      })),
    };
  }

  setAcceptingOffers(isAcceptingOffers: boolean): Promise<void> {
    return this.store.set('isAcceptingOffers', isAcceptingOffers);
  }

  async updateControls(orderId: string, changes: TripControls): Promise<void> {
    await this.store.set(`controls ${orderId}`, { ...this.getControls(orderId), ...changes });
    await this.reportAllTelemetry([this.clock.now()]);
  }

  /** Applies a change that was made outside the fleet, without waiting for the next tick. */
  updateTrip(trip: Trip): void {
    const simulated = this.tripsById.get(trip.id);
    if (simulated) simulated.trip = trip;
  }

  async advanceTrip(orderId: string): Promise<void> {
    const simulated = this.tripsById.get(orderId);
    if (simulated) await completePhase(this.api, simulated, this.store);
  }

  /** Moves the clock forward while the trucks stay put and report once per skipped minute. */
  async skipTime(minuteCount: number): Promise<void> {
    for (const minutes of chunk(range(minuteCount), MINUTES_PER_SKIP_STEP)) {
      const start = this.clock.now();
      await this.clock.setTime(addMs(start, minutes.length * MINUTE));
      await this.reportAllTelemetry(minutes.map((_, index) => addMs(start, (index + 1) * MINUTE)));
    }
  }

  async runTick(): Promise<void> {
    await this.reloadTrips();
    if (this.getState().isAcceptingOffers) await this.answerOffers();
    await this.reportAllTelemetry([this.clock.now()]);

    for (const [orderId, simulated] of this.tripsById) {
      if (!this.getControls(orderId).isHeld) await advanceOneTick(this.api, simulated, this.store);
    }
  }

  private getControls(orderId: string): TripControls {
    return this.store.get(`controls ${orderId}`) ?? {};
  }

  private async answerOffers(): Promise<void> {
    const { items: offers } = await this.api.listOffers({ query: { limit: 100 } });
    const maxExpiresAt = addMs(this.clock.now(), OFFER_TIMEOUT - ACCEPTANCE_DELAY);

    for (const offer of offers.filter(({ expiresAt }) => expiresAt <= maxExpiresAt)) {
      await this.answerOffer(offer).catch((error: unknown) => {
        if (!hasErrorCode(error, 'offer_closed')) throw error;
      });
    }
  }

  /** A simulated trip starts at once, so a vehicle declines a load for another time than its own. */
  private async answerOffer(offer: Offer): Promise<void> {
    const params = { offerId: offer.id };
    const isVehicleBusy = [...this.tripsById.values()].some(
      ({ trip }) =>
        trip.vehicleId === offer.vehicleId &&
        (trip.status === 'in_transit' || !haveSameDeparture(trip, offer)),
    );

    if (isVehicleBusy) {
      await this.api.declineOffer({ params });
    } else {
      const trip = await this.api.acceptOffer({ params });
      this.tripsById.set(trip.id, { trip, elapsedTicks: 0 });
    }
  }

  private async reloadTrips(): Promise<void> {
    const { items: trips } = await this.api.listTrips({ query: { limit: 100 } });
    this.tripsById = new Map(
      trips.map((trip) => [
        trip.id,
        { trip, elapsedTicks: this.tripsById.get(trip.id)?.elapsedTicks ?? 0 },
      ]),
    );
  }

  private async reportAllTelemetry(times: Instant[]): Promise<void> {
    for (const [orderId, simulated] of this.tripsById) {
      await reportTelemetry(
        this.api,
        simulated,
        this.getControls(orderId),
        times,
        this.vehicleReporter,
      );
    }
  }
}
