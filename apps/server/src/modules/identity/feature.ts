import { accountEndpoints, operationsKeyEndpoints } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineExpiryTask } from '../../platform/jobs/expired-rows';
import {
  createOperationsAuthenticator,
  createOperationsKey,
  listOperationsKeys,
  revokeOperationsKey,
} from './operations-keys';
import { getProfile, updateProfile } from './profile';
import { createSessionAuthenticator, revokeSession, revokeUnsignedToken } from './sessions';
import { sendSignInCode, signIn } from './sign-in';

export function createAccountsFeature(serverContext: Context): Feature {
  return {
    authenticators: { shipper: createSessionAuthenticator(serverContext) },
    routes: defineRoutes(accountEndpoints, {
      sendSignInCode: (context, { body, clientAddress }) =>
        sendSignInCode(context, body.phone, clientAddress),
      signIn: (context, { body }) => signIn(context, body),
      signOut: (context) => revokeSession(context, context.session.tokenHash),
      revokeSession: (context, { body }) => revokeUnsignedToken(context, body.unsignedToken),
      getProfile,
      updateProfile: (context, { body }) => updateProfile(context, body),
    }),
    tasks: [defineExpiryTask('smsCodes'), defineExpiryTask('sessions')],
  };
}

export function createOperationsKeysFeature(serverContext: Context): Feature {
  return {
    authenticators: { operations: createOperationsAuthenticator(serverContext) },
    routes: defineRoutes(operationsKeyEndpoints, {
      createOperationsKey: (context, { body }) => createOperationsKey(context, body.name),
      listOperationsKeys: (context, { query }) => listOperationsKeys(context, query),
      revokeOperationsKey: (context, { params }) => revokeOperationsKey(context, params.keyId),
    }),
  };
}
