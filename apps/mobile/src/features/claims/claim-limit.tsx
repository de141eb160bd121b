import { computeClaimLimitFen, formatYuan, type Fen, type PriceLine } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { defineStrings } from '../../i18n/define-strings';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useClaimStrings } from './strings';

const useStrings = defineStrings({
  declared: { en: 'The value that you declared', zh: '按声明价值' },
  multiple: {
    en: '{{multiple}} × the freight, because no value is declared',
    zh: '未保价，按运费的 {{multiple}} 倍',
  },
});

interface ClaimLimitProps {
  /** Undefined while the freight is unknown. */
  limitFen: Fen | undefined;
  /** Null if the limit is the declared value. */
  freightMultiple: number | null;
  /** Further captions. */
  children?: ReactNode;
}

export function ClaimLimit({ limitFen, freightMultiple, children }: ClaimLimitProps): ReactNode {
  const t = useStrings();
  const label = useClaimStrings()('limit');

  return (
    <Row role="group" aria-label={label} gap="md">
      <Icon icon={ShieldCheck} color="primary" />
      <Column fill>
        <Text bold>{limitFen === undefined ? label : `${label} ${formatYuan(limitFen)}`}</Text>
        <Caption>
          {freightMultiple === null
            ? t('declared')
            : t('multiple', { multiple: formatNumber(freightMultiple) })}
        </Caption>
        {children}
      </Column>
    </Row>
  );
}

interface QuotedClaimLimitProps {
  declaredValueFen: Fen | null;
  /** Undefined until the quote has loaded. */
  priceLines: PriceLine[] | undefined;
}

/** The limit that an order would have if it were booked now. */
export function QuotedClaimLimit(props: QuotedClaimLimitProps): ReactNode {
  const { declaredValueFen, priceLines = [] } = props;
  const { freightMultiple: claimFreightMultiple } = useConfig().claims;
  const limitFen = computeClaimLimitFen({ declaredValueFen, priceLines, claimFreightMultiple });

  return (
    <ClaimLimit
      limitFen={limitFen > 0 ? limitFen : undefined}
      freightMultiple={declaredValueFen ? null : claimFreightMultiple}
    />
  );
}
