import { auditLogEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listAuditEntries } from './list-audit-entries';

export const auditLogFeature: Feature = {
  routes: defineRoutes(auditLogEndpoints, {
    listAuditEntries: (context, { query }) => listAuditEntries(context, query),
  }),
};
