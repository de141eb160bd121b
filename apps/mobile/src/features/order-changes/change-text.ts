import type { ChangeQuote, Order, OrderChange } from '@coldchain/contract';
import { formatYuan, sumPriceLines } from '@coldchain/domain';

import { useFormat } from '../../i18n/format';
import { useOrderStrings } from '../orders/strings';
import { useChangeStrings } from './strings';

interface ChangeText {
  /** `Pickup` for a null `stopSeq`, or else `Delivery` or `Stop 2`. */
  formatTarget: (order: Order, stopSeq: number | null) => string;
  formatSubject: (order: Order, change: OrderChange) => string;
  formatDifference: (quote: ChangeQuote) => string;
}

/** `1 t → 1.2 t`, or one value if the two are equal. */
export function formatTransition(previous: string, proposed: string): string {
  return previous === proposed ? proposed : `${previous} →\u00a0${proposed}`;
}

export function useChangeText(): ChangeText {
  const t = useChangeStrings();
  const orderStrings = useOrderStrings();
  const { formatStop } = useFormat();

  const formatTarget: ChangeText['formatTarget'] = ({ stops }, stopSeq) =>
    stopSeq === null ? orderStrings('pickup') : formatStop(stopSeq, stops.length);

  return {
    formatTarget,
    formatSubject: (order, { kind, stopSeq }) =>
      kind === 'address' ? t('addressSubject', { target: formatTarget(order, stopSeq) }) : t(kind),
    formatDifference({ previous, proposed }) {
      const differenceFen = sumPriceLines(proposed.priceLines) - sumPriceLines(previous.priceLines);
      if (differenceFen === 0) return t('samePrice');
      return t(differenceFen > 0 ? 'more' : 'less', {
        amount: formatYuan(Math.abs(differenceFen)),
      });
    },
  };
}
