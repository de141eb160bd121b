import {
  invoiceTitleFields,
  MAX_INVOICE_TITLE_LENGTH,
  parseValue,
  type InvoiceTitle,
} from '@coldchain/contract';
import { hasValidTaxIdChecksum } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { Banner } from '../../ui/banner';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { TextField } from '../../ui/text-field';
import { useInvoiceStrings } from './strings';
import { useSaveInvoiceTitle } from './title-queries';

interface TitleDialogProps {
  /** Omitted for a new title. */
  savedTitle?: InvoiceTitle;
  onSaved: (title: InvoiceTitle) => void;
  onClose: () => void;
}

export function TitleDialog({ savedTitle, onSaved, onClose }: TitleDialogProps): ReactNode {
  const t = useInvoiceStrings();
  const common = useCommonStrings();
  const { title: initialTitle = '', taxId: initialTaxId = '' } = savedTitle ?? {};
  const [titleInput, setTitleInput] = useState(initialTitle);
  const [taxIdInput, setTaxIdInput] = useState(initialTaxId);
  const [showErrors, setShowErrors] = useState(false);
  const mutation = useSaveInvoiceTitle(savedTitle?.id);

  const title = parseValue(invoiceTitleFields.title, titleInput);
  const taxId = parseValue(invoiceTitleFields.taxId, taxIdInput);
  const hasChanges = titleInput !== initialTitle || taxIdInput !== initialTaxId;

  function saveTitle(): void {
    if (title && taxId) mutation.mutate({ title, taxId }, { onSuccess: onSaved });
    else setShowErrors(true);
  }

  return (
    <Dialog
      title={t(savedTitle ? 'editTitle' : 'addTitle')}
      hasChanges={hasChanges}
      onClose={onClose}
    >
      <TextField
        label={t('title')}
        hint={t('titleHint')}
        maxLength={MAX_INVOICE_TITLE_LENGTH}
        value={titleInput}
        onChangeText={setTitleInput}
        error={showErrors && !title && t('titleInvalid')}
      />
      <TextField
        label={t('taxId')}
        hint={t('taxIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        value={taxIdInput}
        onChangeText={setTaxIdInput}
        error={showErrors && !taxId && t('taxIdInvalid')}
      />
      {taxId !== undefined && !hasValidTaxIdChecksum(taxId) && (
        <Banner tone="warning" title={t('checksumFailed')} detail={t('checksumFailedHint')} />
      )}
      <SubmitButton label={common('save')} mutation={mutation} onPress={saveTitle} />
    </Dialog>
  );
}
