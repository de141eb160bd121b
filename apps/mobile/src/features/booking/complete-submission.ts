import type { Order } from '@coldchain/contract';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { atom, useStore } from 'jotai';
import { RESET } from 'jotai/utils';
import { use } from 'react';

import { useShowToast } from '../../ui/toast';
import { useCacheOrder } from '../orders/queries';
import { useAccountConfig } from '../standing/queries';
import { isOrderAsDrafted, type BookedSubmission } from './compare-order';
import { draftAtom, isDraftEmpty } from './draft';
import { useBookingStrings } from './strings';

const DRAFT_ROUTE_NAMES = ['NewOrder', 'BookAgain'];

export interface EarlierOrder {
  order: Order;
  /** The draft differs from `order`, and is kept. */
  hasUnbookedChanges: boolean;
}

/** A booked order that the user has yet to be told about. */
export const earlierOrderAtom = atom<EarlierOrder | null>(null);

/** Returns an idempotent function that releases the draft's `requestId` and reports its order. */
export function useCompleteSubmission(): (submission: BookedSubmission) => void {
  const t = useBookingStrings();
  const rootNavigation = use(NavigationContainerRefContext);
  const store = useStore();
  const config = useAccountConfig();
  const cacheOrder = useCacheOrder();
  const showToast = useShowToast();

  function showOrder({ id: orderId, number }: Order): void {
    rootNavigation?.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'OrderDetail', params: { orderId } }],
    });
    showToast({ tone: 'success', title: t('booked', { number }) });
  }

  return (submission) => {
    const { requestId, order } = submission;
    const draft = store.get(draftAtom);
    if (draft.requestId !== requestId) return;

    const isAsDrafted = isOrderAsDrafted(submission, draft, config);
    const hasUnbookedChanges = !isAsDrafted && !isDraftEmpty(draft);
    const isDraftOpen = DRAFT_ROUTE_NAMES.includes(rootNavigation?.getCurrentRoute()?.name ?? '');

    cacheOrder(order);
    if (isAsDrafted && isDraftOpen) showOrder(order);
    else store.set(earlierOrderAtom, { order, hasUnbookedChanges });
    store.set(
      draftAtom,
      isAsDrafted ? RESET : { ...draft, requestId: null, submissionKind: undefined },
    );
  };
}
