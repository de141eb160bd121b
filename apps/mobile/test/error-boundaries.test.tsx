import { QueryClient } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import notifee from 'react-native-notify-kit';

import { getOrderKey, replaceCachedData, STORED_CACHE_KEY } from '../src/api/query-cache';
import { createCacheSnapshot } from '../src/api/cache-snapshot';
import { SilentBoundary } from '../src/app/error-boundaries';
import * as rootNavigator from '../src/app/root-navigator';
import * as submissionWatcher from '../src/features/booking/submission-watcher';
import * as profileCard from '../src/features/me/profile-card';
import { deviceStorage } from '../src/platform/storage';
import { launchApp } from './support/app';
import { testServer } from './support/test-server';

let componentSpy;
afterEach(() => {
  componentSpy?.mockRestore();
  jest.useRealTimers();
});

function throwRenderError() {
  throw new Error('Render failed');
}

function failComponent(module, name) {
  componentSpy = jest.spyOn(module, name).mockImplementation(throwRenderError);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

function waitForAlertNotification() {
  const notification = expect.objectContaining({ title: 'Temperature alert' });
  return waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledWith(notification));
}

async function openMalformedCachedOrder() {
  const orderId = testServer.orderIds.settled;
  const queryClient = new QueryClient();
  queryClient.setQueryData(getOrderKey(orderId), { id: orderId, status: 'settled' });
  deviceStorage.setItem(STORED_CACHE_KEY, JSON.stringify(createCacheSnapshot(queryClient)));

  launchApp(`orders/${orderId}`);
  await screen.findByText('Could not show this page');
}

test('Retry replaces the cached data that made a screen fail', async () => {
  await openMalformedCachedOrder();
  await pressButton('Retry');

  expect(await screen.findByText('The freight is settled.')).toBeOnTheScreen();
});

test('Back leaves a screen that failed', async () => {
  await openMalformedCachedOrder();
  await pressButton('Back');

  expect(await screen.findByText('Wallet')).toBeOnTheScreen();
});

test('a tab that fails keeps the tab bar', async () => {
  failComponent(profileCard, 'ProfileCard');
  launchApp('me');
  await screen.findByText('Could not show this page');
  await userEvent.press(screen.getByText('Wallet'));

  expect((await screen.findAllByText(/Coupons/))[0]).toBeOnTheScreen();
});

test('a navigator that fails shows Retry, and alerts still notify', async () => {
  failComponent(rootNavigator, 'RootNavigator');
  launchApp();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await waitForAlertNotification();
});

test('a watcher that fails affects neither the screen nor alerts', async () => {
  failComponent(submissionWatcher, 'SubmissionWatcher');
  launchApp('me');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  await waitForAlertNotification();
});

test('SilentBoundary remounts its child after a delay', () => {
  jest.useFakeTimers();
  const Child = jest.fn(throwRenderError);
  render(
    <SilentBoundary>
      <Child />
    </SilentBoundary>,
  );

  Child.mockImplementation(() => <Text>Mounted</Text>);
  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('Mounted')).toBeOnTheScreen();
});

test('replaceCachedData keeps the other cached orders', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(getOrderKey('other'), { id: 'other' });

  await replaceCachedData(queryClient, 'failed');

  expect(queryClient.getQueryData(getOrderKey('other'))).toEqual({ id: 'other' });
});
