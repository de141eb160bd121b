import { SECOND, type Point } from '@coldchain/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** On a phone without Google services, a position request may never settle. */
const LOCATION_TIMEOUT_MS = 10 * SECOND;

export class LocationDeniedError extends Error {
  override readonly name = 'LocationDeniedError';
}

/** Returns WGS-84 coordinates. The timeout starts after the user answers the permission prompt. */
export async function getDeviceLocation(): Promise<Point> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) {
    throw new LocationDeniedError(`Location permission is ${status}`);
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No position within ${LOCATION_TIMEOUT_MS} ms`)),
      LOCATION_TIMEOUT_MS,
    );
  });

  try {
    const position = getCurrentPositionAsync({ accuracy: Accuracy.High });
    const { coords } = await Promise.race([position, timeout]);
    return { lat: coords.latitude, lng: coords.longitude };
  } finally {
    clearTimeout(timer);
  }
}
