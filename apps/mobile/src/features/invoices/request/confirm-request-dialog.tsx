import { hasErrorCode, type Invoice } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Column, Divider } from '../../../ui/layout';
import { SubmitButton } from '../../../ui/submit-button';
import { Caption, Text } from '../../../ui/text';
import { RecipientLines } from '../recipient-lines';
import { useInvoiceStrings } from '../strings';
import { useInvoiceSubmission, type InvoiceDraft } from './submit-request';

interface ConfirmRequestDialogProps {
  draft: InvoiceDraft;
  onSubmitted: (invoice: Invoice) => void;
  onClose: () => void;
}

export function ConfirmRequestDialog({
  draft,
  onSubmitted,
  onClose,
}: ConfirmRequestDialogProps): ReactNode {
  const t = useInvoiceStrings();
  const { title, kind, email, orders } = draft;
  const submission = useInvoiceSubmission(draft, onSubmitted);
  const { isPending, isNotReceived, error } = submission;
  const hasTitleChanged = hasErrorCode(error, 'conflict', 'not_found');
  const isDraftOutdated = hasTitleChanged || hasErrorCode(error, 'order_not_invoiceable');

  return (
    <Dialog title={t('confirmTitle')} onClose={onClose}>
      <Column>
        <Caption>{t('amountOfOrders', { count: orders.length })}</Caption>
        <Text size="display">{formatYuan(sumBy(orders, 'amountFen'))}</Text>
      </Column>
      <Divider />
      <RecipientLines recipient={{ ...title, kind, email }} />
      {isNotReceived && <Banner tone="danger" title={t('notReceived')} />}
      {isDraftOutdated ? (
        <Banner tone="danger" title={t(hasTitleChanged ? 'titleChanged' : 'ordersChanged')} />
      ) : (
        <SubmitButton
          label={t('confirm')}
          mutation={{ isPending, error: isNotReceived ? null : error }}
          onPress={submission.submitDraft}
        />
      )}
      <Button variant="plain" label={t('keepEditing')} disabled={isPending} onPress={onClose} />
    </Dialog>
  );
}
