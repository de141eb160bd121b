import type { Invoice, InvoiceFile } from '@coldchain/contract';
import { formatChinaDate, toYuanDecimal } from '@coldchain/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import filter from 'lodash/filter';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useApi } from '../../api/services';
import { shareFile } from '../../platform/share-file';
import { ErrorBanner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SubmitButton } from '../../ui/submit-button';
import { ORIGINAL_PDF } from './queries';
import { useInvoiceStrings } from './strings';

function useShareInvoiceFile(invoice: Invoice): UseMutationResult<void, Error, InvoiceFile> {
  const t = useInvoiceStrings();
  const api = useApi();

  return useMutation({
    async mutationFn(file) {
      const number = file.document === 'original' ? invoice.number : invoice.redLetterNumber;
      const fileName = t(`${file.document}FileName`, {
        label: number ?? formatChinaDate(invoice.createdAt),
        amount: toYuanDecimal(invoice.amountFen),
        extension: file.format,
      });
      await shareFile(
        await api.getInvoiceFile({ params: { invoiceId: invoice.id, ...file } }),
        fileName,
      );
    },
  });
}

interface OpenPdfButtonProps extends Pick<ButtonProps, 'variant'> {
  invoice: Invoice;
}

export function OpenPdfButton({ invoice, variant }: OpenPdfButtonProps): ReactNode {
  const t = useInvoiceStrings();
  const mutation = useShareInvoiceFile(invoice);

  return (
    <SubmitButton
      variant={variant}
      icon={FileText}
      label={t('openPdf')}
      mutation={mutation}
      onPress={() => mutation.mutate(ORIGINAL_PDF)}
    />
  );
}

interface FileButtonsProps extends Pick<InvoiceFile, 'document'> {
  invoice: Invoice;
}

/** One button for each format of `document`. */
export function FileButtons({ invoice, document }: FileButtonsProps): ReactNode {
  const t = useInvoiceStrings();
  const isOnline = useIsOnline();
  const mutation = useShareInvoiceFile(invoice);

  return (
    <>
      <ErrorBanner error={mutation.error} />
      <Row wrap>
        {filter(invoice.files, { document }).map(({ format }) => (
          <Button
            key={format}
            variant="tinted"
            label={format.toUpperCase()}
            aria-label={t('shareFile', { extension: format.toUpperCase() })}
            disabled={!isOnline}
            isInert={mutation.isPending}
            isLoading={mutation.isPending && mutation.variables.format === format}
            onPress={() => mutation.mutate({ document, format })}
            style={styles.fileButton}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ fileButton: { flexGrow: 1 } });
