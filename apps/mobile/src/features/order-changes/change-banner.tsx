import type { Order, OrderChange } from '@coldchain/contract';
import { canEditContact } from '@coldchain/domain';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { CallDriverButton } from '../orders/call-driver-button';
import { ChangeDialog } from './change-dialog';
import { formatTransition, useChangeText } from './change-text';
import { useOrderChanges } from './queries';
import { useChangeStrings } from './strings';

interface ChangeProps {
  order: Order;
  change: OrderChange;
}

const ADDRESS_TITLE_KEYS = {
  proposed: 'addressPending',
  accepted: null,
  declined: 'addressDeclined',
  withdrawn: null,
  lapsed: 'addressLapsed',
} as const;

function BannerActions({ order, change }: ChangeProps): ReactNode {
  const t = useChangeStrings();
  // Another change must not take the place of the one that she is reading.
  const [openedChangeId, setOpenedChangeId] = useState<string>();
  const needsAnswer = change.kind === 'weight';

  return (
    <Column>
      {!needsAnswer && <CallDriverButton order={order} />}
      <Button
        variant={needsAnswer ? 'filled' : 'plain'}
        label={t(needsAnswer ? 'review' : 'viewChange')}
        onPress={() => setOpenedChangeId(change.id)}
      />
      {openedChangeId === change.id && (
        <ChangeDialog order={order} change={change} onClose={() => setOpenedChangeId(undefined)} />
      )}
    </Column>
  );
}

function WeightBanner({ order, change }: ChangeProps): ReactNode {
  const t = useChangeStrings();
  const { formatWeight } = useFormat();
  const { formatDifference } = useChangeText();
  if (change.state !== 'proposed') return null;

  const weights = formatTransition(
    formatWeight(change.previous.weightKg),
    formatWeight(change.proposed.weightKg),
  );
  return (
    <Banner
      tone="warning"
      title={t('weightPending')}
      detail={`${weights} · ${formatDifference(change)}`}
    >
      <BannerActions order={order} change={change} />
    </Banner>
  );
}

/** A failed change shows until the goods are loaded or unloaded at the old address. */
function AddressBanner({ order, change }: ChangeProps): ReactNode {
  const t = useChangeStrings();
  const { state, stopSeq, declineReason: reason } = change;
  const titleKey = ADDRESS_TITLE_KEYS[state];
  if (!titleKey || !canEditContact(order, stopSeq)) return null;

  return (
    <Banner
      tone={state === 'proposed' ? 'primary' : 'warning'}
      title={t(titleKey)}
      detail={compact([reason && t('declineReason', { reason }), t('addressUnchanged')]).join('\n')}
    >
      <BannerActions order={order} change={change} />
    </Banner>
  );
}

/** Renders nothing unless the order's latest change is pending, or has failed. */
export function ChangeBanner({ order }: { order: Order }): ReactNode {
  const t = useChangeStrings();
  const change = useOrderChanges(order).data?.[0];

  if (change?.kind === 'weight') return <WeightBanner order={order} change={change} />;
  if (change?.kind === 'address') return <AddressBanner order={order} change={change} />;
  return (
    order.pendingChangeKind && (
      <Banner tone="warning" title={t([`${order.pendingChangeKind}Pending`, 'proposed'])} />
    )
  );
}
