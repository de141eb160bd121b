import { alertSettingsEndpoints } from '@coldchain/contract';

import {
  consumeSecondContactCode,
  getAlertSettings,
  sendSecondContactCode,
} from '../../modules/notifications';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { changeToggles, removeSecondContact, setSecondContact } from './change-settings';

export function createAlertSettingsFeature(serverContext: Context): Feature {
  return {
    routes: defineRoutes(alertSettingsEndpoints, {
      getAlertSettings,
      updateAlertSettings: (context, { body }) => changeToggles(context, body),
      sendSecondContactCode: (context, { body, clientAddress }) =>
        sendSecondContactCode(context, serverContext, { ...body, clientAddress }),
      async confirmSecondContact(context, { body }) {
        await consumeSecondContactCode(context, serverContext, body);
        return setSecondContact(context, body.phone);
      },
      removeSecondContact,
    }),
  };
}
