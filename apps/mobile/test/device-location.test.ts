import { requestForegroundPermissionsAsync } from 'expo-location';

import { getDeviceLocation, LocationDeniedError } from '../src/features/addresses/device-location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test('a denied permission rejects with LocationDeniedError', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await expect(getDeviceLocation()).rejects.toBeInstanceOf(LocationDeniedError);
});
