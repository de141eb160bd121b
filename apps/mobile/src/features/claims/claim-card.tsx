import type { ClaimSummary } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { TouchableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { ClaimBadge } from './claim-badges';
import { useClaimStrings } from './strings';

/** The number, the state and the amounts. */
export function ClaimLines({ claim }: { claim: ClaimSummary }): ReactNode {
  const t = useClaimStrings();
  const { number, amountFen, compensationFen, freightReductionFen } = claim;

  return (
    <>
      <Row spread wrap>
        <Text bold>{t('claimNumber', { number })}</Text>
        <ClaimBadge claim={claim} />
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
