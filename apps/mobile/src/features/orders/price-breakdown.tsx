import { type Fen, formatYuan, type PriceLine, sumPriceLines } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { Column, Divider, Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { useOrderStrings } from './strings';

export interface PriceAdjustment {
  amountFen: Fen;
  reason?: string;
}

interface PriceBreakdownProps {
  lines: PriceLine[];
  adjustments?: PriceAdjustment[];
}

export function PriceBreakdown({ lines, adjustments = [] }: PriceBreakdownProps): ReactNode {
  const t = useOrderStrings();
  const terms = useTerms();

  return (
    <Column gap="sm">
      {lines.map(({ kind, amountFen }, index) => (
        <ValueRow
          key={index}
          label={terms([kind, 'unknownPriceLine'])}
          value={formatYuan(amountFen)}
        />
      ))}
      {adjustments.map(({ amountFen, reason }, index) => (
        <Column key={index}>
          <ValueRow label={t('adjustment')} value={formatYuan(amountFen)} />
          {reason !== undefined && <Caption>{reason}</Caption>}
        </Column>
      ))}
      <Divider />
      <Row spread>
        <Text bold>{t('total')}</Text>
        <Text size="title">
          {formatYuan(sumPriceLines(lines) + sumBy(adjustments, 'amountFen'))}
        </Text>
      </Row>
    </Column>
  );
}
