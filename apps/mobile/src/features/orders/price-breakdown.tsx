import { type Fen, formatYuan, type PriceLine, sumPriceLines } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { Column, Divider, Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { MinFreightNote, RatedWeightRow, type FreightBasis } from './freight-basis';
import { useOrderStrings } from './strings';

export interface PriceAdjustment {
  amountFen: Fen;
  reason?: string;
}

interface PriceBreakdownProps {
  lines: PriceLine[];
  basis?: FreightBasis;
  adjustments?: PriceAdjustment[];
}

export function PriceBreakdown({
  lines,
  basis = {},
  adjustments = [],
}: PriceBreakdownProps): ReactNode {
  const t = useOrderStrings();
  const terms = useTerms();

  return (
    <Column gap="sm">
      {basis.ratedWeight && (
        <>
          <RatedWeightRow ratedWeight={basis.ratedWeight} />
          <Divider />
        </>
      )}
      {lines.map(({ kind, amountFen }, index) => (
        <Column key={index}>
          <ValueRow label={terms([kind, 'unknownPriceLine'])} value={formatYuan(amountFen)} />
          {kind === 'freight' && basis.isMinFreight && <MinFreightNote />}
        </Column>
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
