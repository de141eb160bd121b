import type { OrderListQuery } from '@coldchain/contract';
import { useAtom } from 'jotai';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Package from 'lucide-react-native/icons/package';
import Rows3 from 'lucide-react-native/icons/rows-3';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useHasPermission } from '../../api/memberships';
import { defineStrings } from '../../i18n/define-strings';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { SwitchRow } from '../../ui/rows';
import { useStartBooking } from '../booking/start-booking';
import { useOrderList } from './queries';
import { ShipmentCard } from './shipment-card';
import { ShipmentRow } from './shipment-row';
import { useOrderListStrings } from './strings';

/** A shorter list does not offer the compact form. */
const MIN_ORDERS_FOR_COMPACT_FORM = 10;

const isCompactAtom = createStoredAtom(deviceStorage, 'compact-order-list-v1', false);

const useEmptyStrings = defineStrings({
  all: { en: 'No shipments yet', zh: '暂无运单' },
  active: { en: 'No active shipments', zh: '暂无进行中的运单' },
  completed: { en: 'No completed shipments', zh: '暂无已完成的运单' },
  cancelled: { en: 'No cancelled shipments', zh: '暂无已取消的运单' },
  alerts: { en: 'No alerts to acknowledge', zh: '没有待处理的温度告警' },
  noShow: { en: 'No missed pickups', zh: '没有超时未提货的运单' },
  weightChanges: { en: 'No weights to confirm', zh: '没有待确认重量的运单' },
  unmatched: { en: 'No unmatched shipments', zh: '没有无人接单的运单' },
  deliveryExceptions: {
    en: 'No unpaid order has a delivery exception',
    zh: '待支付的运单均无签收异常',
  },
  claims: { en: 'No claims in progress', zh: '没有理赔中的运单' },
  unpaid: { en: 'Nothing to pay', zh: '没有待支付的运单' },
  search: { en: 'No results for “{{search}}”', zh: '未找到“{{search}}”' },
  searchHint: {
    en: 'Try an order number, your reference, a place or route, a contact, a driver or a plate.',
    zh: '可搜索运单号、自定义单号、地点或线路、联系人、司机、车牌号。',
  },
  filteredHint: {
    en: 'Only the selected status and dates were searched.',
    zh: '仅在所选状态和日期内查找。',
  },
  dates: { en: 'No pickups on these dates', zh: '所选日期内没有运单' },
  offline: { en: 'No match among the orders on this device', zh: '本机没有符合的运单' },
  offlineHint: {
    en: 'There is no connection. All your orders are searched when it returns.',
    zh: '当前无法连接，恢复后将自动查找全部运单。',
  },
  book: { en: 'Book', zh: '去下单' },
});

interface OrderListProps {
  query: OrderListQuery;
  /** Clears every filter of `query`. */
  onShowAll: () => void;
}

function EmptyOrderList({ query, onShowAll }: OrderListProps): ReactNode {
  const t = useEmptyStrings();
  const listStrings = useOrderListStrings();
  const startBooking = useStartBooking();
  const canBook = useHasPermission('dispatch');
  const isOnline = useIsOnline();
  const { filter = 'all', search, fromDate } = query;
  const showAllAction = { label: listStrings('showAll'), onPress: onShowAll };

  if (!isOnline)
    return <EmptyState icon={WifiOff} title={t('offline')} detail={t('offlineHint')} />;
  if (search) {
    const detail = t(filter === 'all' && !fromDate ? 'searchHint' : 'filteredHint');
    return (
      <EmptyState
        icon={SearchX}
        title={t('search', { search })}
        detail={detail}
        action={showAllAction}
      />
    );
  }
  if (fromDate) {
    const detail = filter === 'all' ? undefined : t('filteredHint');
    return (
      <EmptyState icon={CalendarSearch} title={t('dates')} detail={detail} action={showAllAction} />
    );
  }

  const bookAction = canBook ? { label: t('book'), onPress: () => startBooking() } : undefined;
  const action = filter === 'all' || filter === 'active' ? bookAction : showAllAction;
  return <EmptyState icon={Package} title={t(filter)} action={action} />;
}

export function OrderList(props: OrderListProps): ReactNode {
  const t = useOrderListStrings();
  const query = useOrderList(props.query);
  const [isCompact, setIsCompact] = useAtom(isCompactAtom);
  const orderCount = query.data?.length ?? 0;
  const hasSwitch = orderCount >= (isCompact ? 1 : MIN_ORDERS_FOR_COMPACT_FORM);
  const Shipment = isCompact ? ShipmentRow : ShipmentCard;

  return (
    <PagedList
      query={query}
      renderItem={(order) => <Shipment order={order} />}
      gap={isCompact ? 'xs' : 'md'}
      header={
        hasSwitch && (
          <SwitchRow icon={Rows3} label={t('compact')} value={isCompact} onChange={setIsCompact} />
        )
      }
      offlineNote={t('partial')}
      emptyState={<EmptyOrderList {...props} />}
    />
  );
}
