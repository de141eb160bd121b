import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

import {
  getDeviceLocation,
  LocationDeniedError,
  needsPurposeDialog,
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
  ['undetermined', true, Platform.OS === 'android'],
  ['granted', true, false],
  ['denied', false, false],
  ['denied', true, Platform.OS === 'android'],
])(
  'with status %s and canAskAgain %s, needsPurposeDialog is %s',
  async (status, canAskAgain, expected) => {
    getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await needsPurposeDialog()).toBe(expected);
  },
);
