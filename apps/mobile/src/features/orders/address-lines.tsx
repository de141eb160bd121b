import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { ContactLines } from '../addresses/contact';

export function AddressLines({ label, address }: { label: string; address: Address }): ReactNode {
  const { formatRegion } = useFormat();

  return (
    <Column>
      <Caption bold color="primary">
        {label}
      </Caption>
      <Text bold>{formatRegion(address)}</Text>
      <Caption>{address.text}</Caption>
      <ContactLines contact={address} />
    </Column>
  );
}
