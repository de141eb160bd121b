import type { Instant, Point, Vacancy, VacancyRequirements } from '@coldchain/domain';
import { sql, type Generated, type Selectable } from 'kysely';

interface OffersTable {
  id: Generated<string>;
  seq: Generated<number>;
  orderId: string;
  matchRound: number;
  carrierId: string;
  vehicleId: string;
  pickupDistanceKm: number;
  state: 'open' | 'accepted' | 'declined' | 'expired' | 'withdrawn';
  expiresAt: Instant;
}

/** Derived from a vehicle, its orders and its offers. A vehicle that can get no offer has no row. */
export interface VacancyRow extends Vacancy, Point {
  vehicleId: string;
  /** The shippers that have reached their limit of offers to this vehicle. */
  excludedUserIds: string[];
}

/** What an order searches for, around its pickup. Stored while the order can have more offers. */
export interface VehicleSearch extends VacancyRequirements, Point {
  orderId: string;
  orderSeq: number;
  userId: string;
  maxRadiusKm: number;
  /** The vehicles that were already asked in this match round. */
  excludedVehicleIds: string[];
  vehicleCount: number;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    offers: OffersTable;
    vacancies: VacancyRow;
    vehicleSearches: VehicleSearch;
  }
}

export type OfferRow = Selectable<OffersTable>;

/** A literal value lets the planner use the partial indexes. */
export const IS_OPEN_OFFER = sql<boolean>`offers.state = 'open'`;
