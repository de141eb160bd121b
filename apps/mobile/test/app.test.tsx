import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, listBareStrings, listConsoleErrors, testServer } from './support/app';
import { fillField, findText, pressButton } from './support/controls';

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
