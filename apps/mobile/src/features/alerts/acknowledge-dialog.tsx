import {
  acknowledgementRequestSchema,
  MAX_ACKNOWLEDGEMENT_NOTE_LENGTH,
  parseValue,
} from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useAcknowledgeAlerts } from './queries';
import { useAlertStrings } from './strings';

interface AcknowledgeDialogProps {
  orderId: string;
  alertIds: string[];
  initialNote: string;
  /** `unsavedNote` is empty if the acknowledgement succeeded. */
  onClose: (unsavedNote: string) => void;
}

export function AcknowledgeDialog({
  orderId,
  alertIds,
  initialNote,
  onClose,
}: AcknowledgeDialogProps): ReactNode {
  const t = useAlertStrings();
  const acknowledgeAlerts = useAcknowledgeAlerts(orderId);
  const [note, setNote] = useState(initialNote);
  const request = parseValue(acknowledgementRequestSchema, { alertIds, note });

  function handleSubmit(): void {
    if (request) acknowledgeAlerts.mutate(request, { onSuccess: () => onClose('') });
  }

  return (
    <Dialog title={t('acknowledgeTitle', { count: alertIds.length })} onClose={() => onClose(note)}>
      <Text color="neutral">{t('acknowledgeDetail')}</Text>
      <TextField
        multiline
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        onChangeText={setNote}
        error={!request && t('noteInvalid', { max: MAX_ACKNOWLEDGEMENT_NOTE_LENGTH })}
      />
      <SubmitButton
        label={t('acknowledge')}
        mutation={acknowledgeAlerts}
        disabled={!request}
        onPress={handleSubmit}
      />
    </Dialog>
  );
}
