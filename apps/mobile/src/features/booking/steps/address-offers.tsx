import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useIsWithinDoubleTap } from '../../../ui/double-tap';
import { findAddressReplacement } from '../../addresses/compare-address';
import { useSavedAddresses } from '../../addresses/queries';
import { SavedAddressLines } from '../../addresses/saved-address-lines';
import { useDraft, useUpdateDraft } from '../draft';
import { assignAddress, useDraftAddresses } from '../draft-addresses';

const useStrings = defineStrings({
  corrected: {
    en: '{{label}}: corrected in your address book',
    zh: '{{label}}：地址簿中已更正为',
  },
  similar: {
    en: '{{label}}: your address book has a similar address',
    zh: '{{label}}：地址簿中有相近的地址',
  },
  correctedAction: { en: 'Use the corrected address', zh: '使用更正后的地址' },
  similarAction: { en: 'Use the saved address', zh: '使用地址簿中的地址' },
});

/** Offers the address book's version of each address that differs from it. */
export function AddressOffers(): ReactNode {
  const t = useStrings();
  const draft = useDraft();
  const updateDraft = useUpdateDraft();
  // No live event reports an edit that was made on another device.
  const { data: addressBook = [] } = useSavedAddresses({ refetchOnMount: 'always' });
  const offers = useDraftAddresses().flatMap(({ slot, label, address }) => {
    const replacement = findAddressReplacement(address, addressBook);
    return replacement ? [{ slot, label, ...replacement }] : [];
  });
  const isInert = useIsWithinDoubleTap(offers.length);

  return offers.map(({ slot, label, kind, entry }) => (
    <Banner
      key={slot}
      tone={kind === 'corrected' ? 'warning' : 'primary'}
      title={t(kind, { label })}
    >
      <Card>
        <SavedAddressLines address={entry} />
        <Button
          variant="tinted"
          label={t(`${kind}Action`)}
          isInert={isInert}
          onPress={() => updateDraft(assignAddress(draft, slot, entry))}
        />
      </Card>
    </Banner>
  ));
}
