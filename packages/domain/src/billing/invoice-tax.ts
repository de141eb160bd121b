import type { Fen } from '../common/money';

/** The VAT rates on freight: a small-scale taxpayer's reduced one, and the general one. */
const MIN_TAX_RATE = 0.01;
const MAX_TAX_RATE = 0.09;
/** A share of the amount, because the tax is rounded in each row of an invoice. */
const ROUNDING_TOLERANCE = 0.001;

/** The tax that `amountFen` can include, unless it is exempt. */
export function computeTaxRange(amountFen: Fen): { minFen: Fen; maxFen: Fen } {
  const computeTaxFen = (rate: number): number => (amountFen * rate) / (1 + rate);
  const toleranceFen = amountFen * ROUNDING_TOLERANCE;

  return {
    minFen: Math.floor(computeTaxFen(MIN_TAX_RATE) - toleranceFen),
    maxFen: Math.ceil(computeTaxFen(MAX_TAX_RATE) + toleranceFen),
  };
}
