import { getCurrentPositionAsync } from 'expo-location';

import { readPosition } from '../src/platform/position';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
}));

test('a position request that never settles times out', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  const position = readPosition();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();

  await expect(position).rejects.toThrow('No position within');
});
