import type { ClaimPreview, Order } from '@coldchain/contract';
import {
  estimatePieceLoss,
  formatYuan,
  parseTypedYuan,
  toYuanDecimal,
  type Fen,
} from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { ChipGrid } from '../../../ui/chip-grid';
import { Column } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { useClaimStrings } from '../strings';

const useStrings = defineStrings({
  yuan: { en: 'CNY', zh: '元' },
  invalid: {
    en: 'Enter an amount from ¥0.01 to {{limit}}',
    zh: '请输入 ¥0.01 至 {{limit}} 的金额',
  },
  suggestions: { en: 'Suggested amounts', zh: '参考金额' },
  pieces: { en: '{{pieces}} of {{total}} pieces', zh: '按 {{pieces}}/{{total}} 件折算' },
  fullLimit: { en: 'The full limit', zh: '按赔付上限' },
});

/** Undefined unless `input` is an amount within `limitFen`. */
export function parseClaimAmount(input: string, limitFen: Fen): Fen | undefined {
  const amountFen = parseTypedYuan(input);
  return amountFen > 0 && amountFen <= limitFen ? amountFen : undefined;
}

interface AmountFieldProps {
  order: Order;
  preview: ClaimPreview;
  value: string;
  showError: boolean;
  onChange: (input: string) => void;
}

export function AmountField(props: AmountFieldProps): ReactNode {
  const { order, preview, value, showError, onChange } = props;
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const { limitFen, evidence } = preview;
  const isInvalid = parseClaimAmount(value, limitFen) === undefined;

  const suggestions = [{ value: limitFen, label: t('fullLimit') }];
  const loss = estimatePieceLoss(order, evidence.receipts);
  if (loss && loss.amountFen < limitFen) {
    const counts = { pieces: formatNumber(loss.pieces), total: formatNumber(order.pieces) };
    suggestions.unshift({ value: loss.amountFen, label: t('pieces', counts) });
  }

  return (
    <Column gap="sm">
      <TextField
        label={claimStrings('amount')}
        unit={t('yuan')}
        inputMode="decimal"
        value={value}
        onChangeText={onChange}
        error={showError && isInvalid && t('invalid', { limit: formatYuan(limitFen) })}
      />
      <ChipGrid
        label={t('suggestions')}
        options={suggestions}
        value={parseTypedYuan(value)}
        onChange={(amountFen) => onChange(toYuanDecimal(amountFen))}
      />
    </Column>
  );
}
