import type { ClaimSummary } from '@coldchain/contract';
import { formatYuan, type ClaimState } from '@coldchain/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Badge, type BadgeProps } from '../../ui/badge';
import { TouchableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { useClaimStrings } from './strings';

const BADGES: Record<ClaimState | 'needsPayee', Omit<BadgeProps, 'label'>> = {
  submitted: { tone: 'primary', icon: Clock },
  information_requested: { tone: 'warning', icon: CircleAlert },
  needsPayee: { tone: 'warning', icon: CircleAlert },
  approved: { tone: 'success', icon: Clock },
  completed: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  withdrawn: { tone: 'neutral', icon: Undo2 },
};

/** The number, the state and the amounts. */
export function ClaimLines({ claim }: { claim: ClaimSummary }): ReactNode {
  const t = useClaimStrings();
  const { number, amountFen, compensationFen, freightReductionFen } = claim;
  const state = claim.state === 'approved' && !claim.payee ? 'needsPayee' : claim.state;
  const badge = state in BADGES ? BADGES[state] : ({ tone: 'neutral' } as const);

  return (
    <>
      <Row spread wrap>
        <Text bold>{t('claimNumber', { number })}</Text>
        <Badge {...badge} label={t([state, 'unknownStatus'])} />
      </Row>
      <ValueRow label={t('claimed')} value={formatYuan(amountFen)} />
      {compensationFen > 0 && (
        <ValueRow label={t('compensation')} value={formatYuan(compensationFen)} />
      )}
      {freightReductionFen > 0 && (
        <ValueRow label={t('freightReduction')} value={formatYuan(freightReductionFen)} />
      )}
    </>
  );
}

export function ClaimCard({ claim }: { claim: ClaimSummary }): ReactNode {
  const t = useClaimStrings();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();

  return (
    <TouchableCard onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}>
      <ClaimLines claim={claim} />
      <Caption>
        {[t(claim.kind), claim.orderNumber, formatDateTime(claim.createdAt)].join(' · ')}
      </Caption>
    </TouchableCard>
  );
}
