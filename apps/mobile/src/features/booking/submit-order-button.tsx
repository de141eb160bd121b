import { ApiError, type Order, type OrderRequest } from '@coldchain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useSetAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { SubmitButton } from '../../ui/submit-button';
import { useCoupons } from '../coupons/queries';
import { useCacheOrder } from '../orders/queries';
import { isOrderAsRequested } from './compare-order';
import { draftAtom, useDraft, useUpdateDraft, type Draft } from './draft';
import { useDraftPrice } from './draft-price';
import { toOrderValues, useDraftValues } from './draft-validation';
import { EarlierOrderDialog } from './earlier-order-dialog';
import { useBookingStrings } from './strings';

export function SubmitOrderButton(): ReactNode {
  const t = useBookingStrings();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const draft = useDraft();
  const setDraft = useSetAtom(draftAtom);
  const updateDraft = useUpdateDraft();
  const values = toOrderValues(useDraftValues());
  const { data: price } = useDraftPrice();
  const { isLoading: areCouponsLoading } = useCoupons();
  const bookOrder = useMutation({ mutationFn: useApi().bookOrder, onSuccess: useCacheOrder() });
  const [earlierOrder, setEarlierOrder] = useState<Order | null>(null);
  const [submittedDraft, setSubmittedDraft] = useState<Draft | null>(null);
  // An error can name a price or a coupon, which no longer applies after an edit.
  const currentError = isEqual(draft, submittedDraft) ? bookOrder.error : null;

  function showOrder({ id: orderId }: Order): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'OrderDetail', params: { orderId } }],
    });
  }

  function handleBooked(order: Order, { body }: { body: OrderRequest }): void {
    if (isOrderAsRequested(order, body, draft.couponChoice)) {
      showOrder(order);
      setDraft(RESET);
    } else {
      updateDraft({ requestId: null });
      setEarlierOrder(order);
    }
  }

  // A refusal means that the rates, coverage or coupons on screen are out of date.
  function refreshAfterRefusal(error: Error): void {
    if (error instanceof ApiError) void refreshQueries(queryClient);
  }

  function submitOrder(): void {
    if (!isSignedIn) return navigation.navigate('SignIn', { returnTo: 'previous' });
    if (!values || !price) return;

    const requestId = draft.requestId ?? randomUUID();
    const draftWithRequestId = { ...draft, requestId };
    setDraft(draftWithRequestId);
    setSubmittedDraft(draftWithRequestId);

    const { window, ...fields } = values;
    const pricing = { couponId: price.coupon?.id ?? null, expectedTotalFen: price.totalFen };
    bookOrder.mutate(
      { body: { requestId, ...fields, ...window, ...pricing } },
      { onSuccess: handleBooked, onError: refreshAfterRefusal },
    );
  }

  return (
    <>
      <SubmitButton
        label={t('submit')}
        mutation={{ isPending: bookOrder.isPending, error: currentError }}
        disabled={!values || !price || areCouponsLoading}
        onPress={submitOrder}
      />
      {earlierOrder && (
        <EarlierOrderDialog
          order={earlierOrder}
          onView={() => showOrder(earlierOrder)}
          onClose={() => setEarlierOrder(null)}
        />
      )}
    </>
  );
}
