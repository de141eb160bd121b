import type { Coupon, GiftCoupon } from '@coldchain/contract';
import { getCouponState, type Instant } from '@coldchain/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { resolveOutcome } from '../../api/outcome';
import { getResourceKey, refreshQueries } from '../../api/query-cache';
import { useServerTime } from '../../api/server-clock';
import { useApi } from '../../api/services';
import { useIsSignedIn } from '../../api/session';

const GIFT_KEY = getResourceKey('coupons', 'gift');
const COUPONS_KEY = getResourceKey('coupons', 'list');

export function isWelcomeCoupon({ source }: Coupon): boolean {
  return source === 'welcome';
}

/** A coupon can expire after it was fetched. */
function applyExpiry(coupon: Coupon, now: Instant): Coupon {
  if (coupon.state !== 'available') return coupon;
  return { ...coupon, state: getCouponState({ ...coupon, orderId: null }, now) };
}

export function useCoupons(): UseQueryResult<Coupon[]> {
  const api = useApi();
  const now = useServerTime();

  return useQuery({
    queryKey: COUPONS_KEY,
    queryFn: () => api.listCoupons(),
    select: (coupons) => coupons.map((coupon) => applyExpiry(coupon, now)),
    enabled: useIsSignedIn(),
  });
}

export function useGift(): UseQueryResult<GiftCoupon[]> {
  const api = useApi();
  return useQuery({ queryKey: GIFT_KEY, queryFn: () => api.getGift(), enabled: useIsSignedIn() });
}

export function useClaimGift(): UseMutationResult<Coupon[], Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      resolveOutcome(api.claimGift(), async () => {
        const coupons = await api.listCoupons();
        return coupons.some(isWelcomeCoupon) ? coupons : undefined;
      }),
    // Another device may have claimed the gift.
    onError: () => void refreshQueries(queryClient, COUPONS_KEY),
    onSuccess: (coupons) => queryClient.setQueryData(COUPONS_KEY, coupons),
    onSettled: () => void refreshQueries(queryClient, GIFT_KEY),
  });
}
