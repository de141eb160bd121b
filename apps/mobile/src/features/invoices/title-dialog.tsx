import { MAX_INVOICE_TITLE_LENGTH, type InvoiceTitle } from '@coldchain/contract';
import { hasValidTaxIdChecksum } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { TextField } from '../../ui/text-field';
import { useInvoiceStrings } from './strings';
import { parseTitleForm, TITLE_DETAIL_KEYS, toTitleForm, type TitleKey } from './title-form';
import { useSaveInvoiceTitle } from './title-queries';

const INPUT_MODES = {
  address: 'text',
  phone: 'tel',
  bankName: 'text',
  bankAccount: 'numeric',
} as const;

interface TitleDialogProps {
  /** Omitted for a new title. */
  savedTitle?: InvoiceTitle;
  onSaved: (title: InvoiceTitle) => void;
  onClose: () => void;
}

export function TitleDialog({ savedTitle, onSaved, onClose }: TitleDialogProps): ReactNode {
  const t = useInvoiceStrings();
  const common = useCommonStrings();
  const initialForm = toTitleForm(savedTitle);
  const [form, setForm] = useState(initialForm);
  const { isPerson, texts } = form;
  const [showDetails, setShowDetails] = useState(
    TITLE_DETAIL_KEYS.some((key) => texts[key] !== ''),
  );
  const [showErrors, setShowErrors] = useState(false);
  const mutation = useSaveInvoiceTitle(savedTitle?.id);

  const { values, input } = parseTitleForm(form);
  const isInvalid = (key: TitleKey): boolean => showErrors && values[key] === undefined;

  function setText(key: TitleKey, text: string): void {
    setForm((current) => ({ ...current, texts: { ...current.texts, [key]: text } }));
  }

  function saveTitle(): void {
    if (input) mutation.mutate(input, { onSuccess: onSaved });
    else setShowErrors(true);
  }

  const companyFields = (
    <>
      <TextField
        label={t('taxId')}
        hint={t('taxIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        value={texts.taxId}
        onChangeText={(text) => setText('taxId', text)}
        error={isInvalid('taxId') && t('taxIdInvalid')}
      />
      {typeof values.taxId === 'string' && !hasValidTaxIdChecksum(values.taxId) && (
        <Banner tone="warning" title={t('checksumFailed')} detail={t('checksumFailedHint')} />
      )}
      {!showDetails && (
        <Button variant="plain" label={t('addDetails')} onPress={() => setShowDetails(true)} />
      )}
      {showDetails &&
        TITLE_DETAIL_KEYS.map((key) => (
          <TextField
            key={key}
            label={t('optional', { label: t(key) })}
            inputMode={INPUT_MODES[key]}
            value={texts[key]}
            onChangeText={(text) => setText(key, text)}
            error={isInvalid(key) && t(`${key}Invalid`)}
          />
        ))}
    </>
  );

  return (
    <Dialog
      title={t(savedTitle ? 'editTitle' : 'addTitle')}
      hasChanges={!isEqual(form, initialForm)}
      onClose={onClose}
    >
      <ChipGroup
        label={t('titleType')}
        options={[
          { value: false, label: t('company') },
          { value: true, label: t('person') },
        ]}
        value={isPerson}
        onChange={(value) => setForm({ texts, isPerson: value })}
      />
      <TextField
        label={t('title')}
        hint={t(isPerson ? 'personHint' : 'titleHint')}
        maxLength={MAX_INVOICE_TITLE_LENGTH}
        value={texts.title}
        onChangeText={(text) => setText('title', text)}
        error={isInvalid('title') && t(isPerson ? 'personInvalid' : 'titleInvalid')}
      />
      {!isPerson && companyFields}
      <SubmitButton label={common('save')} mutation={mutation} onPress={saveTitle} />
    </Dialog>
  );
}
