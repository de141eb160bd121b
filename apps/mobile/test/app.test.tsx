/** The whole app: its screens, links and lifecycle. */
import { screen, waitFor } from '@testing-library/react-native';

import {
  launchApp,
  launchWithOrder,
  listBareStrings,
  listConsoleErrors,
  startApp,
  terminateApp,
  waitUntilSynced,
} from './support/app';
import { fillField, findControl, findHeading, findText, pressButton } from './support/controls';
import { findNotification } from './support/device';
import { openLink, setAppState } from './support/native-events';
import { disconnectNetwork, reconnectNetwork, unblockNetwork } from './support/network-proxy';
import { runScenario, testServer } from './support/test-server';

afterEach(() => expect(listConsoleErrors()).toEqual([]));

test.each([
  ['', 'In transit'],
  ['orders', 'Completed'],
  ['wallet', 'Coupons'],
  ['me', 'Sign out'],
  ['inbox', 'Inbox'],
  ['coverage', 'Coverage'],
  ['addresses/new', 'Contact phone'],
  ['invoices/new', 'Submit request'],
  ['statement', 'Net paid'],
  ['orders/:inTransit', 'left the safe range'],
  ['orders/:inTransit/temperature', '−12.0'],
  ['orders/:unloaded/pay', 'Continue to payment'],
  ['orders/:settled', 'Request Invoice'],
])('coldchain://%s renders, with every string inside a Text', async (path, expectedText) => {
  launchApp(path.replace(/:(\w+)/, (_match, name) => testServer.orderIds[name]));

  await findText(expectedText);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  expect(listBareStrings(screen.toJSON())).toEqual([]);
});

test('a guest goes from Home to the address form, and joi rejects a short phone number', async () => {
  launchApp('', { isSignedIn: false });

  await pressButton(/^Dedicated vehicle/);
  await pressButton('Next');
  await pressButton('Add pickup address');
  await fillField('Contact phone', '138');
  await pressButton('Save');

  expect(await findText('Enter an 11-digit phone number')).toBeOnTheScreen();
});

test('Back from a link to another order returns to the earlier order', async () => {
  launchApp(`orders/${testServer.orderIds.inTransit}`);
  await findHeading('In transit');
  await openLink(`coldchain://orders/${testServer.orderIds.settled}`);
  await findHeading('Settled');

  await pressButton('Back');

  expect(await findHeading('In transit')).toBeOnTheScreen();
});

describe('an offline cold start', () => {
  beforeEach(async () => {
    const { order } = await launchWithOrder('createUnloadedShipment');
    await findHeading('Unloaded');
    await terminateApp();
    await disconnectNetwork();
    startApp({ url: `coldchain://orders/${order.id}` });
  });

  test('shows the cached order with its last update time', async () => {
    await findHeading('Unloaded');

    expect(await findText(/Last updated \d+ \w{3} \d\d:\d\d/)).toBeOnTheScreen();
  });

  test('disables Pay until the network returns', async () => {
    await findControl('button', /^Pay ¥/, { disabled: true });

    await reconnectNetwork();

    expect(await findControl('button', /^Pay ¥/, { disabled: false })).toBeOnTheScreen();
  });
});

describe('a return from the background, with no "online" event from expo-network', () => {
  let order;

  beforeEach(async () => {
    ({ order } = await launchWithOrder('createShipmentInTransit'));
    await setAppState('background');
    await disconnectNetwork();
  });

  test('shows the alert that was raised meanwhile', async () => {
    await runScenario('raiseAlert', order.id);

    unblockNetwork();
    await setAppState('active');

    await findNotification('Temperature alert');
    expect(await findHeading('1 alert needs you')).toBeOnTheScreen();
  });

  test('reconnects the WebSocket for later alerts', async () => {
    unblockNetwork();
    await setAppState('active');
    await waitUntilSynced();

    await runScenario('raiseAlert', order.id);

    expect((await findNotification('Temperature alert')).body).toContain(order.number);
  });
});
