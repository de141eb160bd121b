import { getNotificationId } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'jotai';
import difference from 'lodash/difference';

import { getOrdersKey } from '../../api/query-cache';
import { useServices } from '../../api/services';
import { notifications } from '../../platform/notifications/notifications';
import { getLastMessageSeqAtom } from './message-cursor';

function getAlertNotificationId(orderId: string): string {
  return getNotificationId({ type: 'temperature_alert', orderId });
}

async function listAlertNotificationIds(namespace: string): Promise<string[]> {
  return (await notifications.listAccountNotifications(namespace))
    .filter(({ id, link }) => link?.orderId && id === getAlertNotificationId(link.orderId))
    .map(({ id }) => id);
}

/**
 * Cancels the alert notification of each order that has no open alert left, whoever acknowledged
 * it. As a query, it runs whenever the order lists are refetched.
 */
export function useCancelAcknowledgedNotifications(): void {
  const { api, namespace } = useServices();
  const store = useStore();
  const getLastSeq = (): number | null => store.get(getLastMessageSeqAtom(namespace));

  async function cancelNotifications(): Promise<void> {
    const lastSeq = getLastSeq();
    const shownIds = await listAlertNotificationIds(namespace);
    if (shownIds.length === 0) return;

    const { items, nextCursor } = await api.listOrders({ query: { filter: 'alerts' } });
    // `items` can lack an open alert that is on a later page, or in a message received meanwhile.
    if (nextCursor || getLastSeq() !== lastSeq) return;

    const openIds = items.map((order) => getAlertNotificationId(order.id));
    for (const id of difference(shownIds, openIds)) void notifications.cancelNotification(id);
  }

  useQuery({
    queryKey: getOrdersKey('alertNotifications'),
    queryFn: () => cancelNotifications().then(() => null),
    notifyOnChangeProps: [],
    meta: { isTransient: true },
  });
}
