import type { FrequentRoute } from '@coldchain/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, type ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Divider, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useBookAgain } from '../booking/book-again';
import { useBookingStrings } from '../booking/strings';
import { listCityCodes } from '../orders/order-text';
import { RouteTitle } from '../orders/route-title';
import { useFrequentRoutes } from './queries';
import { useHomeStrings } from './strings';

function RouteRow({ route, onPress }: { route: FrequentRoute; onPress: () => void }): ReactNode {
  const t = useHomeStrings();
  const bookingStrings = useBookingStrings();
  const terms = useTerms();
  const { latestOrder, orderCount } = route;

  return (
    <Touchable onPress={onPress}>
      <RouteTitle cityCodes={listCityCodes(latestOrder)} />
      <Caption numberOfLines={1}>
        {[terms(latestOrder.serviceType), latestOrder.stops.at(-1)?.address.text].join(' · ')}
      </Caption>
      <Row spread>
        <Caption>{t('orderCount', { count: orderCount })}</Caption>
        <Badge tone="primary" icon={Repeat} label={bookingStrings('bookAgain')} />
      </Row>
    </Touchable>
  );
}

/** Renders nothing until the shipper has an order. */
export function FrequentRoutes(): ReactNode {
  const t = useHomeStrings();
  const { data: routes = [] } = useFrequentRoutes();
  const { bookAgain, confirmDialog } = useBookAgain();
  if (routes.length === 0) return null;

  return (
    <Card title={t('frequentRoutes')}>
      {routes.map((route) => (
        <Fragment key={route.latestOrder.id}>
          <Divider />
          <RouteRow route={route} onPress={() => bookAgain(route.latestOrder)} />
        </Fragment>
      ))}
      {confirmDialog}
    </Card>
  );
}
