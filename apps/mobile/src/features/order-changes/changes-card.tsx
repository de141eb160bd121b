import type { Order } from '@coldchain/contract';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/card';
import { QueryPlaceholder } from '../../ui/query-view';
import { LinkRow } from '../../ui/rows';
import { ChangeDialog } from './change-dialog';
import { useChangeText } from './change-text';
import { useOrderChanges } from './queries';
import { useChangeStrings } from './strings';

/** Renders nothing for an order that has had no change. */
export function ChangesCard({ order }: { order: Order }): ReactNode {
  const t = useChangeStrings();
  const { formatDateTime } = useFormat();
  const { formatDifference, formatSubject } = useChangeText();
  const query = useOrderChanges(order);
  const [openedChangeId, setOpenedChangeId] = useState<string>();
  const openedChange = query.data?.find(({ id }) => id === openedChangeId);
  if (!order.changeCount) return null;

  return (
    <Card title={t('changes')}>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.map((change) => (
        <LinkRow
          key={change.id}
          label={`${formatSubject(order, change)} · ${t([change.state, 'unknownState'])}`}
          detail={compact([
            formatDateTime(change.closedAt ?? change.createdAt),
            change.state === 'accepted' && formatDifference(change),
          ]).join(' · ')}
          onPress={() => setOpenedChangeId(change.id)}
        />
      ))}
      {openedChange && (
        <ChangeDialog
          order={order}
          change={openedChange}
          onClose={() => setOpenedChangeId(undefined)}
        />
      )}
    </Card>
  );
}
