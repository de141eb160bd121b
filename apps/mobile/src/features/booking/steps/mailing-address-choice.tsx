import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/layout';
import { AddressLines } from '../../orders/address-lines';
import { usePaperReceiptStrings } from '../../paper-receipt/strings';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftNavigation } from '../draft-navigation';

export function MailingAddressChoice(): ReactNode {
  const t = usePaperReceiptStrings();
  const { openAddressForm } = useDraftNavigation();
  const { mailingAddress, pickup } = useDraft();
  const updateDraft = useUpdateDraft();
  const address = mailingAddress ?? pickup;

  return (
    <>
      <Divider />
      {address && (
        <AddressLines label={t(mailingAddress ? 'address' : 'pickupAddress')} address={address} />
      )}
      <Button
        variant="tinted"
        label={t('changeAddress')}
        onPress={() => openAddressForm('mailing')}
      />
      {mailingAddress && (
        <Button
          variant="plain"
          label={t('resetAddress')}
          onPress={() => updateDraft({ mailingAddress: undefined })}
        />
      )}
    </>
  );
}
