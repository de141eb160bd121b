import type { Fen } from '../common/money';

/** What `order` costs with its adjustments. A reply that an earlier release cached lacks `chargedFen`. */
export function getOrderPriceFen(order: { quoteFen: Fen; chargedFen?: Fen | null }): Fen {
  return order.chargedFen ?? order.quoteFen;
}
