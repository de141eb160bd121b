import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/layout';
import { AddressLines } from '../../orders/address-lines';
import { usePaperReceiptStrings } from '../../paper-receipt/strings';
import { useDraft, useUpdateDraft } from '../draft';

export function MailingAddressChoice(): ReactNode {
  const t = usePaperReceiptStrings();
  const navigation = useAppNavigation();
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
        onPress={() => navigation.navigate('DraftMailingAddress')}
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
