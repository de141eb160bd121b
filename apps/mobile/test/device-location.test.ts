import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

import {
  getDeviceLocation,
  LocationDeniedError,
  willPromptForLocation,
} from '../src/features/addresses/device-location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test('a denied permission rejects with LocationDeniedError', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await expect(getDeviceLocation()).rejects.toBeInstanceOf(LocationDeniedError);
});

test.each([
  ['undetermined', true, true],
  ['granted', true, false],
  ['denied', false, false],
  ['denied', true, Platform.OS === 'android'],
])(
  'with status %s and canAskAgain %s, willPromptForLocation is %s',
  async (status, canAskAgain, expected) => {
    getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await willPromptForLocation()).toBe(expected);
  },
);
