import type { EndpointTable } from '../../endpoint';
import { booleanField, countField, mobilePhoneField, stringField } from '../../fields';
import { allowMissing, allowNull, defineObject, type Infer } from '../../schema';
import { smsCodeField } from '../identity/accounts';

const alertSettingsSchema = defineObject({
  temperatureEnabled: booleanField,
  matchingEnabled: booleanField,
  unloadingEnabled: booleanField,
  invoicesEnabled: booleanField,
  smsEnabled: booleanField.description('Send unacknowledged alerts by SMS'),
  secondContactPhone: allowNull(stringField),
  hasVoiceCalls: allowMissing(booleanField).description(
    'Whether this server follows an unacknowledged SMS with a call',
  ),
});
export type AlertSettings = Infer<typeof alertSettingsSchema>;

const alertSettingsChangesSchema = defineObject({
  temperatureEnabled: allowMissing(booleanField),
  matchingEnabled: allowMissing(booleanField),
  unloadingEnabled: allowMissing(booleanField),
  invoicesEnabled: allowMissing(booleanField),
  smsEnabled: allowMissing(booleanField),
}).min(1);
export type AlertSettingsChanges = Infer<typeof alertSettingsChangesSchema>;

export const alertSettingsEndpoints = {
  getAlertSettings: {
    summary: "Get this member's notification and SMS settings, and the account's second contact",
    method: 'GET',
    path: '/v1/me/alert-settings',
    access: 'shipper',
    permission: 'view',
    reply: alertSettingsSchema,
  },
  updateAlertSettings: {
    summary: "Turn this member's notification topics or SMS alerts on or off",
    method: 'PATCH',
    path: '/v1/me/alert-settings',
    access: 'shipper',
    permission: 'view',
    body: alertSettingsChangesSchema,
    reply: alertSettingsSchema,
  },
  sendSecondContactCode: {
    summary: "Send a confirmation code to a second contact, which cannot be the shipper's number",
    method: 'POST',
    path: '/v1/me/second-contact/codes',
    access: 'shipper',
    permission: 'manage',
    body: defineObject({ phone: mobilePhoneField }),
    reply: defineObject({ resendAfterSeconds: countField }),
  },
  confirmSecondContact: {
    summary: 'Set or replace the second contact, with the code that was sent to it',
    method: 'PUT',
    path: '/v1/me/second-contact',
    access: 'shipper',
    permission: 'manage',
    body: defineObject({ phone: mobilePhoneField, code: smsCodeField }),
    reply: alertSettingsSchema,
  },
  removeSecondContact: {
    summary: 'Remove the second contact',
    method: 'DELETE',
    path: '/v1/me/second-contact',
    access: 'shipper',
    permission: 'manage',
    reply: alertSettingsSchema,
  },
} as const satisfies EndpointTable;
