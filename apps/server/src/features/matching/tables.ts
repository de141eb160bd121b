import type { Instant } from '@coldchain/domain';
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

declare module '../../platform/database/tables' {
  interface Tables {
    offers: OffersTable;
  }
}

export type OfferRow = Selectable<OffersTable>;

/** A literal value lets the planner use the partial indexes. */
export const IS_OPEN_OFFER = sql<boolean>`offers.state = 'open'`;
