import type { Coupon, GiftCoupon } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getOrdersKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useIsSignedIn } from '../../api/session';

const GIFT_KEY = ['gift'];
const COUPONS_KEY = getOrdersKey('coupons');

export function useCoupons(): UseQueryResult<Coupon[]> {
  const api = useApi();
  return useQuery({
    queryKey: COUPONS_KEY,
    queryFn: () => api.listCoupons(),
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
    mutationFn: () => api.claimGift(),
    onSuccess: (coupons) => queryClient.setQueryData(COUPONS_KEY, coupons),
    onSettled: () => void refreshQueries(queryClient, GIFT_KEY),
  });
}
