import type { Invoice } from '@coldchain/contract';
import { formatChinaDate, toYuanDecimal } from '@coldchain/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import type { ButtonProps } from '../../ui/button';
import { ShareFileButton } from '../../ui/share-file-button';
import { useInvoiceStrings } from './strings';

interface OpenPdfButtonProps extends Pick<ButtonProps, 'variant'> {
  invoice: Invoice;
}

export function OpenPdfButton({ invoice, variant }: OpenPdfButtonProps): ReactNode {
  const t = useInvoiceStrings();
  const api = useApi();
  const date = formatChinaDate(invoice.createdAt);

  return (
    <ShareFileButton
      variant={variant}
      icon={FileText}
      label={t('openPdf')}
      fileName={t('fileName', { date, amount: toYuanDecimal(invoice.amountFen) })}
      fetchFile={() => api.getInvoicePdf({ params: { invoiceId: invoice.id } })}
    />
  );
}
