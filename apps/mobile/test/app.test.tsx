import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { launchApp, listBareStrings, listConsoleErrors, testServer } from './support/app';

afterEach(() => expect(listConsoleErrors()).toEqual([]));

const findText = (text) => screen.findAllByText(text, { exact: false });

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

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
  ['orders/:inTransit', 'Out of range'],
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
  await userEvent.paste(await screen.findByLabelText('Contact phone'), '138');
  await pressButton('Save');

  expect((await findText('Enter an 11-digit phone number'))[0]).toBeOnTheScreen();
});
