import { formatYuan } from '@coldchain/domain';

import type { Stack } from '../../stack';
import { listGatewayEntries, type LedgerEntry } from '../../stand-ins/payment-gateway';
import type { Panel } from '../panel';
import type { Simulation } from '../simulation';

export function listPendingPayments({ paymentGateways }: Stack): LedgerEntry[] {
  return listGatewayEntries(paymentGateways).filter(({ status }) => status.state === 'pending');
}

/** Its buttons use the checkout page's route. */
export function createPaymentsPanel({ stack }: Simulation): Panel {
  return {
    title: 'Pending payments',
    listRows: () =>
      listPendingPayments(stack).map(({ providerRef, amountFen }) => ({
        text: formatYuan(amountFen),
        buttons: [
          { label: 'Approve', action: 'payments', body: { providerRef, isApproved: true } },
          { label: 'Decline', action: 'payments', body: { providerRef, isApproved: false } },
        ],
      })),
  };
}
