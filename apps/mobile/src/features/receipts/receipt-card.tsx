import type { Receipt } from '@coldchain/contract';
import { findDeliveryException, formatChinaDate } from '@coldchain/domain';
import { describeOutcome, formatClockTime } from '@coldchain/presentation';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLanguage } from '../../i18n/language';
import { useTerms } from '../../i18n/terms';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { QueryPlaceholder } from '../../ui/query-view';
import { ValueRow } from '../../ui/rows';
import { ReceiptImage } from './receipt-image';
import { useReceiptStrings } from './strings';

interface ReceiptCardProps {
  title: string;
  receipt: Receipt;
  /** Its data is the image's URI. */
  imageQuery: UseQueryResult<string>;
  /** Actions, shown below the details. */
  children?: ReactNode;
}

export function ReceiptCard({ title, receipt, imageQuery, children }: ReceiptCardProps): ReactNode {
  const t = useReceiptStrings();
  const terms = useTerms();
  const outcome = describeOutcome(receipt, useLanguage());
  const hasException = findDeliveryException(receipt) !== null;
  const { signer, signedAt, notes, imageWidth, imageHeight } = receipt;

  return (
    <Card title={title}>
      {hasException && <Banner tone="danger" title={outcome} detail={notes ?? undefined} />}
      {imageQuery.data === undefined ? (
        <QueryPlaceholder query={imageQuery} />
      ) : (
        <ReceiptImage uri={imageQuery.data} aspectRatio={imageWidth / imageHeight} />
      )}
      <ValueRow label={t('signer')} value={signer} />
      <ValueRow
        label={t('signedAt')}
        value={`${formatChinaDate(signedAt)} ${formatClockTime(signedAt)}`}
      />
      {!hasException && <ValueRow label={terms('outcome')} value={outcome} />}
      {!hasException && <ValueRow label={t('notes')} value={t('noNotes')} />}
      {children}
    </Card>
  );
}
