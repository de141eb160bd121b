import type { TempBand } from '../../common/bands';
import type { Fen } from '../../common/money';
import type { ServiceType } from '../orders/shipment';
import type { VehicleClass } from '../orders/vehicle-classes';

interface LineRate {
  fenPerTonneKm: number;
  minRatedKg: number;
}

export interface Rates {
  vehicles: VehicleClass[];
  consolidated: LineRate;
  market: LineRate;
  /** Without it, both lines ignore the volume. */
  volumetricKgPerM3?: number | null;
  minFreightFen?: Partial<Record<ServiceType, Fen>>;
  bandFactor: Record<TempBand, number>;
  insuranceRate: number;
  receiptReturnFen: Fen;
  warehouseDeliveryFen: Fen;
}
