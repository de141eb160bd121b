import { LANGUAGES, normalizeCode } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  countField,
  defineText,
  idField,
  instantField,
  mobilePhoneField,
  stringField,
} from '../../fields';
import { allowMissing, allowNull, defineEnum, defineObject, type Infer } from '../../schema';
import { suspensionField } from './suspension';

export const SMS_CODE_LENGTH = 6;

export const languageField = defineEnum(LANGUAGES);
export const companyNameField = allowNull(defineText(100));

export const smsCodeField = stringField.max(20).custom((text: string, helpers) => {
  const code = normalizeCode(text);
  return code.length === SMS_CODE_LENGTH && /^\d+$/.test(code)
    ? code
    : helpers.message({ custom: `{{#label}} must have ${SMS_CODE_LENGTH} digits` });
});

const userSchema = defineObject({
  id: idField,
  phone: stringField,
  companyName: companyNameField,
  language: languageField,
  isLanguageChosen: booleanField.description('If false, each device keeps its own language'),
  giftClaimed: booleanField,
  suspension: suspensionField.description('While it is set, the account cannot book'),
  createdAt: instantField,
});
export type User = Infer<typeof userSchema>;

const profileChangesSchema = defineObject({
  companyName: allowMissing(companyNameField),
  language: allowMissing(languageField),
  isLanguageChosen: allowMissing(
    booleanField.description('Defaults to true if `language` is sent'),
  ),
}).min(1);
export type ProfileChanges = Infer<typeof profileChangesSchema>;

const sessionSchema = defineObject({
  token: stringField,
  expiresAt: instantField,
  user: userSchema,
  accountId: idField.description("The user's own account, in which the session acts by default"),
  isNewUser: booleanField,
});
export type Session = Infer<typeof sessionSchema>;

/** The header and the claims of the JWT `token`. */
export function removeSignature(token: string): string {
  return token.slice(0, token.lastIndexOf('.'));
}

export const accountEndpoints = {
  sendSignInCode: {
    summary: 'Send a sign-in code by SMS',
    method: 'POST',
    path: '/v1/auth/codes',
    access: 'guest',
    body: defineObject({ phone: mobilePhoneField }),
    reply: defineObject({ resendAfterSeconds: countField }),
  },
  signIn: {
    summary: 'Exchange a code for a session, creating the account if the number is new',
    method: 'POST',
    path: '/v1/auth/sessions',
    access: 'guest',
    maxRequestsPerMinute: 300,
    body: defineObject({
      phone: mobilePhoneField,
      code: smsCodeField,
      privacyConsent: booleanField.valid(true).description('The user agreed to the privacy policy'),
      language: allowMissing(languageField.description('Applies only to a new account')),
    }),
    reply: sessionSchema,
  },
  signOut: {
    summary: 'Revoke this session and close its sockets',
    method: 'DELETE',
    path: '/v1/auth/session',
    access: 'shipper',
    permission: 'self',
  },
  revokeSession: {
    summary: 'Revoke a session whose token was discarded. An unknown session is ignored.',
    method: 'POST',
    path: '/v1/auth/revocations',
    access: 'guest',
    maxRequestsPerMinute: 300,
    body: defineObject({
      unsignedToken: stringField.max(1000).description("The token's text before its last dot"),
    }),
  },
  getProfile: {
    summary: 'Get the signed-in user',
    method: 'GET',
    path: '/v1/me',
    access: 'shipper',
    permission: 'view',
    reply: userSchema,
  },
  updateProfile: {
    summary: 'Change the language or, as an owner, the company name',
    method: 'PATCH',
    path: '/v1/me',
    access: 'shipper',
    permission: 'view',
    body: profileChangesSchema,
    reply: userSchema,
  },
} as const satisfies EndpointTable;
