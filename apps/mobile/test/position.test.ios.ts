import { getCurrentPositionAsync } from 'expo-location';

import { readPosition } from '../src/platform/position';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a position request that never settles times out', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const rejection = expect(readPosition()).rejects.toThrow('No position within');
  await jest.runAllTimersAsync();

  await rejection;
});
