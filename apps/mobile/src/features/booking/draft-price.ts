import type { Coupon, Quote, QuoteRequest } from '@coldchain/contract';
import {
  applyCoupon,
  findBestCoupon,
  findCouponProblem,
  MINUTE,
  sumPriceLines,
  type Fen,
} from '@coldchain/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/services';
import { useCoupons } from '../coupons/queries';
import { useDraft, type Draft } from './draft';
import { toQuoteRequest, useDraftValues } from './draft-validation';

/** A quote whose `priceLines` include the coupon. */
export interface DraftPrice extends Quote {
  coupon: Coupon | null;
  subtotalFen: Fen;
  totalFen: Fen;
}

/** A chosen coupon that no longer applies is replaced by the best one that does. */
function selectCoupon(
  choice: Draft['couponChoice'],
  coupons: Coupon[],
  subtotalFen: Fen,
): Coupon | null {
  if (choice?.couponId === null) return null;

  const chosen = coupons.find(({ id }) => id === choice?.couponId);
  return chosen && !findCouponProblem(chosen, subtotalFen)
    ? chosen
    : findBestCoupon(coupons, subtotalFen);
}

function usePrice(request: QuoteRequest | undefined): UseQueryResult<DraftPrice> {
  const api = useApi();
  const { couponChoice } = useDraft();
  const { data: coupons = [] } = useCoupons();

  return useQuery({
    queryKey: ['quote', request],
    queryFn: request ? () => api.createQuote({ body: request }) : skipToken,
    gcTime: MINUTE,
    meta: { isTransient: true },
    select(quote) {
      const subtotalFen = sumPriceLines(quote.priceLines);
      const coupon = selectCoupon(couponChoice, coupons, subtotalFen);
      const priceLines = applyCoupon(quote.priceLines, coupon);
      return { ...quote, priceLines, coupon, subtotalFen, totalFen: sumPriceLines(priceLines) };
    },
  });
}

export function useDraftPrice(): UseQueryResult<DraftPrice> {
  return usePrice(toQuoteRequest(useDraftValues()));
}
