/** The parts of Order Detail that concern claims. */
import type { Order } from '@coldchain/contract';
import { getClaimDeadline, isDeliveryOverdue } from '@coldchain/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { ClaimCard } from './claim-card';
import { useCanFileClaim } from './order-claim-actions';
import { useOrderClaims } from './queries';

const useStrings = defineStrings({
  overdue: { en: 'This delivery is long overdue', zh: '运输严重超时' },
  overdueDetail: {
    en: 'The last unloading is still not recorded. You can claim without waiting for it.',
    zh: '至今没有全部卸货的记录，您无需等待即可申请理赔。',
  },
  offer: { en: 'Claim for damage or loss', zh: '货损货差理赔' },
  deadline: { en: 'Until {{time}}', zh: '{{time}} 前可申请' },
});

export function OverdueDeliveryBanner({ order }: { order: Order }): ReactNode {
  const t = useStrings();
  const isOverdue = isDeliveryOverdue(order, useConfig().claims, useServerTime());
  const detail = order.claimState ? undefined : t('overdueDetail');
  return isOverdue && <Banner tone="warning" title={t('overdue')} detail={detail} />;
}

/** Leaves out the withdrawn claims. */
export function OrderClaimCards({ order }: { order: Order }): ReactNode {
  return useOrderClaims(order)
    .filter(({ state }) => state !== 'withdrawn')
    .map((claim) => <ClaimCard key={claim.id} claim={claim} />);
}

/** Renders nothing if `order` cannot get a claim now. */
export function NewClaimLink({ order }: { order: Order }): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const canFileClaim = useCanFileClaim(order);
  const deadline = getClaimDeadline(order, useConfig().claims);
  if (!canFileClaim) return null;

  return (
    <Card>
      <LinkRow
        icon={ShieldCheck}
        label={t('offer')}
        detail={deadline ? t('deadline', { time: formatDateTime(deadline) }) : undefined}
        onPress={() => navigation.navigate('NewClaim', { orderId: order.id })}
      />
    </Card>
  );
}
