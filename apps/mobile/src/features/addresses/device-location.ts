import type { Point } from '@coldchain/domain';
import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { promptsWithoutPurpose } from '../../platform/permission-prompt';
import { readPosition } from '../../platform/position';

export class LocationDeniedError extends Error {
  override readonly name = 'LocationDeniedError';
}

export async function needsPurposeDialog(): Promise<boolean> {
  return promptsWithoutPurpose(await getForegroundPermissionsAsync());
}

/** Returns WGS-84 coordinates. */
export async function getDeviceLocation(): Promise<Point> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) {
    throw new LocationDeniedError(`Location permission is ${status}`);
  }
  return readPosition();
}
