import type { ServiceType } from '@coldchain/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useTerms } from '../../i18n/terms';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

export const SERVICE_ICONS = { dedicated: Truck, consolidated: Boxes, market: Store };

export const useServiceDescriptions = defineStrings({
  dedicated: {
    en: 'A whole truck for full loads. Anywhere in China, up to 5 stops.',
    zh: '整车直达，全国可发，一趟最多 5 个卸货地',
  },
  consolidated: {
    en: 'Scheduled shared trucks for small, frequent batches.',
    zh: '定时拼车，适合小批量、多批次发货',
  },
  market: {
    en: 'Bulk part-loads between wholesale markets and growing belts.',
    zh: '批发市场与产地之间的大宗零担',
  },
});

/** The icon, name and audience of a service, for a row. */
export function ServiceSummary({ serviceType }: { serviceType: ServiceType }): ReactNode {
  const terms = useTerms();
  const describeService = useServiceDescriptions();

  return (
    <>
      <IconTile icon={SERVICE_ICONS[serviceType]} />
      <Column fill>
        <Text bold>{terms(serviceType)}</Text>
        <Caption>{describeService(serviceType)}</Caption>
      </Column>
    </>
  );
}
