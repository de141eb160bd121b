import sumBy from 'lodash/sumBy';

import type { TempBand } from '../../common/bands';
import { multiplyToFen, type Fen } from '../../common/money';
import type { ServiceType } from '../orders/shipment';
import { getVehicleClass, type LoadSize, type VehicleLengthM } from '../orders/vehicle-classes';
import { meetsMinimumOrder, type CouponTerms } from './coupons';
import { computeRatedWeight, type RatedWeight } from './rated-weight';
import type { Rates } from './rates';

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

export interface Priceable extends LoadSize {
  serviceType: ServiceType;
  distanceKm: number;
  tempBand: TempBand;
  vehicleLengthM: VehicleLengthM | null;
  declaredValueFen: Fen | null;
  receiptReturn: boolean;
  warehouseDelivery: object | null;
}

/** Why the freight line has its amount. */
interface FreightBasis {
  ratedWeight: RatedWeight | null;
  isMinFreight: boolean;
}

const TONNES_PER_KG = 0.001;

function computeFormulaFen(shipment: Priceable, rates: Rates): Fen {
  const { serviceType, distanceKm } = shipment;
  const bandFactor = rates.bandFactor[shipment.tempBand];

  if (serviceType === 'dedicated') {
    const { fenPerKm } = getVehicleClass(rates.vehicles, shipment.vehicleLengthM);
    return multiplyToFen(distanceKm, fenPerKm, bandFactor);
  }

  const { fenPerTonneKm } = rates[serviceType];
  const { weightKg } = computeRatedWeight(serviceType, shipment, rates);
  return multiplyToFen(distanceKm, fenPerTonneKm, weightKg, TONNES_PER_KG, bandFactor);
}

function getMinFreightFen({ serviceType }: Priceable, rates: Rates): Fen {
  return rates.minFreightFen?.[serviceType] ?? 0;
}

export function computeFreightFen(shipment: Priceable, rates: Rates): Fen {
  return Math.max(computeFormulaFen(shipment, rates), getMinFreightFen(shipment, rates));
}

export function computeFreightBasis(shipment: Priceable, rates: Rates): FreightBasis {
  const { serviceType } = shipment;
  return {
    ratedWeight:
      serviceType === 'dedicated' ? null : computeRatedWeight(serviceType, shipment, rates),
    isMinFreight: computeFormulaFen(shipment, rates) < getMinFreightFen(shipment, rates),
  };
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
