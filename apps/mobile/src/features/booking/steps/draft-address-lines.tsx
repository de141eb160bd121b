import { findMarket, type Address } from '@coldchain/domain';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { useNameField } from '../../addresses/place-text';
import { AddressLines } from '../../orders/address-lines';

interface DraftAddressLinesProps {
  label: string;
  address: Address;
}

/** An address with the name of its market, on which the price depends. */
export function DraftAddressLines({ label, address }: DraftAddressLinesProps): ReactNode {
  const nameField = useNameField();
  const market = findMarket(address, useConfig().markets);

  return (
    <AddressLines label={compact([label, market?.[nameField]]).join(' · ')} address={address} />
  );
}
