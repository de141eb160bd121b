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

/** Whether `getDeviceLocation` would show a system prompt that states no purpose. */
export async function needsPurposeDialog(): Promise<boolean> {
  // The iOS prompt states the purpose itself, and Apple rejects a dismissible message before it.
  if (Platform.OS === 'ios') return false;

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
