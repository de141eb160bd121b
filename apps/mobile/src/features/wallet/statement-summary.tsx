import { formatYuan, sumPriceLines, type Month, type StatementTotals } from '@coldchain/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Card, HeroCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ValueRow } from '../../ui/rows';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { useInvoiceStrings } from '../invoices/strings';
import { PriceBreakdown } from '../orders/price-breakdown';
import { useWalletStrings } from './strings';

interface StatementSummaryProps {
  month: Month;
  totals: StatementTotals;
}

function InvoiceTotalsCard({ month, totals }: StatementSummaryProps): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();

  return (
    <Card title={t('invoices')}>
      <ValueRow label={t('issued')} value={formatYuan(totals.invoiceIssuedFen)} />
      <ValueRow label={t('submitted')} value={formatYuan(totals.invoiceSubmittedFen)} />
      <ValueRow label={t('notRequested')} value={formatYuan(totals.uninvoicedFen)} />
      {totals.uninvoicedFen > 0 && (
        <SubmitButton
          variant="tinted"
          label={t('request')}
          onPress={() => navigation.navigate('NewInvoice', { month })}
        />
      )}
    </Card>
  );
}

/** Renders nothing if the month's net payments equal its charges. */
function DifferenceCaption({ totals }: { totals: StatementTotals }): ReactNode {
  const t = useWalletStrings();
  const differenceFen = totals.netFen - sumPriceLines(totals.priceLines) - totals.adjustmentFen;
  if (!differenceFen) return null;

  const amount = formatYuan(Math.abs(differenceFen));
  return <Caption>{t(differenceFen > 0 ? 'netPaidHigher' : 'netPaidLower', { amount })}</Caption>;
}

export function isStatementEmpty({ orderCount, compensationFen }: StatementTotals): boolean {
  return orderCount === 0 && !compensationFen;
}

export function StatementSummary({ month, totals }: StatementSummaryProps): ReactNode {
  const t = useWalletStrings();
  const invoiceStrings = useInvoiceStrings();
  if (isStatementEmpty(totals)) {
    return <EmptyState icon={FileSpreadsheet} title={t('emptyMonth')} detail={t('basisHint')} />;
  }

  const { priceLines, adjustmentFen, compensationFen = 0 } = totals;
  const adjustments = adjustmentFen ? [{ amountFen: adjustmentFen }] : [];
  return (
    <>
      <HeroCard>
        <Caption bold color="onBrandMuted">
          {t('netPaid')}
        </Caption>
        <Text size="display" color="onBrand">
          {formatYuan(totals.netFen)}
        </Text>
        <Text color="onBrandMuted">
          {invoiceStrings('orderCount', { count: totals.orderCount })}
        </Text>
      </HeroCard>
      <Card title={t('payments')}>
        <ValueRow label={t('paid')} value={formatYuan(totals.paidFen)} />
        <ValueRow label={t('refunded')} value={formatYuan(-totals.refundedFen)} />
        <Caption>{t('basisHint')}</Caption>
      </Card>
      {compensationFen > 0 && (
        <Card title={t('compensation')}>
          <ValueRow label={t('transferred')} value={formatYuan(compensationFen)} />
          <Caption>{t('compensationHint')}</Caption>
        </Card>
      )}
      {(priceLines.length > 0 || adjustments.length > 0) && (
        <Card title={t('charges')}>
          <PriceBreakdown lines={priceLines} adjustments={adjustments} />
          <DifferenceCaption totals={totals} />
        </Card>
      )}
      {priceLines.length > 0 && <InvoiceTotalsCard month={month} totals={totals} />}
    </>
  );
}
