import type { PaymentDetail } from '@coldchain/contract';
import { toYuanDecimal } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';

import type { CopyRowProps } from '../../../ui/copy-row';
import { useBankTransferStrings } from './strings';

/** What a cashier enters at the bank. Empty if the operator no longer has an account. */
export function useTransferFields({ payee, orders, providerRef }: PaymentDetail): CopyRowProps[] {
  const t = useBankTransferStrings();
  if (!payee) return [];

  return [
    { label: t('accountName'), value: payee.accountName },
    {
      label: t('accountNumber'),
      value: payee.accountNumber,
      displayValue: payee.accountNumber.replace(/\d{4}(?=\d)/g, '$& '),
    },
    { label: t('bankName'), value: payee.bankName },
    { label: t('amount'), value: toYuanDecimal(sumBy(orders, 'dueFen')) },
    { label: t('reference'), value: providerRef },
  ];
}
