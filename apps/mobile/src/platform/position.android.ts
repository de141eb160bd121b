/** Uses Android's LocationManager. expo-location needs Google services, which phones in China lack. */
import { SECOND, type Point } from '@coldchain/domain';
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

/** Without `maximumAge`, the library returns a cached position of any age. */
const REQUEST_OPTIONS = { timeout: 10 * SECOND, maximumAge: 30 * SECOND };
const SUFFICIENT_ACCURACY_METERS = 100;

function requestPosition(provider: 'gps' | 'network'): Promise<GeolocationResponse['coords']> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords),
      ({ message }) => reject(new Error(`The ${provider} provider failed: ${message}`)),
      { ...REQUEST_OPTIONS, enableHighAccuracy: provider === 'gps' },
    );
  });
}

/** Asks both providers, because GPS fails indoors and when the user grants only an approximate location. */
export async function readPosition(): Promise<Point> {
  Geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });

  const gpsPosition = requestPosition('gps');
  const firstPosition = await Promise.any([gpsPosition, requestPosition('network')]);
  const { latitude, longitude } =
    firstPosition.accuracy <= SUFFICIENT_ACCURACY_METERS
      ? firstPosition
      : await gpsPosition.catch(() => firstPosition);
  return { lat: latitude, lng: longitude };
}
