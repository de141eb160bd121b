import type { Vehicle } from '@coldchain/contract';
import type { Generated, Selectable } from 'kysely';

interface VehiclesTable extends Omit<Vehicle, 'id'> {
  id: Generated<string>;
  seq: Generated<number>;
  carrierId: string;
  /** Set on a row whose plate is another spelling of this vehicle's plate. It gets no offers. */
  mergedIntoId: string | null;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    carriers: { id: Generated<string>; name: string };
    carrierKeys: { id: Generated<string>; carrierId: string; keyHash: string };
    vehicles: VehiclesTable;
  }
}

export type VehicleRow = Selectable<VehiclesTable>;
