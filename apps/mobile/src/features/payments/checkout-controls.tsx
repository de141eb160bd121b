import type { StartedPayment } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { SubmitButton } from '../../ui/submit-button';
import { ProviderPicker, useSelectedProvider } from './provider-picker';
import { useCheckout } from './queries';
import { usePaymentStrings } from './strings';

interface CheckoutControlsProps {
  orderIds: string[];
  /** The amount on screen. No checkout opens for another amount. */
  amountFen: Fen;
  onStarted: (payment: StartedPayment) => void;
}

export function CheckoutControls({
  orderIds,
  amountFen,
  onStarted,
}: CheckoutControlsProps): ReactNode {
  const t = usePaymentStrings();
  const provider = useSelectedProvider();
  const checkout = useCheckout();

  return (
    <>
      <ProviderPicker />
      <SubmitButton
        // Remounting ignores a press just after the amount changed.
        key={amountFen}
        label={t(provider === 'bank_transfer' ? 'getTransferDetails' : 'checkout')}
        disabled={orderIds.length === 0}
        mutation={checkout}
        onPress={() =>
          checkout.mutate(
            { orderIds, provider, expectedAmountFen: amountFen },
            { onSuccess: onStarted },
          )
        }
      />
    </>
  );
}
