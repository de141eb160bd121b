import { screen, waitFor } from '@testing-library/react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import { launchApp } from './support/app';
import { pressButton } from './support/controls';

beforeEach(() => {
  const settings = { authorizationStatus: AuthorizationStatus.NOT_DETERMINED };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockClear();
});

test('a guest who declined at first run can agree when she starts a booking', async () => {
  launchApp('', { isSignedIn: false, consent: null });

  await pressButton('Decline and browse');
  await pressButton(/^Dedicated vehicle/);
  await pressButton('Agree and continue');

  expect(await screen.findByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

test('the purpose of notifications is shown before the system prompt', async () => {
  launchApp('coverage');
  await screen.findByText(/uses notifications for temperature alerts/);
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await pressButton('Continue');

  await waitFor(() => expect(notifee.requestPermission).toHaveBeenCalledTimes(1));
});

test('only its two buttons answer the purpose of notifications', async () => {
  launchApp('coverage');
  await screen.findByText(/uses notifications for temperature alerts/);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByTestId('sheet-backdrop').props.onStartShouldSetResponder()).toBe(false);
});

test('after "Not now", the next launch offers notifications only in Me', async () => {
  launchApp('coverage');
  await pressButton('Not now');
  screen.unmount();

  launchApp('me');

  expect(await screen.findByText('Turn on notifications')).toBeOnTheScreen();
  expect(screen.queryByText('Notification permission')).toBeNull();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});
