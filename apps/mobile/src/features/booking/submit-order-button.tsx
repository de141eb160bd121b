import { ApiError, type Order } from '@coldchain/contract';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import type { ReactNode } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { SubmitButton } from '../../ui/submit-button';
import { useOrderMutation } from '../orders/queries';
import { draftAtom } from './draft';
import { useDraftPrice } from './draft-price';
import { toOrderValues, useDraftValues } from './draft-validation';
import { useBookingStrings } from './strings';

export function SubmitOrderButton(): ReactNode {
  const t = useBookingStrings();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const [draft, setDraft] = useAtom(draftAtom);
  const values = toOrderValues(useDraftValues());
  const { data: price } = useDraftPrice();
  const bookOrder = useOrderMutation(useApi().bookOrder);

  function showOrder({ id: orderId }: Order): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'OrderDetail', params: { orderId } }],
    });
    setDraft(RESET);
  }

  // A refusal means that the rates, coverage or coupons on screen are out of date.
  function refreshAfterRefusal(error: Error): void {
    if (error instanceof ApiError) void refreshQueries(queryClient);
  }

  function submitOrder(): void {
    if (!isSignedIn) return navigation.navigate('SignIn', { returnTo: 'previous' });
    if (!values || !price) return;

    const requestId = draft.requestId ?? randomUUID();
    setDraft({ ...draft, requestId });

    const { window, ...fields } = values;
    const pricing = { couponId: price.coupon?.id ?? null, expectedTotalFen: price.totalFen };
    bookOrder.mutate(
      { body: { requestId, ...fields, ...window, ...pricing } },
      { onSuccess: showOrder, onError: refreshAfterRefusal },
    );
  }

  return (
    <SubmitButton
      label={t('submit')}
      mutation={bookOrder}
      disabled={!values || !price}
      onPress={submitOrder}
    />
  );
}
