import { pricingFields, type Coupon, type Quote, type QuoteRequest } from '@coldchain/contract';
import {
  applyCoupon,
  findBestCoupon,
  findCouponProblem,
  sumPriceLines,
  type Fen,
} from '@coldchain/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import pick from 'lodash/pick';

import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { useServerTime } from '../../api/server-clock';
import { useApi } from '../../api/services';
import { useCoupons } from '../coupons/queries';
import { useAccountConfig } from '../standing/queries';
import { useDraft, type Draft } from './draft';
import { parseDraft, requireAllFields } from './draft-validation';

const PRICING_KEYS = Object.keys(pricingFields) as (keyof typeof pricingFields)[];

/** The fee is the same for every warehouse, so a quote does not wait for these fields. */
const UNSPECIFIED_WAREHOUSE = { name: 'unspecified', appointmentNo: 'unspecified' };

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

/** Undefined while a field that the price depends on is missing or invalid. */
export function useQuoteRequest(overrides?: Partial<Draft>): QuoteRequest | undefined {
  const draft = { ...useDraft(), ...overrides };
  const values = parseDraft(draft, useAccountConfig(), useServerTime());

  return requireAllFields<QuoteRequest>({
    ...pick(values, 'pickup', 'stops', ...PRICING_KEYS),
    warehouseDelivery: draft.hasWarehouseDelivery ? UNSPECIFIED_WAREHOUSE : null,
  });
}

/** The server's quote for `request`, less the draft's coupon. */
export function usePrice(
  request: QuoteRequest | undefined,
  { enabled = true } = {},
): UseQueryResult<DraftPrice> {
  const api = useApi();
  const { couponChoice } = useDraft();
  const { data: coupons = [] } = useCoupons();

  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['quote', request],
    queryFn: request ? () => api.createQuote({ body: request }) : skipToken,
    enabled,
    select(quote) {
      const subtotalFen = sumPriceLines(quote.priceLines);
      const coupon = selectCoupon(couponChoice, coupons, subtotalFen);
      const priceLines = applyCoupon(quote.priceLines, coupon);
      return { ...quote, priceLines, coupon, subtotalFen, totalFen: sumPriceLines(priceLines) };
    },
  });
}

/** With `overrides`, the price that the draft would have after those changes. */
export function useDraftPrice(overrides?: Partial<Draft>): UseQueryResult<DraftPrice> {
  return usePrice(useQuoteRequest(overrides));
}
