import { Linking } from 'react-native';

import { openCheckout } from '../src/platform/checkout';

test('opens the pay URL that returns to the app', async () => {
  await openCheckout(
    Promise.resolve({ payUrl: 'https://pay.example/web', appPayUrl: 'https://pay.example/app' }),
  );

  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example/app');
});

test('a failed request for the pay URL rejects and opens nothing', async () => {
  await expect(openCheckout(Promise.reject(new Error('offline')))).rejects.toThrow('offline');

  expect(Linking.openURL).not.toHaveBeenCalled();
});
