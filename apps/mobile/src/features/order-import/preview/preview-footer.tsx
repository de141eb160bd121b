import { formatYuan } from '@coldchain/domain';
import { useIsFocused } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { useCommonStrings } from '../../../i18n/common-strings';
import { defineStrings } from '../../../i18n/define-strings';
import { Column, Row } from '../../../ui/layout';
import { SubmitButton } from '../../../ui/submit-button';
import { Caption, Text } from '../../../ui/text';
import { BookingAccountLine } from '../../colleagues/booking-account-line';
import type { BatchSubmission } from './batch-submission';
import { filterByStatus, listReadyItems, type PreviewRow } from './preview-rows';
import type { RowQuotes } from './row-quotes';

const useStrings = defineStrings({
  pricing: { en: 'Pricing… {{count}} to go', zh: '正在计价，还剩 {{count}} 行' },
  included: { en: '{{count}} of {{total}} rows', zh: '共 {{total}} 行，可下 {{count}} 单' },
  terms: { en: 'Pay after unloading. No coupons.', zh: '卸货后结算，不使用优惠券' },
  submit: { en: 'Book {{count}} orders', zh: '提交 {{count}} 单' },
  submit_one: { en: 'Book 1 order', zh: '提交 1 单' },
  nothingReady: { en: 'No row is ready to book', zh: '暂无可提交的运单' },
});

interface PreviewFooterProps {
  rows: PreviewRow[];
  quotes: RowQuotes;
  submission: BatchSubmission;
}

export function PreviewFooter({ rows, quotes, submission }: PreviewFooterProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const isFocused = useIsFocused();

  const unpricedCount = filterByStatus(rows, 'pricing').length;
  if (unpricedCount > 0) {
    return (
      <SubmitButton
        variant="tinted"
        label={quotes.error ? common('retry') : t('pricing', { count: unpricedCount })}
        mutation={{ isPending: !quotes.error, error: quotes.error }}
        onPress={quotes.retryQuotes}
      />
    );
  }

  const items = listReadyItems(rows);
  const count = items.length;
  const total = rows.length - filterByStatus(rows, 'booked').length;
  return (
    <>
      <Row spread wrap>
        <Column>
          <Caption bold color="text">
            {t('included', { count, total })}
          </Caption>
          <Caption>{t('terms')}</Caption>
        </Column>
        <Text size="title">{formatYuan(sumBy(items, 'expectedTotalFen'))}</Text>
      </Row>
      <BookingAccountLine />
      <SubmitButton
        // Remounting ignores the second half of a double tap on the screen that was above this one.
        key={String(isFocused)}
        label={count > 0 ? t('submit', { count }) : t('nothingReady')}
        mutation={submission}
        disabled={count === 0}
        onPress={() => submission.submitItems(items)}
      />
    </>
  );
}
