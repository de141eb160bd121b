/** What the app hands to the operating system: notifications, URLs and shared files. */
import { act, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

/** Returns the arguments of the latest call of `mockFunction`, once there is one. */
async function waitForCall(mockFunction) {
  await waitFor(() => expect(mockFunction).toHaveBeenCalled());
  return mockFunction.mock.lastCall;
}

export function listNotifications(title) {
  const { calls } = jest.mocked(notifee.displayNotification).mock;
  return calls.map(([notification]) => notification).filter((shown) => shown.title === title);
}

export async function findNotification(title) {
  await waitFor(() => expect(listNotifications(title)).not.toHaveLength(0));
  return listNotifications(title).at(-1);
}

export async function pressNotification(notification) {
  const [listener] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;
  await act(async () => listener({ type: EventType.PRESS, detail: { notification } }));
}

export async function findOpenedUrl() {
  const [url] = await waitForCall(Linking.openURL);
  return url;
}

export async function findSharedFile() {
  const [uri, { mimeType }] = await waitForCall(shareAsync);
  const file = new File(uri);
  return { name: file.name, mimeType, content: Buffer.from(await file.bytes()) };
}
