import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { useShowToast } from '../../ui/toast';
import { canCopyOrder, copyOrderToDraft } from './copy-order';
import { useReplaceDraft } from './replace-draft';

const useStrings = defineStrings({
  updateRequired: { en: 'Update the app to book this order again.', zh: '请更新应用后再来一单。' },
});

interface BookAgain {
  bookAgain: (order: Order) => void;
  /** The caller renders this. */
  confirmDialog: ReactNode;
}

export function useBookAgain(): BookAgain {
  const navigation = useAppNavigation();
  const t = useStrings();
  const showToast = useShowToast();
  const { replaceDraft, confirmDialog } = useReplaceDraft(() => navigation.navigate('BookAgain'));

  function bookAgain(order: Order): void {
    if (canCopyOrder(order)) replaceDraft(copyOrderToDraft(order));
    else showToast({ tone: 'warning', title: t('updateRequired') });
  }

  return { bookAgain, confirmDialog };
}
