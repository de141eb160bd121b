import type { ClaimSummary } from '@coldchain/contract';
import type { ClaimState } from '@coldchain/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../../ui/badge';
import { useClaimStrings } from './strings';

type BadgeState = ClaimState | 'needsPayee' | 'awaitsTransfer';

/** Partial, because a newer server can send another state. */
const APPEARANCES: Partial<Record<BadgeState, Omit<BadgeProps, 'label'>>> = {
  submitted: { tone: 'primary', icon: Clock },
  information_requested: { tone: 'warning', icon: CircleAlert },
  approved: { tone: 'success', icon: CircleCheck },
  needsPayee: { tone: 'warning', icon: CircleAlert },
  awaitsTransfer: { tone: 'success', icon: Clock },
  completed: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  withdrawn: { tone: 'neutral', icon: Undo2 },
};

export function ClaimBadge({ claim }: { claim: ClaimSummary }): ReactNode {
  const t = useClaimStrings();
  const approvedState = claim.payee ? 'awaitsTransfer' : 'needsPayee';
  const state = claim.state === 'approved' ? approvedState : claim.state;
  return <Badge tone="neutral" {...APPEARANCES[state]} label={t([state, 'unknownStatus'])} />;
}

/** For an order's card, so its label says that `state` is a claim's. */
export function OrderClaimBadge({ state }: { state: ClaimState }): ReactNode {
  const t = useClaimStrings();
  const label = t('orderBadge', { state: t([state, 'unknownStatus']) });
  return <Badge tone="neutral" {...APPEARANCES[state]} label={label} />;
}
