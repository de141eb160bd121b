import sumBy from 'lodash/sumBy';

import type { TempBand } from '../../common/bands';
import { multiplyToFen, type Fen } from '../../common/money';
import type { ServiceType } from '../orders/shipment';
import { getVehicleClass, type VehicleClass, type VehicleLengthM } from '../orders/vehicle-classes';
import { meetsMinimumOrder, type CouponTerms } from './coupons';

interface LineRate {
  fenPerTonneKm: number;
  minRatedKg: number;
}

export interface Rates {
  vehicles: VehicleClass[];
  consolidated: LineRate;
  market: LineRate;
  bandFactor: Record<TempBand, number>;
  insuranceRate: number;
  receiptReturnFen: Fen;
  warehouseDeliveryFen: Fen;
}

export const PRICE_LINE_KINDS = [
  'freight',
  'insurance',
  'receipt_return',
  'warehouse_delivery',
  'coupon',
  'raise',
] as const;

export interface PriceLine {
  kind: (typeof PRICE_LINE_KINDS)[number];
  /** Negative for the coupon. */
  amountFen: Fen;
}

export interface Priceable {
  serviceType: ServiceType;
  distanceKm: number;
  tempBand: TempBand;
  weightKg: number;
  vehicleLengthM: VehicleLengthM | null;
  declaredValueFen: Fen | null;
  receiptReturn: boolean;
  warehouseDelivery: object | null;
}

const TONNES_PER_KG = 0.001;

export function computeFreightFen(shipment: Priceable, rates: Rates): Fen {
  const { serviceType, distanceKm } = shipment;
  const bandFactor = rates.bandFactor[shipment.tempBand];

  if (serviceType === 'dedicated') {
    const { fenPerKm } = getVehicleClass(rates.vehicles, shipment.vehicleLengthM);
    return multiplyToFen(distanceKm, fenPerKm, bandFactor);
  }

  const { fenPerTonneKm, minRatedKg } = rates[serviceType];
  const ratedKg = Math.max(shipment.weightKg, minRatedKg);
  return multiplyToFen(distanceKm, fenPerTonneKm, ratedKg, TONNES_PER_KG, bandFactor);
}

export function sumPriceLines(lines: readonly PriceLine[]): Fen {
  return sumBy(lines, 'amountFen');
}

/** The price lines before any coupon. Extras that were not ordered have no line. */
export function computeCharges(shipment: Priceable, rates: Rates): PriceLine[] {
  const { declaredValueFen, receiptReturn, warehouseDelivery } = shipment;
  const extras: PriceLine[] = [
    { kind: 'insurance', amountFen: multiplyToFen(declaredValueFen ?? 0, rates.insuranceRate) },
    { kind: 'receipt_return', amountFen: receiptReturn ? rates.receiptReturnFen : 0 },
    { kind: 'warehouse_delivery', amountFen: warehouseDelivery ? rates.warehouseDeliveryFen : 0 },
  ];

  return [
    { kind: 'freight', amountFen: computeFreightFen(shipment, rates) },
    ...extras.filter(({ amountFen }) => amountFen > 0),
  ];
}

/** Appends the coupon line if `charges` meet the coupon's minimum. The total never goes below 0. */
export function applyCoupon(charges: PriceLine[], coupon: CouponTerms | null): PriceLine[] {
  const subtotalFen = sumPriceLines(charges);
  if (!coupon || !meetsMinimumOrder(coupon, subtotalFen)) return charges;

  return [...charges, { kind: 'coupon', amountFen: -Math.min(coupon.valueFen, subtotalFen) }];
}
