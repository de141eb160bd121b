import { useSetAtom } from 'jotai';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { clearDraftAtom, hasUserInput, useDraft } from './draft';
import { useDraftSubject } from './draft-subject';
import { findResumeStep, useDraftValues } from './draft-validation';
import { useResumeDraft } from './resume-draft';
import { useBookingStrings } from './strings';
import { useIsSubmissionUnconfirmed } from './submission';

const useStrings = defineStrings({
  resume: { en: 'Continue your draft', zh: '继续填写草稿' },
  step: { en: 'Left at: {{step}}', zh: '已填到：{{step}}' },
  clear: { en: 'Clear draft', zh: '清除草稿' },
  clearTitle: { en: 'Clear this draft?', zh: '清除这份草稿？' },
  keep: { en: 'Keep draft', zh: '保留草稿' },
});

/** Renders nothing unless the user has an unfinished draft or an unconfirmed submission. */
export function DraftCard(): ReactNode {
  const t = useStrings();
  const bookingStrings = useBookingStrings();
  const draft = useDraft();
  const subject = useDraftSubject(draft);
  const step = findResumeStep(useDraftValues(), draft.furthestStep);
  const isUnconfirmed = useIsSubmissionUnconfirmed();
  const resumeDraft = useResumeDraft();
  const clearDraft = useSetAtom(clearDraftAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function confirmClear(): void {
    closeDialog();
    clearDraft();
  }

  if (isUnconfirmed) {
    return (
      <Banner
        tone="warning"
        title={bookingStrings('unconfirmed')}
        detail={bookingStrings('unconfirmedDetail')}
      />
    );
  }
  if (!hasUserInput(draft)) return null;

  return (
    <Card>
      <Row>
        <Column fill>
          <LinkRow
            icon={FilePen}
            label={t('resume')}
            detail={`${subject}\n${t('step', { step: bookingStrings(step) })}`}
            onPress={resumeDraft}
          />
        </Column>
        <IconButton
          label={t('clear')}
          icon={Trash}
          color="neutral"
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <Dialog title={t('clearTitle')} onClose={closeDialog}>
          <Text color="neutral">{subject}</Text>
          <Button tone="danger" label={t('clear')} onPress={confirmClear} />
          <Button variant="plain" label={t('keep')} onPress={closeDialog} />
        </Dialog>
      )}
    </Card>
  );
}
