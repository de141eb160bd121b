import type { EndpointTable } from '../../endpoint';
import { booleanField, defineText, idField, instantField, stringField } from '../../fields';
import { allowNull, defineList, defineObject, type Infer } from '../../schema';

const deviceSchema = defineObject({
  id: idField,
  name: allowNull(stringField),
  signedInAt: instantField,
  lastActiveAt: allowNull(instantField).description(
    'Accurate to about ten minutes. Null if the session is unused since the first release.',
  ),
  isCurrent: booleanField.description('It made this request'),
});
export type Device = Infer<typeof deviceSchema>;

export const deviceEndpoints = {
  listDevices: {
    summary: "List the user's sessions: this one, then the most recently active",
    method: 'GET',
    path: '/v1/me/devices',
    access: 'shipper',
    permission: 'self',
    reply: defineList(deviceSchema),
  },
  setDeviceName: {
    summary: 'Name the device of this session',
    method: 'PUT',
    path: '/v1/me/device-name',
    access: 'shipper',
    permission: 'self',
    body: defineObject({ name: defineText(100) }),
  },
  signOutDevice: {
    summary: "Revoke one of the user's sessions and close its sockets",
    method: 'DELETE',
    path: '/v1/me/devices/:deviceId',
    access: 'shipper',
    permission: 'self',
    params: defineObject({ deviceId: idField }),
  },
} as const satisfies EndpointTable;
