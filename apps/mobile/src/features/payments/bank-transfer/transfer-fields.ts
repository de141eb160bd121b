import type { PaymentDetail } from '@coldchain/contract';
import { toYuanDecimal, type Fen } from '@coldchain/domain';
import filter from 'lodash/filter';
import sumBy from 'lodash/sumBy';

import type { CopyRowProps } from '../../../ui/copy-row';
import { formatAccountNumber } from '../format-account-number';
import { useBankTransferStrings } from './strings';

/** Leaves out an order that has left the transfer, because another payment requests it. */
export function getTransferFen(orders: PaymentDetail['orders']): Fen {
  return sumBy(filter(orders, 'isPending'), 'dueFen');
}

/** What a cashier enters at the bank. Empty if the operator no longer has an account. */
export function useTransferFields({ payee, orders, providerRef }: PaymentDetail): CopyRowProps[] {
  const t = useBankTransferStrings();
  if (!payee) return [];

  return [
    { label: t('accountName'), value: payee.accountName },
    {
      label: t('accountNumber'),
      value: payee.accountNumber,
      displayValue: formatAccountNumber(payee.accountNumber),
    },
    { label: t('bankName'), value: payee.bankName },
    { label: t('amount'), value: toYuanDecimal(getTransferFen(orders)) },
    { label: t('reference'), value: providerRef },
  ];
}
