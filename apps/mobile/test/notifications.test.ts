import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

import appConfig from '../../../production/phone/app.json';
import { notifications } from '../src/platform/notifications/notifications';

const LINK = { orderId: 'order-1', seq: 7 };

const [emitBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
const emitForegroundEvent = (event) =>
  jest.mocked(notifee.onForegroundEvent).mock.lastCall[0](event);

/** Returns what the library was asked to display. */
async function showNotification(overrides = {}) {
  await notifications.showNotification({
    id: 'alert-1',
    title: 'Temperature alert',
    body: '−12.0°C',
    isUrgent: true,
    channelName: 'Alerts',
    link: LINK,
    ...overrides,
  });
  return jest.mocked(notifee.displayNotification).mock.lastCall[0];
}

function addPressListener() {
  const listener = jest.fn();
  return { listener, removeListener: notifications.addPressListener(listener) };
}

test.each([
  [true, AndroidImportance.HIGH],
  [false, AndroidImportance.DEFAULT],
])('isUrgent %s uses a channel of importance %i', async (isUrgent, importance) => {
  const { android } = await showNotification({ isUrgent });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId, importance }),
  );
});

test('an unanswered purpose dialog blocks no alert once the permission is granted', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED })
    .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  let answerPurpose;
  const answer = new Promise((resolve) => (answerPurpose = resolve));
  void notifications.requestPermission(() => answer);

  const { id } = await showNotification({ id: 'alert-2' });
  answerPurpose(false);

  expect(id).toBe('alert-2');
});

test('the small icon is a resource that the app config generates', async () => {
  const [, options] = appConfig.expo.plugins.find(([name]) => name === 'react-native-notify-kit');

  const { android } = await showNotification();

  expect(options.android.icons).toMatchObject([{ name: android.smallIcon }]);
});

test('the body is escaped only on Android, which parses it as HTML', async () => {
  const { body } = await showNotification({ body: '<b>' });

  expect(body).toBe(Platform.select({ android: '&lt;b&gt;', ios: '<b>' }));
});

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])("a press in the %s reports the notification's link", async (_state, emitEvent) => {
  const { listener } = addPressListener();
  const notification = await showNotification();

  await emitEvent({ type: EventType.PRESS, detail: { notification } });

  expect(listener).toHaveBeenCalledWith(LINK);
});

test.each([[{ seq: 8, screen: 'Coupons' }], [{ seq: 9, screen: undefined }], [null]])(
  'a press reports the link %j, which has no order',
  async (link) => {
    const { listener } = addPressListener();
    const notification = await showNotification({ link });

    emitForegroundEvent({ type: EventType.PRESS, detail: { notification } });

    expect(listener).toHaveBeenCalledWith(link);
  },
);

test('the press that launched the app is reported', async () => {
  const notification = await showNotification();
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({ notification });

  const { listener } = addPressListener();

  await waitFor(() => expect(listener).toHaveBeenCalledWith(LINK));
});

test('a dismissal is not reported as a press', async () => {
  const { listener } = addPressListener();
  const notification = await showNotification();

  emitForegroundEvent({ type: EventType.DISMISSED, detail: { notification } });

  expect(listener).not.toHaveBeenCalled();
});

test('a removed listener gets no press', async () => {
  const { listener, removeListener } = addPressListener();
  const notification = await showNotification();

  removeListener();
  await emitBackgroundEvent({ type: EventType.PRESS, detail: { notification } });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['DENIED', 'denied'],
  ['NOT_DETERMINED', 'undetermined'],
  ['AUTHORIZED', 'granted'],
])('with status %s, getPermissionStatus returns %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(settings);

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test.each(['DENIED', 'AUTHORIZED'])('with status %s, no purpose is shown', async (status) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(settings);
  const confirmPurpose = jest.fn();

  await notifications.requestPermission(confirmPurpose);

  expect(confirmPurpose).not.toHaveBeenCalled();
});

test('a notification that arrives during the permission request is shown after it', async () => {
  const settings = { authorizationStatus: AuthorizationStatus.NOT_DETERMINED };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockClear();
  void notifications.requestPermission(
    () => new Promise((resolve) => setImmediate(() => resolve(true))),
  );

  await showNotification();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});
