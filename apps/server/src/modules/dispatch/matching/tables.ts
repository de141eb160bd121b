import type { Vacancy, VacancyRequirements } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Row } from '../../../platform/database/tables';

/** Derived from a vehicle, its orders and its offers. A vehicle that can get no offer has no row. */
export interface VacancyRow extends Vacancy {
  vehicleId: string;
  classLengthM: number;
  /** The shippers that have reached their limit of offers to this vehicle. */
  excludedAccountIds: string[];
}

/** What an order searches for, around its pickup. Stored while the order can have more offers. */
export interface VehicleSearch extends VacancyRequirements {
  orderId: string;
  orderSeq: number;
  accountId: string;
  maxRadiusKm: number;
  /** The vehicles that were already asked in this match round, or have had the order. */
  excludedVehicleIds: string[];
  vehicleCount: number;
}

export type OfferRow = Row<'offers'>;

/** A literal value lets the planner use the partial indexes. */
export const IS_OPEN_OFFER = sql<boolean>`offers.state = 'open'`;
