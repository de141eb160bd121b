import type { Order } from '@coldchain/contract';
import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { copyOrderToDraft } from './copy-order';
import { draftAtom, hasUserInput } from './draft';

const useStrings = defineStrings({
  title: { en: 'Replace your draft?', zh: '替换当前草稿？' },
  message: {
    en: 'You have an unfinished draft. Booking again discards what you entered there.',
    zh: '您有一份未完成的草稿，再来一单将清除其中已填写的内容。',
  },
  replace: { en: 'Replace draft', zh: '替换草稿' },
  open: { en: 'Open draft', zh: '查看草稿' },
});

interface BookAgain {
  bookAgain: (order: Order) => void;
  /** The caller renders this. It asks before a draft with user input is replaced. */
  confirmDialog: ReactNode;
}

export function useBookAgain(): BookAgain {
  const t = useStrings();
  const navigation = useAppNavigation();
  const store = useStore();
  const [unconfirmedOrder, setUnconfirmedOrder] = useState<Order | null>(null);
  const closeDialog = (): void => setUnconfirmedOrder(null);

  function replaceDraft(order: Order): void {
    closeDialog();
    store.set(draftAtom, copyOrderToDraft(order));
    navigation.navigate('BookAgain');
  }

  function openDraft(): void {
    closeDialog();
    navigation.navigate('NewOrder', { step: 'summary' });
  }

  function bookAgain(order: Order): void {
    if (hasUserInput(store.get(draftAtom))) setUnconfirmedOrder(order);
    else replaceDraft(order);
  }

  const confirmDialog = unconfirmedOrder && (
    <Dialog title={t('title')} onClose={closeDialog}>
      <Text color="neutral">{t('message')}</Text>
      <Button tone="danger" label={t('replace')} onPress={() => replaceDraft(unconfirmedOrder)} />
      <Button variant="plain" label={t('open')} onPress={openDraft} />
    </Dialog>
  );
  return { bookAgain, confirmDialog };
}
