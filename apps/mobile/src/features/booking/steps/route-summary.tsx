import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useDraftAddresses } from '../draft-addresses';
import { useBookingStrings } from '../strings';
import { DraftAddressLines } from './draft-address-lines';

export function RouteSummary({ onPress }: { onPress: () => void }): ReactNode {
  const t = useBookingStrings();
  const addresses = useDraftAddresses();

  return (
    <TouchableCard onPress={onPress}>
      <Row spread>
        <Text>{t('route')}</Text>
        <Icon icon={ChevronRight} color="outline" />
      </Row>
      {addresses.map(({ slot, label, address }) => (
        <DraftAddressLines key={slot} label={label} address={address} />
      ))}
    </TouchableCard>
  );
}
