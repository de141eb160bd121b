import escape from 'lodash/escape';
import noop from 'lodash/noop';
import pickBy from 'lodash/pickBy';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type {
  LocalNotification,
  MessageLink,
  Notifications,
  PermissionStatus,
  PressListener,
  ShownNotification,
} from './types';

const pressListeners = new Set<PressListener>();
let permissionRequest = Promise.resolve();

/** The library accepts no undefined value. */
function encodeLink({ seq, ...fields }: MessageLink): Notification['data'] {
  return { ...pickBy(fields), seq: String(seq) };
}

function decodeLink({ seq, ...fields }: Notification['data'] = {}): MessageLink | null {
  return seq === undefined ? null : { ...fields, seq: Number(seq) };
}

function emitPress({ data }: Notification): void {
  for (const listener of pressListeners) listener(decodeLink(data));
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification) emitPress(detail.notification);
}

// The library requires the background handler to be registered at load time, outside React.
notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function requestPermission(confirmPurpose: () => Promise<boolean>): Promise<void> {
  permissionRequest = getPermissionStatus()
    .then(async (status) => {
      if (status === 'undetermined' && (await confirmPurpose())) await notifee.requestPermission();
    })
    // A failed prompt must not block later notifications.
    .catch(noop);
  return permissionRequest;
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, title, isUrgent, channelName, link } = notification;
  // Android parses the body as HTML, and it can contain a carrier's sensor id.
  const body = Platform.OS === 'android' ? escape(notification.body) : notification.body;

  // A request stays pending if the user leaves its dialog and grants the permission in the settings.
  if ((await getPermissionStatus()) !== 'granted') await permissionRequest;
  const channelId = await notifee.createChannel({
    id: isUrgent ? 'alerts' : 'updates',
    name: channelName,
    importance: isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    data: link ? encodeLink(link) : {},
    android: {
      channelId,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  });
}

async function listAccountNotifications(namespace: string): Promise<ShownNotification[]> {
  return (await notifee.getDisplayedNotifications()).flatMap(({ notification: { id, data } }) =>
    id && (data?.namespace ?? '') === namespace ? [{ id, link: decodeLink(data) }] : [],
  );
}

async function cancelAccountNotifications(namespace: string): Promise<void> {
  for (const { id } of await listAccountNotifications(namespace))
    await notifee.cancelNotification(id);
}

function addPressListener(listener: PressListener): () => void {
  pressListeners.add(listener);
  const unsubscribe = notifee.onForegroundEvent(handleEvent);
  void notifee
    .getInitialNotification()
    .then((initial) => initial && emitPress(initial.notification));

  return () => {
    pressListeners.delete(listener);
    unsubscribe();
  };
}

export const notifications: Notifications = {
  requestPermission,
  getPermissionStatus,
  openSystemSettings: () => Linking.openSettings(),
  showNotification,
  listAccountNotifications,
  cancelNotification: (id) => notifee.cancelNotification(id),
  cancelAccountNotifications,
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  addPressListener,
};

/** The operating system draws the notifications. */
export function NotificationBanners(): ReactNode {
  return null;
}
