import type { Point } from '@coldchain/domain';
import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { readPosition } from '../../platform/position';

export class LocationDeniedError extends Error {
  override readonly name = 'LocationDeniedError';
}

/** Whether `getDeviceLocation` would show the system's permission prompt. */
export async function willPromptForLocation(): Promise<boolean> {
  const { status, canAskAgain } = await getForegroundPermissionsAsync();
  // Only Android prompts again: after a first refusal, and when a one-time grant has expired.
  if (status === PermissionStatus.DENIED) return Platform.OS === 'android' && canAskAgain;
  return status === PermissionStatus.UNDETERMINED;
}

/** Returns WGS-84 coordinates. */
export async function getDeviceLocation(): Promise<Point> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) {
    throw new LocationDeniedError(`Location permission is ${status}`);
  }
  return readPosition();
}
