import { statementEndpoints } from '@coldchain/contract';
import { computeStatementTotals } from '@coldchain/domain';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { loadStatement } from './load-statement';
import { writeWorkbook } from './write-workbook';

export const statementsFeature: Feature = {
  routes: defineRoutes(statementEndpoints, {
    async getStatementTotals(context, { params }) {
      const { rows } = await loadStatement(context, params.month);
      return computeStatementTotals(rows);
    },
    async getStatementWorkbook(context, { params, query }) {
      return writeWorkbook(await loadStatement(context, params.month), query.language);
    },
  }),
};
