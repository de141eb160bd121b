import type { Order } from '@coldchain/contract';
import { isClaimOpen, isClaimWindowOpen } from '@coldchain/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useAppNavigation } from '../../navigation/routes';
import { Button, type ButtonProps } from '../../ui/button';
import { useOrderClaims } from './queries';
import { useClaimStrings } from './strings';

export function useCanFileClaim(order: Order): boolean {
  const config = useConfig();
  const now = useServerTime();
  const claims = useOrderClaims(order);
  return isClaimWindowOpen(order, config.claims, now) && !claims.some(isClaimOpen);
}

interface FileClaimButtonProps extends Pick<ButtonProps, 'tone'> {
  order: Order;
}

/** For a banner. Renders nothing if the order has a claim other than a withdrawn one. */
export function FileClaimButton({ order, tone }: FileClaimButtonProps): ReactNode {
  const t = useClaimStrings();
  const navigation = useAppNavigation();
  const canFileClaim = useCanFileClaim(order);
  const hasClaim = useOrderClaims(order).some(({ state }) => state !== 'withdrawn');
  if (!canFileClaim || hasClaim) return null;

  return (
    <Button
      tone={tone}
      icon={ShieldCheck}
      label={t('fileClaim')}
      onPress={() => navigation.navigate('NewClaim', { orderId: order.id })}
    />
  );
}
