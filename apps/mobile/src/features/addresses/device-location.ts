import type { Point } from '@coldchain/domain';
import { PermissionStatus, requestForegroundPermissionsAsync } from 'expo-location';

import { readPosition } from '../../platform/position';

export class LocationDeniedError extends Error {
  override readonly name = 'LocationDeniedError';
}

/** Returns WGS-84 coordinates. */
export async function getDeviceLocation(): Promise<Point> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) {
    throw new LocationDeniedError(`Location permission is ${status}`);
  }
  return readPosition();
}
