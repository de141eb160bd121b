import { multiplyToFen, type Fen } from '../../common/money';
import { sumPriceLines, type PriceLine } from './quote';

export const OFFERED_LINE_KINDS: PriceLine['kind'][] = ['freight', 'raise'];

const SUGGESTED_PERCENTS = [5, 10, 20];

/** One raise is at most the freight line. */
export function getMaxRaiseFen(lines: readonly PriceLine[]): Fen {
  return sumPriceLines(lines.filter(({ kind }) => kind === 'freight'));
}

export function listSuggestedRaises(
  lines: readonly PriceLine[],
): { percent: number; amountFen: Fen }[] {
  return SUGGESTED_PERCENTS.map((percent) => ({
    percent,
    amountFen: multiplyToFen(getMaxRaiseFen(lines), percent, 0.01),
  }));
}

/** What carriers are offered: the freight and its raises, without extras or the coupon. */
export function computeOfferedFen(lines: readonly PriceLine[]): Fen {
  return sumPriceLines(lines.filter(({ kind }) => OFFERED_LINE_KINDS.includes(kind)));
}
