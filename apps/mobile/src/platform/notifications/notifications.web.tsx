import { atom, createStore, useAtomValue } from 'jotai';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { NotificationBanner } from './notification-banner';
import type { LocalNotification, Notifications, PressListener } from './types';

const store = createStore();
/** Oldest first. */
const queueAtom = atom<LocalNotification[]>([]);
const pressListeners = new Set<PressListener>();

function removeBanner(id: string): void {
  store.set(queueAtom, (queue) => queue.filter((notification) => notification.id !== id));
}

function removeAccountBanners(namespace: string): void {
  store.set(queueAtom, (queue) => queue.filter(({ link }) => link?.namespace !== namespace));
}

function addBanner(notification: LocalNotification): void {
  removeBanner(notification.id);
  store.set(queueAtom, (queue) => [...queue, notification]);
}

function handlePress({ id, link }: LocalNotification): void {
  removeBanner(id);
  for (const listener of pressListeners) listener(link);
}

/** Banners are part of the page, so they need no permission. */
export const notifications: Notifications = {
  requestPermission: () => Promise.resolve(),
  getPermissionStatus: () => Promise.resolve('granted'),
  openSystemSettings: () => Promise.resolve(),
  showNotification: (notification) => Promise.resolve(addBanner(notification)),
  listAccountNotifications: (namespace) =>
    Promise.resolve(store.get(queueAtom).filter(({ link }) => link?.namespace === namespace)),
  cancelNotification: (id) => Promise.resolve(removeBanner(id)),
  cancelAccountNotifications: (namespace) => Promise.resolve(removeAccountBanners(namespace)),
  cancelAllNotifications: () => Promise.resolve(store.set(queueAtom, [])),
  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

/** Shows the newest urgent notification and the oldest ordinary one. The others wait in the queue. */
export function NotificationBanners(): ReactNode {
  const [urgent, ordinary] = partition(useAtomValue(queueAtom, { store }), 'isUrgent');

  return [...urgent.slice(-1), ...ordinary.slice(0, 1)].map((notification) => (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onPress={() => handlePress(notification)}
      onDismiss={() => removeBanner(notification.id)}
    />
  ));
}
