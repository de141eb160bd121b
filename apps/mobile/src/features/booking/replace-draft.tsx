import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useIsWithinDoubleTap } from '../../ui/double-tap';
import { Text } from '../../ui/text';
import { draftAtom, hasUserInput, replaceDraftAtom, type Draft } from './draft';
import { useDraftSubject } from './draft-subject';
import { useResumeDraft } from './resume-draft';
import { useBookingStrings } from './strings';
import { useIsSubmissionUnconfirmed } from './submission';

const useStrings = defineStrings({
  title: { en: 'Replace your draft?', zh: '替换当前草稿？' },
  message: {
    en: 'You have an unfinished draft. Replacing it discards what you entered there.',
    zh: '您有一份未完成的草稿，替换后将清除其中已填写的内容。',
  },
  replace: { en: 'Replace draft', zh: '替换草稿' },
  open: { en: 'Open draft', zh: '查看草稿' },
  unconfirmedLoss: {
    en: 'Continuing discards what you entered for it. If it was not booked, you will have to enter it again.',
    zh: '继续下单将清除上一单已填写的内容；如上一单未提交成功，需重新填写。',
  },
  continue: { en: 'Continue', zh: '继续下单' },
});

interface ReplaceDraftDialogProps {
  onReplace: () => void;
  onClose: () => void;
}

function ReplaceDraftDialog({ onReplace, onClose }: ReplaceDraftDialogProps): ReactNode {
  const t = useStrings();
  const bookingStrings = useBookingStrings();
  const resumeDraft = useResumeDraft();
  const isUnconfirmed = useIsSubmissionUnconfirmed();
  const isInert = useIsWithinDoubleTap();
  const draft = useAtomValue(draftAtom);
  const subject = useDraftSubject(draft);
  const hasDraft = hasUserInput(draft);

  // The draft is cleared if its submission turns out to have created an order.
  useEffect(() => {
    if (!hasDraft) onClose();
  }, [hasDraft, onClose]);

  function openDraft(): void {
    onClose();
    resumeDraft();
  }

  if (isUnconfirmed) {
    return (
      <Dialog title={bookingStrings('unconfirmed')} onClose={onClose}>
        <Text color="neutral">{bookingStrings('unconfirmedDetail')}</Text>
        <Text color="neutral">{t('unconfirmedLoss')}</Text>
        <Button tone="danger" label={t('continue')} isInert={isInert} onPress={onReplace} />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('title')} onClose={onClose}>
      <Text bold>{subject}</Text>
      <Text color="neutral">{t('message')}</Text>
      <Button tone="danger" label={t('replace')} isInert={isInert} onPress={onReplace} />
      <Button variant="plain" label={t('open')} isInert={isInert} onPress={openDraft} />
    </Dialog>
  );
}

interface DraftReplacer {
  replaceDraft: (draft: Draft) => void;
  /** The caller renders this. It asks before a draft with user input is replaced. */
  confirmDialog: ReactNode;
}

export function useReplaceDraft(onReplaced: () => void): DraftReplacer {
  const store = useStore();
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<Draft | null>(null);
  const closeDialog = (): void => setUnconfirmedDraft(null);

  function storeDraft(draft: Draft): void {
    closeDialog();
    store.set(replaceDraftAtom, draft);
    onReplaced();
  }

  function replaceDraft(draft: Draft): void {
    if (hasUserInput(store.get(draftAtom))) setUnconfirmedDraft(draft);
    else storeDraft(draft);
  }

  const confirmDialog = unconfirmedDraft && (
    <ReplaceDraftDialog onReplace={() => storeDraft(unconfirmedDraft)} onClose={closeDialog} />
  );
  return { replaceDraft, confirmDialog };
}
