/** Stand-ins for the native modules that jest-expo does not simulate. */
import notifee from 'react-native-notify-kit';
import { setUpTests } from 'react-native-reanimated';

const mockSecureValues = new Map();
const mockStoredValues = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: jest.fn((key) => mockSecureValues.get(key) ?? null),
  setItem: jest.fn((key, value) => void mockSecureValues.set(key, value)),
  deleteItemAsync: async (key) => void mockSecureValues.delete(key),
}));

jest.mock('expo-sqlite/kv-store', () => ({
  getItemSync: (key) => mockStoredValues.get(key) ?? null,
  setItemSync: (key, value) => void mockStoredValues.set(key, value),
  removeItemSync: (key) => mockStoredValues.delete(key),
  clearSync: () => mockStoredValues.clear(),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  requestCameraPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  launchCameraAsync: jest.fn(),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => jest.requireActual('./web-view'));

setUpTests();
jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);

beforeEach(() => {
  mockSecureValues.clear();
  mockStoredValues.clear();
});
