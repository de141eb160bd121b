import { orderImportEndpoints, parseColumnAnswers } from '@coldchain/contract';

import { runFileTask } from '../../../file-tasks/run-file-task';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { listAddresses } from '../addresses/address-book';
import { getConfig } from '../config/platform-config';
import { getImportSettings, saveAnswers, updateImportSettings } from './import-settings';

export const importsFeature: Feature = {
  routes: defineRoutes(orderImportEndpoints, {
    async importOrders(context, { query: { columns, ...query }, body }) {
      const { reply, newAnswers } = await runFileTask('readImport', body, {
        ...query,
        ...(await getImportSettings(context)),
        answers: parseColumnAnswers(columns),
        addressBook: await listAddresses(context),
        markets: (await getConfig(context)).markets,
        now: context.clock.now(),
      });
      await saveAnswers(context, newAnswers);
      return reply;
    },
    async setImportDefaults(context, { body }) {
      await updateImportSettings(context, { defaults: body });
      return body;
    },
    getImportTemplate: (_context, { query }) => runFileTask('writeTemplate', query.language),
  }),
};
