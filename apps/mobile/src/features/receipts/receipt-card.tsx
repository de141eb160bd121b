import type { Receipt } from '@coldchain/contract';
import { formatChinaDate } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { QueryPlaceholder } from '../../ui/query-view';
import { ValueRow } from '../../ui/rows';
import { ReceiptImage } from './receipt-image';
import { useReceiptStrings } from './strings';

interface ReceiptCardProps {
  title: string;
  receipt: Receipt;
  /** From `useReceiptImage`. */
  imageQuery: UseQueryResult<string>;
  /** Actions, shown below the details. */
  children?: ReactNode;
}

export function ReceiptCard({ title, receipt, imageQuery, children }: ReceiptCardProps): ReactNode {
  const t = useReceiptStrings();
  const { signer, signedAt, notes, imageWidth, imageHeight } = receipt;

  return (
    <Card title={title}>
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
      {notes === null ? (
        <ValueRow label={t('notes')} value={t('noNotes')} />
      ) : (
        <Banner tone="warning" title={t('notes')} detail={notes} />
      )}
      {children}
    </Card>
  );
}
