import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { AddressForm } from '../addresses/address-form';
import { usePaperReceiptStrings } from '../paper-receipt/strings';
import { useDraft, useUpdateDraft } from './draft';
import { toAddress } from './draft-addresses';

export function DraftMailingAddressScreen({
  navigation,
}: ScreenProps<'DraftMailingAddress'>): ReactNode {
  const t = usePaperReceiptStrings();
  const { mailingAddress = null } = useDraft();
  const updateDraft = useUpdateDraft();

  function saveAddress(address: Address): void {
    updateDraft({ mailingAddress: toAddress(address) });
    navigation.popTo('NewOrder', { step: 'extras' }, { merge: true });
  }

  return (
    <AddressForm
      title={t('address')}
      usage="mailing"
      initialAddress={mailingAddress}
      onSave={saveAddress}
    />
  );
}
