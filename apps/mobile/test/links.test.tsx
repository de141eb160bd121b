import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchApp, testServer } from './support/app';

const findHeading = (name) => screen.findByRole('heading', { name });

function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url: `coldchain://${path}` }));
}

test('Back from a link to another order returns to the earlier order', async () => {
  launchApp(`orders/${testServer.orderIds.inTransit}`);
  await findHeading('In transit');
  openLink(`orders/${testServer.orderIds.settled}`);
  await findHeading('Settled');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await findHeading('In transit')).toBeOnTheScreen();
});
