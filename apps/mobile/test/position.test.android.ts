import Geolocation from '@react-native-community/geolocation';

import { readPosition } from '../src/platform/position';

const GPS_POSITION = { latitude: 31.2301, longitude: 121.4701, accuracy: 8 };
const WIFI_POSITION = { latitude: 31.2303, longitude: 121.4703, accuracy: 40 };
const CELL_POSITION = { latitude: 31.24, longitude: 121.48, accuracy: 2000 };

/** Each result is a position, 'timeout' or 'pending'. The network provider responds first. */
function setProviderResults({ gps, network }) {
  Geolocation.getCurrentPosition.mockImplementation(async (onSuccess, onError, options) => {
    const result = options.enableHighAccuracy ? gps : network;
    if (options.enableHighAccuracy) await new Promise(setImmediate);

    if (result === 'timeout') onError({ code: 3, message: 'Location request timed out' });
    else if (result !== 'pending') onSuccess({ coords: result });
  });
}

test.each([
  ['an accurate network position does not wait for GPS', 'pending', WIFI_POSITION, WIFI_POSITION],
  ['GPS replaces a coarse network position', GPS_POSITION, CELL_POSITION, GPS_POSITION],
  ['a coarse network position is used if GPS fails', 'timeout', CELL_POSITION, CELL_POSITION],
  ['GPS is used if the network provider fails', GPS_POSITION, 'timeout', GPS_POSITION],
])('%s', async (_, gps, network, expected) => {
  setProviderResults({ gps, network });

  expect(await readPosition()).toEqual({ lat: expected.latitude, lng: expected.longitude });
});

test('rejects if both providers fail', async () => {
  setProviderResults({ gps: 'timeout', network: 'timeout' });

  await expect(readPosition()).rejects.toMatchObject({ name: 'AggregateError' });
});

test('uses neither Google services nor a second permission prompt', async () => {
  setProviderResults({ gps: GPS_POSITION, network: WIFI_POSITION });

  await readPosition();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    locationProvider: 'android',
    skipPermissionRequests: true,
  });
});
