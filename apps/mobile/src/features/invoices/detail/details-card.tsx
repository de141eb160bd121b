import type { Invoice } from '@coldchain/contract';
import { formatChinaDate, formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { CopyRow } from '../../../ui/copy-row';
import { Divider } from '../../../ui/layout';
import { ValueRow } from '../../../ui/rows';
import { InvoiceSummary } from '../invoice-summary';
import { LabeledValue, RecipientLines } from '../recipient-lines';
import { useInvoiceStrings } from '../strings';

function StateBanner({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoiceStrings();
  const { state, rejectionReason, reversalState } = invoice;
  const answer = invoice.reversalAnswer ?? undefined;

  if (state === 'submitted') return <Banner tone="neutral" title={t('submittedHint')} />;
  if (rejectionReason)
    return <Banner tone="danger" title={t('rejectionReason')} detail={rejectionReason} />;
  if (reversalState === 'requested')
    return (
      <Banner tone="primary" title={t('reversalRequested')} detail={t('reversalRequestedHint')} />
    );
  if (reversalState === 'refused')
    return <Banner tone="warning" title={t('reversalRefused')} detail={answer} />;
  return (
    state === 'reversed' && <Banner tone="warning" title={t('reversalConfirmed')} detail={answer} />
  );
}

export function InvoiceDetailsCard({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoiceStrings();
  const { number, amountFen, taxFen, reducedFen } = invoice;

  return (
    <Card role="group" aria-label={t('invoice')}>
      <InvoiceSummary invoice={invoice} />
      <StateBanner invoice={invoice} />
      {typeof taxFen === 'number' && (
        <>
          <ValueRow label={t('amountBeforeTax')} value={formatYuan(amountFen - taxFen)} />
          <ValueRow label={t('tax')} value={formatYuan(taxFen)} />
        </>
      )}
      {reducedFen > 0 && (
        <ValueRow label={t('reducedSinceIssue')} value={formatYuan(-reducedFen)} />
      )}
      <Divider />
      {number ? <CopyRow label={t('number')} value={number} /> : null}
      <RecipientLines recipient={invoice} />
      <LabeledValue label={t('requestedOn')} value={formatChinaDate(invoice.createdAt)} />
      <LabeledValue label={t('redoReason')} value={invoice.reversalReason} />
    </Card>
  );
}
