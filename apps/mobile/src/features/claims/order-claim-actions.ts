import type { Order } from '@coldchain/contract';
import { findClaimProblem, isDeliveryOverdue } from '@coldchain/domain';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useAppNavigation } from '../../navigation/routes';
import { useOrderClaims } from './queries';
import { useClaimStrings } from './strings';

interface ClaimAction {
  name: 'claim' | 'setPayee';
  label: string;
  onPress: () => void;
}

export function useCanFileClaim(order: Order | undefined): boolean {
  const config = useConfig().claims;
  const now = useServerTime();
  const claims = useOrderClaims(order);
  if (!order) return false;

  const { claimFreightMultiple = config.freightMultiple } = order;
  return findClaimProblem({ ...order, claimFreightMultiple }, claims, config, now) === null;
}

/** The shipper's next step towards compensation, or null if nothing went wrong or awaits her. */
export function useNextClaimAction(order: Order | undefined): ClaimAction | null {
  const t = useClaimStrings();
  const navigation = useAppNavigation();
  const config = useConfig().claims;
  const now = useServerTime();
  const claims = useOrderClaims(order);
  const canFileClaim = useCanFileClaim(order);
  if (!order) return null;

  const waitingClaim = claims.find(
    ({ state, payee }) => state === 'information_requested' || (state === 'approved' && !payee),
  );
  if (waitingClaim) {
    const isApproved = waitingClaim.state === 'approved';
    const params = { claimId: waitingClaim.id };
    return {
      name: isApproved ? 'setPayee' : 'claim',
      label: t(isApproved ? 'getCompensation' : 'answerQuestion'),
      onPress: () => navigation.navigate(isApproved ? 'ClaimDetail' : 'ClaimAnswer', params),
    };
  }

  const hasDeliveryProblem =
    Boolean(order.deliveryException) ||
    order.closeOutcome === 'lost' ||
    isDeliveryOverdue(order, config, now);
  if (!hasDeliveryProblem || !canFileClaim || order.claimState) return null;

  return {
    name: 'claim',
    label: t('fileClaim'),
    onPress: () => navigation.navigate('NewClaim', { orderId: order.id }),
  };
}
