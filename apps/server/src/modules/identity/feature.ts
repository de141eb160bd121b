import { accountEndpoints } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineExpiryTask } from '../../platform/jobs/expired-rows';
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
