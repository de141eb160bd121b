import type { SavedAddress } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { ContactLines } from './contact';

export function SavedAddressLines({ address }: { address: SavedAddress }): ReactNode {
  const { formatRegion } = useFormat();

  return (
    <Column gap="xs">
      <Row wrap>
        {address.label !== '' && <Badge tone="primary" label={address.label} />}
        <Text bold>{formatRegion(address)}</Text>
      </Row>
      <Caption color="text">{address.text}</Caption>
      <ContactLines contact={address} />
    </Column>
  );
}
