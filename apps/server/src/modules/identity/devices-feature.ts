import { deviceEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listDevices, setDeviceName, signOutDevice } from './devices';

export const devicesFeature: Feature = {
  routes: defineRoutes(deviceEndpoints, {
    listDevices,
    setDeviceName: (context, { body }) => setDeviceName(context, body.name),
    signOutDevice: (context, { params }) => signOutDevice(context, params.deviceId),
  }),
};
