import { SERVICE_TYPES } from '@coldchain/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { defineStrings } from '../../i18n/define-strings';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useStartBooking } from '../booking/start-booking';
import { GiftLink } from '../coupons/gift-link';
import { useOrderList } from '../order-list/queries';
import { ShipmentCard } from '../order-list/shipment-card';
import { ServiceSummary } from '../orders/service-summary';

const MAX_ACTIVE_SHIPMENTS = 3;

const useStrings = defineStrings({ active: { en: 'Active shipments', zh: '进行中的运单' } });

function ActiveShipments(): ReactNode {
  const t = useStrings();

  return (
    <QueryView query={useOrderList({ filter: 'active', limit: MAX_ACTIVE_SHIPMENTS })}>
      {(orders) => (
        <>
          {orders.length > 0 && <Heading>{t('active')}</Heading>}
          {orders.map((order) => (
            <ShipmentCard key={order.id} order={order} />
          ))}
        </>
      )}
    </QueryView>
  );
}

export function HomeScreen(): ReactNode {
  const common = useCommonStrings();
  const isSignedIn = useIsSignedIn();
  const startBooking = useStartBooking();

  return (
    <Screen isRoot title={common('appName')}>
      {SERVICE_TYPES.map((serviceType) => (
        <TouchableCard key={serviceType} onPress={() => startBooking(serviceType)}>
          <Row gap="md">
            <ServiceSummary serviceType={serviceType} />
            <Icon icon={ChevronRight} color="outline" />
          </Row>
        </TouchableCard>
      ))}
      <GiftLink />
      {isSignedIn && <ActiveShipments />}
    </Screen>
  );
}
