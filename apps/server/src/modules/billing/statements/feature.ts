import { statementEndpoints } from '@coldchain/contract';
import { computeStatementTotals, computeUnpaidTotals } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';

import { runFileTask } from '../../../file-tasks/run-file-task';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { loadStatement } from './load-statement';

export const statementsFeature: Feature = {
  routes: defineRoutes(statementEndpoints, {
    async getStatementTotals(context, { params }) {
      const { rows, compensations, unpaidOrders } = await loadStatement(context, params.month);
      const compensationFen = sumBy(compensations, 'compensationFen');
      return {
        ...computeStatementTotals(rows),
        compensationFen,
        unpaid: computeUnpaidTotals(unpaidOrders),
      };
    },
    async getStatementWorkbook(context, { params, query }) {
      const statement = await loadStatement(context, params.month);
      return runFileTask('writeStatementWorkbook', statement, query.language);
    },
  }),
};
