import { ORDER_FILTERS, type OrderFilter } from '@coldchain/domain';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { ChipGroup } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SignInPrompt } from '../sign-in/require-sign-in';
import { useOrderList } from './queries';
import { ShipmentCard } from './shipment-card';
import { useOrderListStrings } from './strings';

function OrderList({ filter }: { filter: OrderFilter }): ReactNode {
  const t = useOrderListStrings();
  const navigation = useAppNavigation();
  const bookAction = {
    label: t('book'),
    onPress: () => navigation.navigate('NewOrder', { step: 'service' }),
  };

  return (
    <PagedList
      query={useOrderList({ filter })}
      renderItem={(order) => <ShipmentCard order={order} />}
      emptyState={<EmptyState icon={Package} title={t('empty')} action={bookAction} />}
    />
  );
}

export function OrdersScreen(): ReactNode {
  const t = useOrderListStrings();
  const isSignedIn = useIsSignedIn();
  const [filter, setFilter] = useState<OrderFilter>('all');

  const filterChips = (
    <ChipGroup
      scrollable
      label={t('filter')}
      options={ORDER_FILTERS.map((value) => ({ value, label: t(value) }))}
      value={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen isRoot scrollable={false} title={t('title')} subheader={isSignedIn && filterChips}>
      {isSignedIn ? <OrderList key={filter} filter={filter} /> : <SignInPrompt />}
    </Screen>
  );
}
