import { formatYuan, sumPriceLines, type PriceLine } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { Column, Divider, Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useOrderStrings } from './strings';

export function PriceBreakdown({ lines }: { lines: PriceLine[] }): ReactNode {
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
      <Divider />
      <Row spread>
        <Text bold>{t('total')}</Text>
        <Text size="title">{formatYuan(sumPriceLines(lines))}</Text>
      </Row>
    </Column>
  );
}
