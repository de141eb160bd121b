import type { Order } from '@coldchain/contract';
import { isClaimOpen, listOrderActions } from '@coldchain/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { useNextClaimAction } from '../claims/order-claim-actions';
import { ActionGuard } from '../colleagues/action-guard';
import { PayAction } from '../payments/pay-action';

/** The pinned actions, or null if there is none. Paying is primary only while no claim is due or open. */
export function useOrderActions(order: Order | undefined): ReactNode {
  const claimAction = useNextClaimAction(order);
  const canPay = order !== undefined && listOrderActions(order).includes('pay');
  if (!canPay && !claimAction) return null;

  const isPaymentPrimary = !claimAction && !isClaimOpen({ state: order?.claimState });
  return (
    <>
      {canPay && (
        <ActionGuard action="pay">
          <PayAction order={order} variant={isPaymentPrimary ? 'filled' : 'tinted'} />
        </ActionGuard>
      )}
      {claimAction && (
        <ActionGuard action={claimAction.name}>
          <Button icon={ShieldCheck} label={claimAction.label} onPress={claimAction.onPress} />
        </ActionGuard>
      )}
    </>
  );
}
