import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { getDeviceLocation, LocationDeniedError } from '../src/features/addresses/device-location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a denied permission rejects with LocationDeniedError', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await expect(getDeviceLocation()).rejects.toBeInstanceOf(LocationDeniedError);
});

test('a position request that never settles times out', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const rejection = expect(getDeviceLocation()).rejects.toThrow('No position within');
  await jest.runAllTimersAsync();

  await rejection;
});
