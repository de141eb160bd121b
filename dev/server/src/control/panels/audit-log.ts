import type { AuditEntry } from '@coldchain/contract';
import { formatChinaTime } from '@coldchain/domain';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Panel } from '../panel';
import type { Simulation } from '../simulation';

const MAX_LISTED_ACTIONS = 8;

function describeEntry({ at, actorName, action, orderNumber, reason }: AuditEntry): string {
  return compact([formatChinaTime(at), actorName, action, orderNumber, reason]).join(' · ');
}

export function createAuditLogPanel({ operationsApi }: Simulation): Panel {
  return {
    title: 'Audit log',
    hint: 'The latest actions of operations.',
    async listRows() {
      const { items } = await operationsApi.listAuditEntries({
        query: { actorKind: 'operations', limit: 100 },
      });
      return uniq(items.map(describeEntry))
        .slice(0, MAX_LISTED_ACTIONS)
        .map((text) => ({ text }));
    },
  };
}
