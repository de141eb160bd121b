import { MONTH_PATTERN } from '@coldchain/domain';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { InvoiceForm } from './invoice-form';

export function NewInvoiceScreen({ route }: ScreenProps<'NewInvoice'>): ReactNode {
  const { month = '', orderId } = route.params ?? {};
  if (!MONTH_PATTERN.test(month)) return <InvoiceForm />;

  return <InvoiceForm month={month} monthsByOrderId={new Map(orderId ? [[orderId, month]] : [])} />;
}
