import { Linking } from 'react-native';

import { openCheckout } from '../src/platform/checkout';

test('the pay URL opens outside the app', async () => {
  await openCheckout(Promise.resolve('https://pay.example/1'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example/1');
});

test('a failed request for the pay URL rejects and opens nothing', async () => {
  await expect(openCheckout(Promise.reject(new Error('offline')))).rejects.toThrow('offline');

  expect(Linking.openURL).not.toHaveBeenCalled();
});
